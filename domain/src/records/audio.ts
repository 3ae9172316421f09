export const MAX_RECORDING_MS = 30 * 60_000;
/** Applies to all parts of one session together. */
export const MAX_AUDIO_BYTES = 40 * 1024 * 1024;
export const AUDIO_TOO_LARGE_MESSAGE = "A session's recording cannot be larger than 40 MB.";
export const AUDIO_UNSUPPORTED_MESSAGE = 'The recording is not in m4a or WebM format.';

export const AUDIO_TYPES = ['audio/mp4', 'audio/webm'] as const;
export type AudioType = (typeof AUDIO_TYPES)[number];

export const AUDIO_EXTENSIONS: Record<AudioType, string> = {
  'audio/mp4': 'm4a',
  'audio/webm': 'webm',
};

/** Identifies the container by its signature. Returns null for any other content. */
export function detectAudioType(bytes: Uint8Array): AudioType | null {
  const header = String.fromCharCode(...bytes.subarray(0, 8));
  if (header.startsWith('ftyp', 4)) return 'audio/mp4';
  if (header.startsWith('\x1a\x45\xdf\xa3')) return 'audio/webm';
  return null;
}
