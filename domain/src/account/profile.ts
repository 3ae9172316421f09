import { z } from 'zod';
import { slugSchema } from '../content/vocabulary';
import { displayNameSchema } from './credentials';

export const roleSchema = z.enum(['student', 'pro_user']);
export type Role = z.infer<typeof roleSchema>;

export const profileSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  /** The confirmed number for sign-in codes, in E.164. */
  phoneNumber: z.string().nullable(),
  /** Null until onboarding is complete. */
  role: roleSchema.nullable(),
  /** Region ids and subject ids. */
  interests: z.array(z.string()),
  isPro: z.boolean(),
  streak: z.int(),
  bestStreak: z.int(),
  lastCaseDate: z.string().nullable(),
});
export type Profile = z.infer<typeof profileSchema>;

export const profileUpdateSchema = z
  .object({
    displayName: displayNameSchema,
    role: roleSchema,
    interests: z.array(slugSchema.max(80)).max(60),
  })
  .partial();
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;

export const sessionResponseSchema = z.object({ token: z.string(), profile: profileSchema });
export type SessionResponse = z.infer<typeof sessionResponseSchema>;
