import { Readable } from 'node:stream';
import { expect, test } from 'vitest';
import { BYTES_PER_SAMPLE, extractSpeechChunks, SAMPLE_RATE } from '../speech-chunks';

function createPcm(durationSec: number, getAmplitude: (timeSec: number) => number): Buffer {
  const samples = Int16Array.from(
    { length: durationSec * SAMPLE_RATE },
    (_, index) => getAmplitude(index / SAMPLE_RATE) * Math.sin(index / 10),
  );
  return Buffer.from(samples.buffer);
}

const createSilence = (durationSec: number) => createPcm(durationSec, () => 0);
/** A tone whose level rises and falls like syllables. */
const createSpeech = (durationSec: number, amplitude = 5000) =>
  createPcm(durationSec, (timeSec) => (timeSec % 0.25 < 0.18 ? amplitude : amplitude / 10));

async function listChunkDurations(...pcmParts: Buffer[]): Promise<number[]> {
  const chunks = await Readable.from(extractSpeechChunks(Readable.from(pcmParts))).toArray();
  return chunks.map((pcm) => Math.round(pcm.length / BYTES_PER_SAMPLE / SAMPLE_RATE));
}

test.each([
  ['no audio', []],
  ['digital silence', [createSilence(65)]],
  ['a steady hum', [createPcm(40, () => 3000)]],
  ['a click', [createPcm(2, () => 20), createPcm(0.02, () => 20_000), createPcm(2, () => 20)]],
])('yields nothing for %s', async (_name, pcmParts) => {
  expect(await listChunkDurations(...pcmParts)).toEqual([]);
});

test('removes the silence around speech, except for padding', async () => {
  expect(await listChunkDurations(createSilence(10), createSpeech(3), createSilence(10))).toEqual([
    4,
  ]);
});

test('keeps one quiet syllable after loud speech', async () => {
  const quietSyllable = [createSilence(5), createSpeech(0.25, 1500), createSilence(5)];

  expect(await listChunkDurations(createSpeech(3.5), ...quietSyllable)).toEqual([5]);
});

test('cuts long speech at a pause', async () => {
  expect(await listChunkDurations(createSpeech(25), createSilence(0.4), createSpeech(15))).toEqual([
    25, 15,
  ]);
});

test('limits a chunk to 30 seconds when there is no pause', async () => {
  expect(Math.max(...(await listChunkDurations(createSpeech(100))))).toBeLessThanOrEqual(30);
});
