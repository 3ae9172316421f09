import { describe, expect, it } from 'vitest';
import { extractTerms } from '../terms';
import { createVocabulary } from '../vocabulary';

describe('extractTerms', () => {
  it.each([
    ['oedema', 'edema'],
    ['dyspnoea', 'dyspnea'],
    ['haemarthrosis', 'hemarthrosis'],
    ['paraesthesia', 'paresthesia'],
    ['paediatric', 'pediatric'],
    ['mobilisations', 'mobilization'],
    ['tumours', 'tumor'],
    ['fibres', 'fiber'],
    ['manoeuvre', 'maneuver'],
    ['neurones', 'neuron'],
    ['stretches', 'stretch'],
    ['headaches', 'headache'],
    ['injuries', 'injury'],
    ['Guillain-Barré', 'guillain barre'],
    ['Lachman’s', 'lachman'],
    ['  SHOULDER   pain ', 'the shoulder pain'],
  ])('returns the same terms for "%s" and "%s"', (first, second) => {
    expect(extractTerms(first)).toEqual(extractTerms(second));
  });

  it.each(['toe', 'four', 'aerobic', 'talus', 'pelvis', 'raise'])('keeps "%s" as it is', (word) => {
    expect(extractTerms(word)).toEqual([word]);
  });
});

describe('findClosestTerms', () => {
  const { findClosestTerms } = createVocabulary([
    'abduction',
    'adduction',
    'acl',
    'knee',
    'lachman',
  ]);

  it.each([
    ['an extra letter', 'lachmann', ['lachman']],
    ['swapped letters', 'kene', ['knee']],
    ['a known term', 'abduction', ['abduction']],
    ['an abbreviation', 'pcl', []],
  ])('handles %s', (_description, term, expectedTerms) => {
    expect(findClosestTerms(term)).toEqual(expectedTerms);
  });
});
