import { expect, test } from 'vitest';
import { startFileServer } from '../../support/file-server';
import {
  AUDIO_SKIP_REASON,
  createDraftSession,
  encodeRecording,
  HUMAN_SPEECH,
  HUMAN_SPEECH_PHRASE,
} from '../../support/recordings';

const server = await startFileServer();

test.for(['m4a', 'webm'])(
  'human speech in %s is transcribed by the stand-in',
  async (extension, { skip }) => {
    skip(AUDIO_SKIP_REASON !== '', AUDIO_SKIP_REASON);
    const session = await createDraftSession(server, (await server.createUser()).token);
    // The delay places the speech across the 30-second chunk limit.
    await session.uploadAudio(
      await encodeRecording([...HUMAN_SPEECH, '-af', 'adelay=26s'], extension),
    );

    await session.saveSession();

    expect((await session.waitForResult()).transcript).toContain(HUMAN_SPEECH_PHRASE);
  },
);
