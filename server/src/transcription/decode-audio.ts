import { MAX_RECORDING_MS, type AudioType } from '@plinth/domain/records/audio';
import { execa } from 'execa';
import { SAMPLE_RATE } from './speech-chunks';
import { TranscriptionError } from './transcriber';

const DEMUXERS: Record<AudioType, string> = { 'audio/mp4': 'mov', 'audio/webm': 'matroska' };
/** The declared duration of a part is not trusted, so decoding stops here. */
const MAX_DURATION_SEC = MAX_RECORDING_MS / 1000 + 60;

/** Streams `content` as 16-bit mono PCM. ffmpeg is paused while the caller is not reading. */
export async function* decodeAudio(content: Buffer, mimeType: AudioType): AsyncGenerator<Buffer> {
  // An m4a file has its index at the end. The cache protocol makes the pipe seekable.
  const input = ['-f', DEMUXERS[mimeType], '-read_ahead_limit', '-1', '-i', 'cache:pipe:0'];
  // The high-pass filter removes rumble, whose level varies enough to be mistaken for speech.
  const output = [
    '-vn',
    '-af',
    'highpass=f=100',
    '-ac',
    '1',
    '-ar',
    `${SAMPLE_RATE}`,
    '-f',
    's16le',
  ];
  const ffmpeg = execa(
    'ffmpeg',
    [
      '-protocol_whitelist',
      'cache,pipe',
      ...input,
      '-t',
      `${MAX_DURATION_SEC}`,
      ...output,
      'pipe:1',
    ],
    { input: content, buffer: false, stderr: 'ignore', reject: false },
  );
  try {
    yield* ffmpeg.stdout;
    const { failed, code } = await ffmpeg;
    if (failed) throw new TranscriptionError(code === 'ENOENT' ? 'ffmpeg_missing' : 'undecodable');
  } finally {
    ffmpeg.kill('SIGKILL');
  }
}
