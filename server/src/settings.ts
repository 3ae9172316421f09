import { z } from 'zod';

export const settingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:/),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().min(3),
  CONTENT_DIRECTORY: z.string().min(1),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  TRUSTED_PROXIES: z.string().optional(),
  LANGUAGE_MODEL_URL: z.url({ protocol: /^https?$/ }).optional(),
  LANGUAGE_MODEL_NAME: z.string().min(1).optional(),
  LANGUAGE_MODEL_API_KEY: z.string().min(1).optional(),
  SPEECH_SERVER_URL: z.url({ protocol: /^https?$/ }).optional(),
  SPEECH_SERVER_MODEL: z.string().min(1).optional(),
  SPEECH_SERVER_API_KEY: z.string().min(1).optional(),
});

/** Parses `process.env`. Exits with code 1 after naming each missing or invalid variable. */
export function readSettingsOrExit<Settings>(schema: z.ZodType<Settings>): Settings {
  const result = schema.safeParse(process.env);
  if (result.success) return result.data;

  for (const { path, message } of result.error.issues) {
    const name = String(path[0]);
    console.error(process.env[name] ? `${name} is invalid: ${message}` : `${name} is not set`);
  }
  process.exit(1);
}
