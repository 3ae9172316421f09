import { z } from 'zod';

export const CODE_LENGTH = 8;
export const CODE_LIFETIME_MINUTES = 15;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'Enter your email address')
  .max(254, 'That email address is too long')
  .regex(z.regexes.email, 'Enter an email address like name@example.com');

/** Unicode normalisation takes quadratic time in the length of a run of combining marks. */
const MAX_NORMALIZED_INPUT_LENGTH = 1000;

/** NFKC, because keyboards encode the same character in different ways. */
function createNormalizedSchema(tooLongMessage: string) {
  return z
    .string()
    .max(MAX_NORMALIZED_INPUT_LENGTH, { error: tooLongMessage, abort: true })
    .normalize('NFKC');
}

const LONG_PASSWORD_MESSAGE = 'Use 200 characters or fewer';
const passwordSchema = createNormalizedSchema(LONG_PASSWORD_MESSAGE).max(
  200,
  LONG_PASSWORD_MESSAGE,
);
export const currentPasswordSchema = passwordSchema.min(1, 'Enter your password');
export const newPasswordSchema = passwordSchema.min(8, 'Use at least 8 characters');

export const displayNameSchema = z
  .string()
  .overwrite((name) => name.replace(/\s+/g, ' ').trim())
  .min(2, 'Enter at least 2 characters')
  .max(40, 'Use 40 characters or fewer')
  .refine((name) => !name.includes('@'), 'Others see this name, so leave out the @ sign');

export const codeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `Enter the ${CODE_LENGTH}-digit code`);

const PHONE_NUMBER_MESSAGE = 'Enter the number with its country code, like +44 7700 900123';

/** Normalises to E.164. "(0)" is a trunk prefix, and a leading "00" stands for "+". */
export const phoneNumberSchema = createNormalizedSchema(PHONE_NUMBER_MESSAGE)
  .overwrite((number) => number.replace(/\(0\)|[\s().\p{Pd}\p{Cf}]/gu, '').replace(/^00/, '+'))
  .regex(/^\+[1-9]\d{6,14}$/, PHONE_NUMBER_MESSAGE);

export const codeChannelSchema = z.enum(['email', 'sms']);
export type CodeChannel = z.infer<typeof codeChannelSchema>;

export const signUpSchema = z.object({
  displayName: displayNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});
export const signInSchema = z.object({ email: emailSchema, password: currentPasswordSchema });
export const resetRequestSchema = z.object({ email: emailSchema });
export const resetConfirmationSchema = z.object({
  email: emailSchema,
  code: codeSchema,
  password: newPasswordSchema,
});

export const codeRequestSchema = z.object({ email: emailSchema, channel: codeChannelSchema });
export type CodeRequest = z.infer<typeof codeRequestSchema>;
export const signInCodeConfirmationSchema = z.object({ email: emailSchema, code: codeSchema });

export const passwordConfirmationSchema = z.object({ password: currentPasswordSchema });
export const passwordChangeSchema = passwordConfirmationSchema.extend({
  newPassword: newPasswordSchema,
});
export const phoneRequestSchema = passwordConfirmationSchema.extend({
  phoneNumber: phoneNumberSchema,
});
export const phoneConfirmationSchema = z.object({
  phoneNumber: phoneNumberSchema,
  code: codeSchema,
});
