import { minBy, windowed } from 'es-toolkit/array';
import { range, sumBy } from 'es-toolkit/math';

export const SAMPLE_RATE = 16_000;
export const BYTES_PER_SAMPLE = 2;

const FRAMES_PER_SECOND = 50;
const FRAME_BYTES = (SAMPLE_RATE * BYTES_PER_SAMPLE) / FRAMES_PER_SECOND;
const MIN_CHUNK_FRAMES = 20 * FRAMES_PER_SECOND;
const MAX_CHUNK_FRAMES = 30 * FRAMES_PER_SECOND;
const PAUSE_FRAMES = 0.4 * FRAMES_PER_SECOND;
/** A shorter sound is a click. */
const MIN_SPEECH_FRAMES = 0.08 * FRAMES_PER_SECOND;
/** Kept on both sides of speech, for quiet consonants. */
const PADDING_FRAMES = 0.5 * FRAMES_PER_SECOND;

/** An RMS sample value, about -55 dBFS. */
const MIN_SPEECH_LEVEL = 60;
const MIN_SPEECH_TO_NOISE_RATIO = 2;
const NOISE_QUANTILE = 0.1;

interface Frame {
  pcm: Buffer;
  level: number;
}

function computeLevel(pcm: Buffer): number {
  const offsets = range(0, pcm.length, BYTES_PER_SAMPLE);
  return Math.sqrt(sumBy(offsets, (offset) => pcm.readInt16LE(offset) ** 2) / offsets.length);
}

function splitFrames(pcm: Buffer): Frame[] {
  return range(0, pcm.length, FRAME_BYTES)
    .map((offset) => pcm.subarray(offset, offset + FRAME_BYTES))
    .map((framePcm) => ({ pcm: framePcm, level: computeLevel(framePcm) }));
}

/** Returns the frame index in the middle of the quietest pause after MIN_CHUNK_FRAMES. */
function findCutIndex(frames: Frame[]): number {
  const startIndex = minBy(range(MIN_CHUNK_FRAMES, MAX_CHUNK_FRAMES - PAUSE_FRAMES), (index) =>
    sumBy(frames.slice(index, index + PAUSE_FRAMES), ({ level }) => level),
  );
  return startIndex! + PAUSE_FRAMES / 2;
}

/** Keeps the audio around sounds that rise above the background. Steady noise counts as silence. */
function removeSilence(frames: Frame[]): Buffer {
  // Digital silence, such as an encoder's padding, is excluded from the noise estimate.
  const levels = frames.map(({ level }) => level).filter((level) => level >= 1);
  const noiseLevel = levels.sort((a, b) => a - b)[Math.floor(levels.length * NOISE_QUANTILE)] ?? 0;
  const threshold = Math.max(MIN_SPEECH_LEVEL, noiseLevel * MIN_SPEECH_TO_NOISE_RATIO);

  const startsSpeech = windowed(frames, MIN_SPEECH_FRAMES).map((window) =>
    window.every(({ level }) => level > threshold),
  );
  const isNearSpeech = (_frame: Frame, index: number) =>
    startsSpeech.slice(Math.max(0, index - PADDING_FRAMES), index + PADDING_FRAMES).includes(true);
  return Buffer.concat(frames.filter(isNearSpeech).map(({ pcm }) => pcm));
}

async function* splitAtPauses(pcmStream: AsyncIterable<Buffer>): AsyncGenerator<Frame[]> {
  const maxChunkBytes = MAX_CHUNK_FRAMES * FRAME_BYTES;
  let pendingPcm = Buffer.alloc(0);
  for await (const pcm of pcmStream) {
    pendingPcm = Buffer.concat([pendingPcm, pcm]);
    while (pendingPcm.length >= maxChunkBytes) {
      const frames = splitFrames(pendingPcm.subarray(0, maxChunkBytes));
      const cutIndex = findCutIndex(frames);
      yield frames.slice(0, cutIndex);
      pendingPcm = pendingPcm.subarray(cutIndex * FRAME_BYTES);
    }
  }
  yield splitFrames(pendingPcm);
}

/** Yields the speech in `pcmStream` in chunks of at most 30 seconds, and nothing for silence. */
export async function* extractSpeechChunks(
  pcmStream: AsyncIterable<Buffer>,
): AsyncGenerator<Buffer> {
  for await (const frames of splitAtPauses(pcmStream)) {
    const speechPcm = removeSilence(frames);
    if (speechPcm.length > 0) yield speechPcm;
  }
}
