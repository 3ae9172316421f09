import { afterAll, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { createSpeechServerClient } from '../../../server/src/transcription/speech-server-client';
import { startFileServer } from '../../support/file-server';
import { startMockSpeechServer } from '../../support/mock-speech-server';
import {
  AUDIO_SKIP_REASON,
  createDraftSession,
  encodeRecording,
  ROOM_NOISE,
  SILENCE,
  synthesizeRecording,
} from '../../support/recordings';

const DAMAGED_RECORDING = Buffer.from('\0\0\0\x18ftypM4A truncated');

const speechServer = await startMockSpeechServer();
afterAll(speechServer.close);
const server = await startFileServer({ transcriber: createSpeechServerClient(speechServer) });
const serverWithoutSpeech = await startFileServer({ transcriber: undefined });

async function saveSession(notes: string, recordings: Buffer[] = [], api = server) {
  const session = await createDraftSession(api, (await api.createUser()).token, notes);
  for (const recording of recordings) await session.uploadAudio(recording);
  await session.saveSession();
  return session;
}

test('a draft is not summarised', async () => {
  const session = await createDraftSession(server, (await server.createUser()).token, 'Knee pain.');

  expect(await session.fetchSession()).toMatchObject({ summaryStatus: 'none' });
});

test('notes alone are summarised without a speech server', async () => {
  const session = await saveSession('No pain in the left knee.', [], serverWithoutSpeech);

  expect(await session.waitForResult()).toMatchObject({
    summaryStatus: 'done',
    summary: 'From the notes:\n• No pain in the left knee.',
    transcript: null,
  });
});

test("the summary masks the patient's name", async () => {
  const session = await saveSession('Testname walked 200 m.');

  expect((await session.waitForResult()).summary).toContain('[patient] walked 200 m.');
});

test('without a speech server a recording fails with that cause and is kept', async () => {
  const session = await saveSession('Knee pain.', [DAMAGED_RECORDING], serverWithoutSpeech);

  expect(await session.waitForResult()).toMatchObject({
    summaryStatus: 'failed',
    summaryError: expect.stringContaining('no speech server'),
    summary: expect.stringContaining('Knee pain.'),
    notes: 'Knee pain.',
    audioParts: [{ sizeBytes: DAMAGED_RECORDING.length }],
  });
});

test('without ffmpeg a recording fails with that cause', async () => {
  vi.stubEnv('PATH', '/nonexistent');
  onTestFinished(() => vi.unstubAllEnvs());

  const session = await saveSession('', [DAMAGED_RECORDING]);

  expect((await session.waitForResult()).summaryError).toContain('ffmpeg is not installed');
});

describe('with ffmpeg', () => {
  let speech: Buffer;
  beforeEach(async ({ skip }) => {
    skip(AUDIO_SKIP_REASON !== '', AUDIO_SKIP_REASON);
    speech ??= await synthesizeRecording('My left knee hurts');
    speechServer.setText('My left knee hurts.');
  });

  test.for([
    ['silence', SILENCE],
    ['room noise', ROOM_NOISE],
  ])('%s is never sent for transcription', async ([, input]) => {
    const session = await saveSession('', [await encodeRecording(input)]);

    expect(await session.waitForResult()).toMatchObject({
      summaryStatus: 'done',
      transcript: '',
      summary: null,
    });
    expect(speechServer.requests).toEqual([]);
  });

  test('a failed session succeeds on retry', async () => {
    speechServer.setResponse(500, {});
    const session = await saveSession('', [speech]);
    expect((await session.waitForResult()).summaryStatus).toBe('failed');
    speechServer.setText('It aches.');

    await session.updateFields({ summaryStatus: 'pending' });

    expect(await session.waitForResult()).toMatchObject({
      summaryStatus: 'done',
      summaryError: null,
      transcript: 'It aches.',
    });
  });

  test('a damaged part does not block the parts after it', async () => {
    const session = await saveSession('', [DAMAGED_RECORDING, speech]);

    expect(await session.waitForResult()).toMatchObject({
      summaryError: expect.stringContaining('damaged'),
      transcript: 'My left knee hurts.',
    });
  });

  test('a corrected transcript is summarised again', async () => {
    const session = await saveSession('', [speech]);
    await session.waitForResult();

    await session.updateFields({ transcript: 'My right knee hurts.' });

    expect((await session.waitForResult()).summary).toBe(
      'From the recording:\n• My right knee hurts.',
    );
  });

  test('a part uploaded after saving is appended to the corrected transcript', async () => {
    const session = await saveSession('', [speech]);
    await session.waitForResult();
    await session.updateFields({ transcript: 'My right knee hurts.' });
    speechServer.setText('It does not lock.');

    await session.uploadAudio(speech);

    expect(await session.waitForResult()).toMatchObject({
      transcript: 'My right knee hurts. It does not lock.',
      conflicts: [],
    });
  });
});
