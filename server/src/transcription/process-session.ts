import { maskName } from '@plinth/domain/ai/mask-name';
import type { AudioType } from '@plinth/domain/records/audio';
import { summarizeSession } from '@plinth/domain/session-summary/summarize';
import { compact } from 'es-toolkit/array';
import type { FastifyInstance } from 'fastify';
import { loadTextAnalyzer } from '../pack/server-files';
import { runInTransaction } from '../database/pool';
import { updateRecord } from '../records/apply-operation';
import { getRecord, readAudio } from '../records/queries';
import { decodeAudio } from './decode-audio';
import { encodeWav } from './encode-wav';
import { listUntranscribedParts, lockSession, markTranscribed, type SessionJob } from './queries';
import { extractSpeechChunks } from './speech-chunks';
import { TranscriptionError } from './transcriber';

interface JobContext extends Pick<FastifyInstance, 'database' | 'services' | 'log'> {
  job: SessionJob;
  /** Aborts when the server shuts down. */
  signal: AbortSignal;
}

async function transcribePart(
  { database, services, job, signal }: JobContext,
  partId: string,
  mimeType: AudioType,
) {
  if (!services.transcriber) throw new TranscriptionError('not_configured');
  const content = await readAudio(database, job.userId, partId);
  const texts: string[] = [];
  for await (const pcm of extractSpeechChunks(decodeAudio(content, mimeType))) {
    texts.push(await services.transcriber.transcribe(encodeWav(pcm), signal));
  }
  return compact(texts).join(' ');
}

/** Appending keeps the user's corrections to the text of earlier parts. */
function appendTranscript({ database, job }: JobContext, partId: string, text: string) {
  return runInTransaction(database, async (transaction) => {
    const session = await lockSession(transaction, job);
    if (!session || !(await markTranscribed(transaction, job.userId, partId))) return;
    const transcript = compact([session.fields.transcript, text]).join(' ');
    await updateRecord(transaction, job.userId, session, { transcript });
  });
}

/** Returns the failure, or null once every part is transcribed. */
async function transcribeSession(context: JobContext): Promise<TranscriptionError | null> {
  let failure: TranscriptionError | null = null;
  for (const { id, mimeType } of await listUntranscribedParts(context.database, context.job)) {
    try {
      await appendTranscript(context, id, await transcribePart(context, id, mimeType));
    } catch (error) {
      // A shutdown is not a failure: the session stays pending and the job runs again.
      context.signal.throwIfAborted();
      context.log.warn({ err: error }, 'Transcription failed');
      failure = error instanceof TranscriptionError ? error : new TranscriptionError('internal');
      // Only a damaged part is skipped. Skipping one that a retry can fix would reorder the text.
      if (failure.code !== 'undecodable') break;
    }
  }
  return failure;
}

/** Transcribes the session's new audio, then summarises it. The notes are summarised regardless. */
export async function processSession(context: JobContext): Promise<void> {
  const { database, services, job } = context;
  const failure = await transcribeSession(context);
  const { analyzeTextAsync } = await loadTextAnalyzer(services.contentDirectory);

  await runInTransaction(database, async (transaction) => {
    const session = await lockSession(transaction, job);
    if (!session) return;
    // A part that arrived meanwhile has enqueued another job, which completes the session.
    if (!failure && (await listUntranscribedParts(transaction, job)).length > 0) return;

    const { name } = (await getRecord(transaction, job.userId, 'patient', session.patientId))
      .fields;
    const notes = maskName(session.fields.notes, name);
    const transcript = maskName(session.fields.transcript ?? '', name);
    await updateRecord(transaction, job.userId, session, {
      summary: await summarizeSession({ notes, transcript }, analyzeTextAsync),
      summaryStatus: failure ? 'failed' : 'done',
      summaryError: failure?.message ?? null,
    });
  });
}
