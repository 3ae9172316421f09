import fc from 'fast-check';
import { expect, test } from 'vitest';
import { shuffleOptions } from '../questions';

test('answerIndex points to the same option after shuffling', () => {
  fc.assert(
    fc.property(
      fc.uniqueArray(fc.string(), { minLength: 4, maxLength: 4 }),
      fc.nat(3),
      (options, answerIndex) => {
        const shuffledItem = shuffleOptions({ type: 'mcq', options, answerIndex });

        expect(shuffledItem.options[shuffledItem.answerIndex]).toBe(options[answerIndex]);
      },
    ),
  );
});
