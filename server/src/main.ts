import closeWithGrace from 'close-with-grace';
import { z } from 'zod';
import { buildServer } from './build-server';
import { migrateDatabase } from './database/migrate';
import { createSmtpMail } from './mail/smtp-mail';
import { parseSettings } from './settings';

const { data: settings, error } = parseSettings(process.env);
if (!settings) {
  console.error(`Missing or invalid settings:\n${z.prettifyError(error)}`);
  process.exit(1);
}

await migrateDatabase(settings.DATABASE_URL);
const server = await buildServer({
  databaseUrl: settings.DATABASE_URL,
  contentDirectory: settings.CONTENT_DIRECTORY,
  mail: createSmtpMail(settings.SMTP_URL, settings.MAIL_FROM),
  logLevel: settings.LOG_LEVEL,
  trustedProxies: settings.TRUSTED_PROXIES,
});

closeWithGrace(async ({ err }) => {
  if (err) server.log.error({ err }, 'Closing after an uncaught error');
  await server.close();
});
await server.listen({ host: settings.HOST, port: settings.PORT });
