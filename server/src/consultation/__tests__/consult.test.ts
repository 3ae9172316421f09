import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { analyzeText } from '../../../../test/support/text-analyzer';
import { CONTENT_OUTPUT_DIRECTORY } from '../../../../tools/directories';
import { consultLibrary } from '../consult';
import { loadKnowledge } from '../knowledge';

const knowledge = await loadKnowledge(CONTENT_OUTPUT_DIRECTORY);
const getAnswer = (findings: string) => consultLibrary(knowledge, analyzeText(findings));
const listFlagIds = (findings: string) => getAnswer(findings).redFlags.map(({ id }) => id);

const ACL_FINDINGS = 'Twisted my knee at netball last month, heard a pop, and it keeps giving way';

describe('red flags', () => {
  test.each([
    ['cauda-equina', 'Bad back, and since last night I can’t wee and I’m numb between my legs'],
    ['cord-compression', '70M prostate ca, thoracic pain, legs getting weak'],
    ['spinal-fracture', '81F on prednisolone, sudden mid back pain after a sneeze'],
    ['hip-fracture', 'Gran fell, and her leg is short and turned out'],
    ['cancer', '64M back pain at night, lost 8 kg'],
    ['spinal-infection', 'IVDU with LBP, temp 38.6'],
    ['septic-arthritis', 'Knee is red, hot and swollen'],
    ['deep-vein-thrombosis', 'Swollen calf 10/7 after THR'],
    ['pulmonary-embolism', 'SOB since a long haul flight'],
    ['acute-coronary-syndrome', 'tight chest, sweaty, ache in the jaw'],
    ['aortic-emergency', 'Backache and a pulsating lump in the belly'],
    ['respiratory-failure', 'Asthmatic, too breathless to finish a sentence'],
    ['stroke', 'Her face has dropped and her speech is slurred'],
    ['sick-child', '3yo with a fever who refuses to walk'],
    ['self-harm', 'Says he would be better off dead'],
  ])('raises %s', (expectedId, findings) => {
    expect(listFlagIds(findings)).toContain(expectedId);
  });

  test.each([
    ['denied findings', '52F c/o LBP on bending. Denies night pain, fever, saddle numbness.'],
    [
      'a relative’s history',
      '45F mid back ache at her desk, eases with stretching. Mother had breast cancer.',
    ],
    [
      'safety-netting advice',
      'Sciatica, improving. Advised to return if saddle numbness develops.',
    ],
    [
      'the sore wrist of a new mother',
      'New mum, baby is 8 weeks old, swelling at the thumb side of my wrist',
    ],
    ['a warm arthritic knee', 'Knee swelling with mild warmth, eased by ice'],
    ['a stable old stroke', 'Stroke 2 years ago with residual left-sided weakness, stable'],
  ])('raises none for %s', (_title, findings) => {
    expect(listFlagIds(findings)).toEqual([]);
  });

  test('raises a general flag for warning signs that meet no criterion', () => {
    expect(listFlagIds('Stung by a wasp, blotchy, and her voice is croaky')).toEqual([
      'possible-serious-cause',
    ]);
  });

  test('quotes the words that raised a flag, as typed', () => {
    const [redFlag] = getAnswer('Seen at home. Has Sadle numbness.').redFlags;
    expect(redFlag.evidence).toEqual(['Sadle numbness']);
  });

  test('lists an emergency before an urgent flag', () => {
    const { redFlags } = getAnswer('Unexplained weight loss. Slurred speech.');
    expect(redFlags.map(({ urgency }) => urgency)).toEqual(['emergency', 'urgent']);
  });
});

describe('hypotheses', () => {
  test.each([
    ['acl-rupture', ACL_FINDINGS],
    ['frozen-shoulder', '54F T2DM, stiff shoulder 5/12, passive ER very restricted'],
    ['bppv', 'The room spins for a few seconds when I roll over in bed'],
  ])('ranks %s first', (expectedId, findings) => {
    expect(getAnswer(findings).hypotheses[0].pathologyId).toBe(expectedId);
  });

  test('includes a differential of the leading hypothesis', () => {
    const { hypotheses } = getAnswer(ACL_FINDINGS);
    expect(hypotheses.map(({ pathologyId }) => pathologyId)).toContain('meniscal-tear');
  });

  test('does not count a denied finding as evidence', () => {
    const { hypotheses } = getAnswer('Ache behind the kneecap on stairs. No locking.');
    expect(hypotheses.flatMap(({ evidence }) => evidence).join()).not.toContain('locking');
  });

  test.each(['pain', 'sore knee', 'What is the weather like in Paris today?'])(
    'gives none for "%s"',
    (findings) => {
      expect(getAnswer(findings).hypotheses).toEqual([]);
    },
  );
});

describe('tests', () => {
  test('suggests the tests of the leading hypothesis first', () => {
    expect(getAnswer(ACL_FINDINGS).tests[0].testId).toBe('lachman');
  });

  test('suggests none in an emergency', () => {
    expect(getAnswer('Sciatica down both legs with saddle numbness').tests).toEqual([]);
  });
});

test('quotes only text that is in the findings', () => {
  const word = fc.constantFrom(
    'no',
    'LBP',
    'numb',
    'saddle',
    'chest',
    'pain',
    ',',
    '.',
    '52F',
    '😀',
  );
  fc.assert(
    fc.property(fc.array(word, { maxLength: 30 }), (words) => {
      const findings = words.join(' ');
      const { redFlags, hypotheses } = getAnswer(findings);
      return [...redFlags, ...hypotheses]
        .flatMap(({ evidence }) => evidence)
        .every((quote) => findings.includes(quote));
    }),
  );
});
