import { existsSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import multipart from '@fastify/multipart';
import { compact } from 'es-toolkit/array';
import { upperFirst } from 'es-toolkit/string';
import { execa } from 'execa';
import Fastify from 'fastify';
import which from 'which';

const RECOGNIZER_COMMAND = 'pocketsphinx_continuous';
const MODEL_DIRECTORY = '/usr/share/pocketsphinx/model/en-us';

/** True when Debian's `pocketsphinx` and `pocketsphinx-en-us` packages are installed. */
export const HAS_POCKETSPHINX =
  which.sync(RECOGNIZER_COMMAND, { nothrow: true }) !== null && existsSync(MODEL_DIRECTORY);

async function recognizeSpeech(wav: Buffer): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), 'plinth-speech-'));
  try {
    const file = path.join(directory, 'audio.wav');
    await writeFile(file, wav);
    const { stdout: utterances } = await execa(RECOGNIZER_COMMAND, ['-infile', file], {
      lines: true,
      stderr: 'ignore',
    });
    return compact(utterances)
      .map((utterance) => `${upperFirst(utterance)}.`)
      .join(' ');
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Starts a loopback `/v1/audio/transcriptions` server that recognises speech with PocketSphinx. */
export async function startSpeechServer() {
  const server = Fastify({ forceCloseConnections: true });
  await server.register(multipart, { attachFieldsToBody: 'keyValues' });
  server.post<{ Body: { file: Buffer } }>('/v1/audio/transcriptions', async ({ body }) => ({
    text: await recognizeSpeech(body.file),
  }));
  const origin = await server.listen({ host: '127.0.0.1', port: 0 });
  return { baseUrl: `${origin}/v1`, close: () => server.close() };
}
