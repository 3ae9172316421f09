import fc from 'fast-check';
import { expect, test } from 'vitest';
import { analyzeText, analyzeTextAsync } from '../../../../test/support/text-analyzer';

function findMention(text: string, conceptId: string) {
  return analyzeText(text).mentions.find((mention) => mention.conceptId === conceptId);
}

test.each([
  ['shorthand', '52F c/o LBP', 'low-back-pain'],
  ['lay words', 'I can’t feel the toilet paper', 'saddle-numbness'],
  ['a misspelling', 'sadle numbnes', 'saddle-numbness'],
  ['a finding that contains "not"', 'has not passed urine since noon', 'urinary-retention'],
  ['a finding after "but"', 'No fever but has night pain', 'night-pain'],
  ['a finding after a negated clause', 'no trauma, saddle numbness', 'saddle-numbness'],
  ['a statement after a denied list', 'Denies fever, weight loss, has chest pain', 'chest-pain'],
  ['a finding after an idiom', 'no better and short of breath', 'breathlessness'],
  ['a finding after an unpunctuated "no injury"', 'no injury calf swollen', 'calf-swelling'],
  ['an exception to a denial', 'no red flags other than night pain', 'night-pain'],
  ['a transient finding', 'slurred speech resolved', 'speech-difficulty'],
  ['a finding after other advice', 'GP advised rest for a week, has a fever', 'fever'],
  ['what a worried parent describes', 'My son has a fever and I am worried', 'fever'],
  ['what a relative reports', 'Boy, 6. Mum has noticed a limp', 'limp'],
  ['a relative who is the patient', 'My dad has chest pain and he is grey', 'chest-pain'],
])('affirms %s', (_title, text, conceptId) => {
  expect(findMention(text, conceptId)?.assertion).toBe('affirmed');
});

test.each([
  ['denies night pain', 'night-pain'],
  ['Denies fever, weight loss, night pain', 'night-pain'],
  ['no fever, chills or weight loss', 'weight-loss'],
  ['nil SOB/chest pain', 'chest-pain'],
  ['I don’t have any numbness', 'numbness'],
  ['Night pain: no', 'night-pain'],
  ['Babinski sign -ve', 'upper-motor-neurone-signs'],
  ['no loss of bladder control', 'urinary-incontinence'],
])('negates the finding in "%s"', (text, conceptId) => {
  expect(findMention(text, conceptId)?.assertion).toBe('negated');
});

test.each(['45F with LBP. Her mother had breast cancer.', 'FHx bowel ca'])(
  'attributes the cancer to a relative in "%s"',
  (text) => {
    expect(findMention(text, 'cancer-history')?.assertion).toBe('relative');
  },
);

test('reads safety-netting advice as hypothetical', () => {
  const text = 'Advised to attend hospital if saddle numbness develops';
  expect(findMention(text, 'saddle-numbness')?.assertion).toBe('hypothetical');
});

test('gives a mention the span of the words as typed', () => {
  expect(findMention('52F c/o LBP', 'low-back-pain')).toMatchObject({ start: 8, end: 11 });
});

test('does not read "back of the knee" as the back', () => {
  expect(findMention('pain at the back of the knee', 'low-back')).toBeUndefined();
});

test('does not read "25-year-old woman" as an old woman', () => {
  expect(findMention('A 25-year-old woman', 'older-adult')).toBeUndefined();
});

test('leaves a correctly spelt word that resembles a finding', () => {
  expect(findMention('paid a fiver', 'fever')).toBeUndefined();
});

test.each([
  ['52F c/o LBP', 52],
  ['a 6-month-old girl', 0.5],
  ['I’m sixty-two', 62],
  ['Man, 70, with a limp', 70],
  ['can walk 50m, pain for 3 years', undefined],
])('reads the age in "%s"', (text, expectedYears) => {
  expect(analyzeText(text).age?.years).toBe(expectedYears);
});

test('does not end a sentence at a title or a decimal point', () => {
  const { sentences } = analyzeText('Seen by Dr. Rao. Temp 38.5\nNo rash');
  expect(sentences.map(({ text }) => text)).toEqual(['Seen by Dr. Rao.', 'Temp 38.5', 'No rash']);
});

test('keeps every token inside any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) =>
      analyzeText(text)
        .sentences.flatMap(({ tokens }) => tokens)
        .every(({ start, end }) => start >= 0 && end <= text.length),
    ),
  );
});

test('limits a word token to 100 characters', () => {
  const [sentence] = analyzeText('a' + '\u0301\u0323'.repeat(200)).sentences;
  expect(sentence.tokens[0].end).toBe(100);
});

test('analyzeTextAsync returns the same result as analyzeText', async () => {
  const text = '52F, LBP 3/12. Denies night pain. Her mother had cancer.';
  expect(await analyzeTextAsync(text)).toEqual(analyzeText(text));
});

test('analyzeTextAsync lets a later short text finish before a long one', async () => {
  const longAnalysis = analyzeTextAsync('Knee pain. '.repeat(50));
  const shortAnalysis = analyzeTextAsync('Hip pain.');

  expect((await Promise.race([longAnalysis, shortAnalysis])).text).toBe('Hip pain.');
});
