import { z } from 'zod';
import { TranscriptionError, type Transcriber } from './transcriber';

const DEFAULT_TIMEOUT_MS = 180_000;
/** Annotations such as "[BLANK_AUDIO]", which nobody said. */
const NON_SPEECH_MARKER = /\[[\w ]+\]/g;

// Some whisper.cpp versions report an error with status 200.
const replySchema = z.union([z.object({ text: z.string() }), z.object({ error: z.string() })]);

interface SpeechServerOptions {
  /** Includes the version segment, for example `http://localhost:8000/v1`. */
  baseUrl: string;
  model?: string;
  apiKey?: string;
  timeoutMs?: number;
}

function createStatusError(status: number): TranscriptionError {
  if (status === 401 || status === 403) return new TranscriptionError('unauthorized');
  return new TranscriptionError(status === 404 ? 'not_found' : 'server_error');
}

/** A client for the `/v1/audio/transcriptions` protocol of whisper.cpp's server and vLLM. */
export function createSpeechServerClient({
  baseUrl,
  model,
  apiKey,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: SpeechServerOptions): Transcriber {
  const url = `${baseUrl.replace(/\/+$/, '')}/audio/transcriptions`;
  const headers = { ...(apiKey && { authorization: `Bearer ${apiKey}` }) };

  async function postAudio(wav: Buffer, signal: AbortSignal) {
    const body = new FormData();
    body.append('file', new Blob([new Uint8Array(wav)], { type: 'audio/wav' }), 'audio.wav');
    body.append('language', 'en');
    body.append('response_format', 'json');
    body.append('temperature', '0');
    if (model) body.append('model', model);

    // A redirect would send a patient's voice to a host that the operator did not configure.
    const response = await fetch(url, { method: 'POST', headers, body, signal, redirect: 'error' });
    const json: unknown = await response.json().catch(() => null);
    return { status: response.status, json };
  }

  return {
    async transcribe(wav, signal) {
      const timeoutSignal = AbortSignal.timeout(timeoutMs);
      const { status, json } = await postAudio(wav, AbortSignal.any([signal, timeoutSignal])).catch(
        () => {
          throw new TranscriptionError(timeoutSignal.aborted ? 'timeout' : 'unreachable');
        },
      );
      if (status !== 200) throw createStatusError(status);

      const { data: reply } = replySchema.safeParse(json);
      if (!reply) throw new TranscriptionError('invalid_reply');
      if ('error' in reply) throw new TranscriptionError('server_error');
      // whisper.cpp breaks lines between segments, which can separate "no" from "numbness".
      return reply.text.replace(NON_SPEECH_MARKER, '').replace(/\s+/g, ' ').trim();
    },
  };
}
