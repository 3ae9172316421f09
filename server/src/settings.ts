import { z } from 'zod';

const settingsSchema = z.object({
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
});

export function parseSettings(environment: NodeJS.ProcessEnv) {
  return settingsSchema.safeParse(environment);
}
