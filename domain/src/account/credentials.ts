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

// NFKC, because keyboards encode the same accented character in different ways.
const passwordSchema = z.string().normalize('NFKC').max(200, 'Use 200 characters or fewer');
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
