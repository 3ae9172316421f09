export interface Transcriber {
  /**
   * Returns the text of `wav`, which is 16 kHz mono and at most 30 seconds long.
   * Rejects with a `TranscriptionError`, or with any error once `signal` has aborted.
   */
  transcribe(wav: Buffer, signal: AbortSignal): Promise<string>;
}

const FAILURE_MESSAGES = {
  not_configured: 'This Plinth server has no speech server set up, so it cannot transcribe.',
  ffmpeg_missing: 'This Plinth server cannot read recordings because ffmpeg is not installed.',
  undecodable: 'Part of the recording is damaged and could not be read.',
  unreachable: 'The speech server could not be reached.',
  timeout: 'The speech server took too long to answer.',
  unauthorized: "The speech server did not accept this Plinth server's key.",
  not_found: 'The speech server does not have the address or the model that was set up.',
  server_error: 'The speech server reported an error.',
  invalid_reply: 'The speech server sent a reply that is not a transcript.',
  internal: 'Something went wrong on our side while transcribing.',
};

/** A failure whose `message` is shown to the user. */
export class TranscriptionError extends Error {
  constructor(readonly code: keyof typeof FAILURE_MESSAGES) {
    super(FAILURE_MESSAGES[code]);
  }
}
