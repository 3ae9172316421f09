import { sessionFieldsSchema } from '@plinth/domain/records/fields';
import { splitPassages } from '@plinth/domain/session-summary/passages';
import { summarizeSession } from '@plinth/domain/session-summary/summarize';
import { expect, test } from 'vitest';
import { ROTATION } from '../../support/daily-case';
import { analyzeTextAsync } from '../../support/text-analyzer';

const summarizeSources = (sources) =>
  summarizeSession({ notes: '', transcript: '', ...sources }, analyzeTextAsync);

test.each([
  ['a question and its answer', 'Any numbness in the foot? Never.'],
  ['a question, a hesitation and the answer', 'Any night pain? Um. No, I sleep through.'],
  ['a heading and its list', 'Denies:\nNight pain.\nWeight loss.'],
  ['a side and its measurements', 'Left knee\nflexion 90\nextension full'],
  ['a statement and its correction', 'The left knee is swollen. Sorry, I mean the right.'],
  ['a finding and its negation', 'Calf tenderness. Not present.'],
  ['a negation split by a pause', 'I have not had any. Pins and needles.'],
])('keeps %s in one passage', (_name, text) => {
  expect(splitPassages(text)).toEqual([text]);
});

test('quotes only text that is in the source', async () => {
  for (const { history, management } of ROTATION) {
    const notes = `${history} ${management}`;
    const quotes = (await summarizeSources({ notes })).split('\n• ').slice(1);

    expect(quotes.filter((quote) => !notes.includes(quote))).toEqual([]);
  }
});

test('omits small talk from a recording', async () => {
  const transcript =
    'Good morning. The bus was late again. My left knee has not given way. Lovely weather.';

  expect(await summarizeSources({ transcript })).toBe(
    'From the recording:\n• My left knee has not given way.',
  );
});

test('keeps the sentence that sets the side of a selected finding', async () => {
  const notes = `Left shoulder pain is better. Sleep is disturbed by night pain. Headache after driving.
    Feels dizzy on standing. Moving on to the right side. Knee swelling and locking persist.
    Taught quadriceps exercises. Review next week. Letter sent to GP.`;

  expect(await summarizeSources({ notes })).toContain(
    '• Moving on to the right side.\n• Knee swelling',
  );
});

test('fits the summary field for sources of the maximum length', async () => {
  const text = ROTATION.map(({ history }) => history).join(' ');

  const summary = await summarizeSources({
    notes: text.slice(0, 20_000),
    transcript: text.slice(0, 60_000),
  });

  expect(sessionFieldsSchema.shape.summary.safeParse(summary).success).toBe(true);
});

test('returns null for blank sources', async () => {
  expect(await summarizeSources({ notes: ' \n' })).toBeNull();
});
