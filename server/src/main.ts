import closeWithGrace from 'close-with-grace';
import { createChatCompletionsClient } from './ai/chat-completions-client';
import { buildServer } from './build-server';
import { migrateDatabase } from './database/migrate';
import { createSmtpMail } from './mail/smtp-mail';
import { readSettingsOrExit, settingsSchema } from './settings';
import { createSpeechServerClient } from './transcription/speech-server-client';

const settings = readSettingsOrExit(settingsSchema);

await migrateDatabase(settings.DATABASE_URL);
const server = await buildServer({
  databaseUrl: settings.DATABASE_URL,
  contentDirectory: settings.CONTENT_DIRECTORY,
  mail: createSmtpMail(settings.SMTP_URL, settings.MAIL_FROM),
  languageModel: settings.LANGUAGE_MODEL_URL
    ? createChatCompletionsClient({
        baseUrl: settings.LANGUAGE_MODEL_URL,
        model: settings.LANGUAGE_MODEL_NAME,
        apiKey: settings.LANGUAGE_MODEL_API_KEY,
      })
    : undefined,
  transcriber: settings.SPEECH_SERVER_URL
    ? createSpeechServerClient({
        baseUrl: settings.SPEECH_SERVER_URL,
        model: settings.SPEECH_SERVER_MODEL,
        apiKey: settings.SPEECH_SERVER_API_KEY,
      })
    : undefined,
  logLevel: settings.LOG_LEVEL,
  trustedProxies: settings.TRUSTED_PROXIES,
});

closeWithGrace(async ({ err }) => {
  if (err) server.log.error({ err }, 'Closing after an uncaught error');
  await server.close();
});
await server.listen({ host: settings.HOST, port: settings.PORT });
