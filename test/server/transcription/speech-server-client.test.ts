import { afterAll, expect, test } from 'vitest';
import { createSpeechServerClient } from '../../../server/src/transcription/speech-server-client';
import { startMockSpeechServer } from '../../support/mock-speech-server';

const WAV = Buffer.from('RIFF');

const speechServer = await startMockSpeechServer();
afterAll(speechServer.close);

function transcribeWav(options = {}) {
  const client = createSpeechServerClient({ baseUrl: speechServer.baseUrl, ...options });
  return client.transcribe(WAV, new AbortController().signal);
}

test('sends the audio, the model and the key, and nothing about the patient', async () => {
  speechServer.setText('');

  await transcribeWav({ model: 'speech-model', apiKey: 'test-key' });

  expect(speechServer.requests).toEqual([
    {
      headers: expect.objectContaining({ authorization: 'Bearer test-key' }),
      body: {
        file: WAV,
        model: 'speech-model',
        language: 'en',
        response_format: 'json',
        temperature: '0',
      },
    },
  ]);
});

test.each([
  ['whisper.cpp segments', { text: ' I have no\n numbness.\n' }, 'I have no numbness.'],
  ['a whisper.cpp non-speech marker', { text: ' [BLANK_AUDIO]\n' }, ''],
  ['a vLLM reply', { text: 'It hurts.', usage: { type: 'duration', seconds: 2 } }, 'It hurts.'],
])('reads %s', async (_name, body, expectedText) => {
  speechServer.setResponse(200, body);

  expect(await transcribeWav()).toBe(expectedText);
});

test.each([
  [
    'a whisper.cpp error with status 200',
    200,
    { error: 'failed to read audio data' },
    'server_error',
  ],
  ['a wrong whisper.cpp path', 404, 'File Not Found (/v1/audio/transcriptions)', 'not_found'],
  ['an unknown vLLM model', 404, { error: { type: 'NotFoundError', code: 404 } }, 'not_found'],
  ['a wrong vLLM key', 401, { error: 'Unauthorized' }, 'unauthorized'],
  [
    'a vLLM validation error',
    400,
    { error: { type: 'BadRequestError', code: 400 } },
    'server_error',
  ],
  ['a web page', 200, '<html></html>', 'invalid_reply'],
])('names the cause of %s', async (_name, status, body, code) => {
  speechServer.setResponse(status, body);

  await expect(transcribeWav()).rejects.toMatchObject({ code });
});

test('times out when the server does not respond', async () => {
  speechServer.stopResponding();

  await expect(transcribeWav({ timeoutMs: 50 })).rejects.toMatchObject({ code: 'timeout' });
});

test('reports a stopped server as unreachable', async () => {
  const stoppedServer = await startMockSpeechServer();
  await stoppedServer.close();

  await expect(transcribeWav({ baseUrl: stoppedServer.baseUrl })).rejects.toMatchObject({
    code: 'unreachable',
  });
});
