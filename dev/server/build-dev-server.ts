import { buildServer } from '../../server/src/build-server';
import { migrateDatabase } from '../../server/src/database/migrate';
import { createSmtpMail } from '../../server/src/mail/smtp-mail';
import type { ServerServices } from '../../server/src/services';
import { createSpeechServerClient } from '../../server/src/transcription/speech-server-client';
import { CONTENT_OUTPUT_DIRECTORY } from '../../tools/directories';
import { localReceipts } from './local-receipts';
import { startMailCatcher, type ReceivedMessage } from './mail-catcher';
import { HAS_POCKETSPHINX, startSpeechServer } from './speech-server';

/** Migrates the database and builds the real API with stand-ins for its external services. */
export async function buildDevServer(
  databaseUrl: string,
  onMessage: (message: ReceivedMessage) => void,
  overrides: Partial<ServerServices> = {},
) {
  await migrateDatabase(databaseUrl);
  const mailCatcher = await startMailCatcher(onMessage);
  const speechServer = await startSpeechServer();
  const server = await buildServer({
    databaseUrl,
    contentDirectory: CONTENT_OUTPUT_DIRECTORY,
    mail: createSmtpMail(mailCatcher.url, 'Plinth <no-reply@plinth.example>'),
    sms: { send: async (message) => onMessage(message) },
    receipts: localReceipts,
    transcriber: HAS_POCKETSPHINX ? createSpeechServerClient(speechServer) : undefined,
    logLevel: 'error',
    ...overrides,
  });
  server.addHook('onClose', () => mailCatcher.close());
  server.addHook('onClose', () => speechServer.close());
  return server;
}
