import { afterEach, expect, test, vi } from 'vitest';
import { currentPasswordSchema, newPasswordSchema, phoneNumberSchema } from '../credentials';

const COMBINING_MARKS = '\u0301\u0323'.repeat(5000);

afterEach(() => vi.restoreAllMocks());

test.each(Object.entries({ currentPasswordSchema, newPasswordSchema, phoneNumberSchema }))(
  '%s rejects over-limit text without normalising it',
  (_name, schema) => {
    const normalizeSpy = vi.spyOn(String.prototype, 'normalize');

    expect(schema.safeParse(COMBINING_MARKS).success).toBe(false);
    expect(normalizeSpy).not.toHaveBeenCalled();
  },
);

test('the password length limit counts composed characters', () => {
  expect(newPasswordSchema.parse('e\u0301'.repeat(200))).toBe('\u00e9'.repeat(200));
});
