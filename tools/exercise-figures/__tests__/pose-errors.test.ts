import { describe, expect, it } from 'vitest';
import { findDuplicatePoses, findPoseErrors } from '../index';
import { BASES } from '../pose/bases';
import { PRESETS } from '../pose/presets';

describe('findPoseErrors', () => {
  it.each([...BASES.keys()])('accepts the base %s', (base) => {
    expect(findPoseErrors({ pose: { base, effort: 'belly in' } })).toEqual([]);
  });

  it.each([...PRESETS.keys()])('accepts the preset %s', (preset) => {
    expect(
      findPoseErrors({ pose: { base: 'standing', start: preset, effort: 'belly in' } }),
    ).toEqual([]);
  });

  it.each([
    ['an unknown field', { camera: 'front' }, 'camera'],
    ['an unknown base', { base: 'flying' }, 'Unknown base "flying"'],
    ['an unknown movement', { end: 'kneeBend 20' }, 'Unknown movement "kneeBend"'],
    ['an unknown prop', { props: 'trampoline' }, 'Unknown prop "trampoline"'],
    ['a missing comma', { end: 'hipFlex 20 kneeFlex 20' }, 'Expected a comma'],
    ['a held prop without a landmark', { props: 'dumbbell' }, 'requires a landmark'],
    ['an angle beyond its limit', { end: 'elbowFlex.R 170' }, 'elbowFlex.R 170 exceeds the limit'],
    [
      'an angle that a contact prevents',
      { end: 'kneeFlex.R 120, hipFlex.R 0, kneeFlex.L 0' },
      'conflicts with a contact',
    ],
    [
      'an unreachable contact',
      { props: 'rail front 300', end: 'hand.R on rail' },
      '"hand.R on rail" is unmet',
    ],
    ['floor penetration', { base: 'supine', end: 'sacrum moves down 30' }, 'penetrates the floor'],
    ['a pose without movement or effort', {}, 'start equals end'],
  ])('reports %s', (_, fields, expectedMessage) => {
    const errors = findPoseErrors({ pose: { base: 'standing', ...fields } });
    expect(errors).toContainEqual(expect.stringContaining(expectedMessage));
  });
});

describe('findDuplicatePoses', () => {
  const original = { id: 'original', pose: { base: 'supine', end: 'hipFlex.R 90, kneeFlex.R 90' } };

  it.each([
    ['clause order', { end: 'kneeFlex.R 90, hipFlex.R 90' }],
    ['side', { end: 'hipFlex.L 90, kneeFlex.L 90' }],
    ['view', { view: 'front' }],
  ])('reports poses that differ only in %s', (_, fields) => {
    const copy = { id: 'copy', pose: { ...original.pose, ...fields } };
    expect(findDuplicatePoses([original, copy])).toEqual([['original', 'copy']]);
  });

  it('accepts poses that differ in a prop', () => {
    const weighted = { id: 'weighted', pose: { ...original.pose, props: 'cuffWeight ankle.R' } };
    expect(findDuplicatePoses([original, weighted])).toEqual([]);
  });
});
