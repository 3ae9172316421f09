import { AUDIO_TOO_LARGE_MESSAGE, MAX_AUDIO_BYTES } from '@plinth/domain/records/audio';
import type { CreateOperation } from '@plinth/domain/records/operations';
import type { RecordKey } from '@plinth/domain/records/record';
import type { AxiosRequestConfig } from 'axios';
import { debounce } from 'es-toolkit/function';
import { OFFLINE_MESSAGE } from '@/constants/messages';
import type { ApiClient } from '../../api/client';
import { AppError } from '../../api/errors';
import type { Bytes } from './sealed-files';

export const STALL_TIMEOUT_MS = 30_000;

export type RecordApi = Pick<ApiClient, 'request'>;

/** Has no overall timeout: it fails only after STALL_TIMEOUT_MS without progress. */
async function requestWithStallTimeout<Body>(
  api: RecordApi,
  config: AxiosRequestConfig,
): Promise<Body> {
  const controller = new AbortController();
  const restartTimeout = debounce(() => controller.abort(), STALL_TIMEOUT_MS);
  restartTimeout();
  try {
    return await api.request<Body>({
      ...config,
      timeout: 0,
      signal: controller.signal,
      onUploadProgress: restartTimeout,
      onDownloadProgress: restartTimeout,
    });
  } catch (error) {
    throw controller.signal.aborted ? new AppError('offline', OFFLINE_MESSAGE) : error;
  } finally {
    restartTimeout.cancel();
  }
}

export async function uploadAudio(
  api: RecordApi,
  part: CreateOperation,
  bytes: Bytes | null,
): Promise<void> {
  if (!bytes) throw new AppError('audio_missing', 'The recording is no longer on this phone.', 410);
  // The server closes an oversized upload early, which a phone reports as a lost connection.
  if (bytes.length > MAX_AUDIO_BYTES)
    throw new AppError('audio_too_large', AUDIO_TOO_LARGE_MESSAGE, 413);
  await requestWithStallTimeout(api, {
    method: 'POST',
    url: `/sessions/${part.sessionId}/audio`,
    params: { partId: part.id, durationMs: part.fields.durationMs, createdAt: part.createdAt },
    headers: { 'Content-Type': 'application/octet-stream' },
    data: bytes.slice().buffer,
  });
}

export async function downloadAudio(api: RecordApi, part: RecordKey): Promise<Bytes> {
  const url = `/sessions/${part.sessionId}/audio/${part.id}`;
  return new Uint8Array(
    await requestWithStallTimeout<ArrayBuffer>(api, { url, responseType: 'arraybuffer' }),
  );
}
