import { STALL_TIMEOUT_MS, uploadAudio } from '../engine/audio-transfer';

/** Starts an upload that never completes, and returns its axios config and its error handler. */
function startUpload() {
  const request = jest.fn(
    ({ signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );
  const onError = jest.fn();
  uploadAudio({ request }, { fields: {} }, new Uint8Array(8)).catch(onError);
  return { config: request.mock.calls[0][0], onError };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('a slow upload continues while it makes progress', async () => {
  const { config, onError } = startUpload();

  for (let step = 0; step < 20; step += 1) {
    await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS - 1);
    config.onUploadProgress();
  }

  expect(config.timeout).toBe(0);
  expect(onError).not.toHaveBeenCalled();
});

test('a stalled upload fails as offline, so that it is retried', async () => {
  const { onError } = startUpload();

  await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS);

  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'offline' }));
});
