import { MAX_RECORDING_MS } from '@plinth/domain/records/audio';
import { sum } from 'es-toolkit/math';
import { AppError } from '../../api/errors';
import { createPartRecorder, PART_DURATION_MS } from '../audio/part-recorder';

function createTestRecorder() {
  let startMs: number | null = null;
  const microphone = {
    startFile: jest.fn(async () => {
      startMs = Date.now();
    }),
    async finishFile() {
      startMs = null;
      return 'file:///part.m4a';
    },
    getStatus: () => ({
      isRecording: startMs !== null,
      durationMillis: startMs === null ? 0 : Date.now() - startMs,
    }),
  };
  const savedDurations: number[] = [];
  const savePart = jest.fn(async ({ durationMs }) => void savedDurations.push(durationMs));
  return {
    recorder: createPartRecorder(microphone, savePart),
    microphone,
    savePart,
    savedDurations,
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('less than two minutes are unsaved at any moment', async () => {
  const { recorder, savedDurations } = createTestRecorder();
  await recorder.start(0);

  for (let elapsedMs = 1000; elapsedMs <= 600_000; elapsedMs += 1000) {
    await jest.advanceTimersByTimeAsync(1000);
    expect(elapsedMs - sum(savedDurations)).toBeLessThan(120_000);
  }
});

test('a resumed recording stops and is kept at 30 minutes in total', async () => {
  const { recorder, savedDurations } = createTestRecorder();
  await recorder.start(MAX_RECORDING_MS - 300_000);

  await jest.advanceTimersByTimeAsync(600_000);

  expect(recorder.store.getState().isRecording).toBe(false);
  expect(sum(savedDurations)).toBe(300_000);
});

test('a call that stops the microphone keeps what was recorded', async () => {
  const { recorder, microphone, savedDurations } = createTestRecorder();
  await recorder.start(0);
  await jest.advanceTimersByTimeAsync(20_000);

  await microphone.finishFile();
  await jest.advanceTimersByTimeAsync(1000);

  expect(recorder.store.getState().isRecording).toBe(false);
  expect(savedDurations).toEqual([20_000]);
});

test('a finished part is saved even when the next part cannot start', async () => {
  const { recorder, microphone, savedDurations } = createTestRecorder();
  await recorder.start(0);
  microphone.startFile.mockRejectedValueOnce(new Error('Microphone is busy'));

  await jest.advanceTimersByTimeAsync(PART_DURATION_MS + 1000);

  expect(savedDurations).toEqual([PART_DURATION_MS]);
  expect(recorder.store.getState()).toMatchObject({ isRecording: false, error: expect.any(Error) });
});

test('a part that failed to save is saved by the next attempt', async () => {
  const { recorder, savePart, savedDurations } = createTestRecorder();
  await recorder.start(0);
  await jest.advanceTimersByTimeAsync(5000);
  await savePart.withImplementation(
    () => Promise.reject(new Error('Disk is full')),
    () => expect(recorder.pause()).rejects.toThrow('Disk is full'),
  );

  await recorder.pause();

  expect(savedDurations).toEqual([5000]);
});

test('a part that is not audio does not block later parts', async () => {
  const { recorder, savePart, savedDurations } = createTestRecorder();
  savePart.mockImplementation(async ({ durationMs }) => {
    if (durationMs === 1000) throw new AppError('audio_unsupported', 'Not audio');
    savedDurations.push(durationMs);
  });
  await recorder.start(0);
  await jest.advanceTimersByTimeAsync(1000);
  await expect(recorder.pause()).rejects.toThrow('Not audio');

  await recorder.start(0);
  await jest.advanceTimersByTimeAsync(5000);
  await recorder.pause();

  expect(savedDurations).toEqual([5000]);
});
