import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { createBlankSession } from '@plinth/domain/records/fields';
import { execa } from 'execa';
import which from 'which';
import { HAS_POCKETSPHINX } from '../../dev/server/speech-server';

/** A LibriVox volunteer reads "... he might have been made still more respectable than he was". */
const HUMAN_SPEECH_FILE =
  '/usr/share/pocketsphinx/test/data/librivox/sense_and_sensibility_01_austen_64kb-0920.wav';
export const HUMAN_SPEECH_PHRASE = 'still more respectable';

/** ffmpeg input arguments. */
export const HUMAN_SPEECH = ['-i', HUMAN_SPEECH_FILE];
export const SILENCE = ['-f', 'lavfi', '-i', 'anullsrc=duration=40'];
export const ROOM_NOISE = [
  '-f',
  'lavfi',
  '-i',
  'anoisesrc=duration=40:color=pink:amplitude=0.05:seed=1',
];

const missingPackages = [
  ...['ffmpeg', 'espeak-ng'].filter((command) => !which.sync(command, { nothrow: true })),
  ...(HAS_POCKETSPHINX ? [] : ['pocketsphinx', 'pocketsphinx-en-us']),
  ...(existsSync(HUMAN_SPEECH_FILE) ? [] : ['pocketsphinx-testdata']),
];

/** Empty when the tests that need audio can run. */
export const AUDIO_SKIP_REASON =
  missingPackages.length > 0 ? `Requires the Debian packages ${missingPackages.join(', ')}` : '';

/** Encodes to a file, so that an m4a has its index at the end, as one from a phone does. */
export async function encodeRecording(
  inputArguments: string[],
  extension = 'm4a',
  input?: Uint8Array,
) {
  const directory = await mkdtemp(path.join(tmpdir(), 'plinth-recording-'));
  const file = path.join(directory, `recording.${extension}`);
  await execa('ffmpeg', [...inputArguments, '-ac', '1', '-ar', '48000', '-b:a', '64k', file], {
    input,
  });
  return readFile(file).finally(() => rm(directory, { recursive: true }));
}

export async function synthesizeRecording(text: string) {
  const { stdout: wav } = await execa('espeak-ng', ['--stdout', text], { encoding: 'buffer' });
  return encodeRecording(['-i', 'pipe:0'], 'm4a', wav);
}

/** Creates a patient with a draft session through the API at `server.url`. */
export async function createDraftSession(server: { url: string }, token: string, notes = '') {
  const patientId = randomUUID();
  const key = { kind: 'session', id: randomUUID(), patientId };

  async function sendRequest(url: string, payload?: object) {
    const isAudio = Buffer.isBuffer(payload);
    const response = await fetch(server.url + url, {
      method: payload ? 'POST' : 'GET',
      headers: {
        authorization: `Bearer ${token}`,
        'content-type': isAudio ? 'application/octet-stream' : 'application/json',
      },
      body: isAudio ? payload : JSON.stringify(payload),
    });
    if (!response.ok) throw new Error(`${url} returned status ${response.status}`);
    return response.json();
  }
  const sendOperation = (operation: object) =>
    sendRequest('/patients/sync', { cursor: 0, operations: [{ ...key, ...operation }] });
  const fetchSession = async () => (await sendRequest(`/patients/${patientId}`)).sessions[0];

  async function updateFields(fields: object) {
    const session = await fetchSession();
    const base = Object.fromEntries(Object.keys(fields).map((field) => [field, session[field]]));
    await sendOperation({
      type: 'update',
      operationId: randomUUID(),
      fields,
      base,
      resolvedConflictIds: [],
    });
  }

  function uploadAudio(content: Buffer) {
    const query = new URLSearchParams({
      partId: randomUUID(),
      durationMs: '6000',
      createdAt: new Date().toISOString(),
    });
    return sendRequest(`/sessions/${key.id}/audio?${query}`, content);
  }

  /** Returns the session once its status is no longer "pending". */
  async function waitForResult() {
    const session = await fetchSession();
    return session.summaryStatus === 'pending' ? setTimeout(100).then(waitForResult) : session;
  }

  await sendRequest('/patients', { id: patientId, name: 'Testname Example' });
  await sendOperation({
    type: 'create',
    fields: { ...createBlankSession(), notes },
    createdAt: new Date().toISOString(),
  });
  return {
    id: key.id,
    patientId,
    fetchSession,
    updateFields,
    uploadAudio,
    waitForResult,
    saveSession: () => updateFields({ isDraft: false }),
  };
}
