import {
  AUDIO_TOO_LARGE_MESSAGE,
  AUDIO_TYPES,
  AUDIO_UNSUPPORTED_MESSAGE,
  detectAudioType,
  MAX_AUDIO_BYTES,
} from '@plinth/domain/records/audio';
import { audioPartFieldsSchema, timestampSchema } from '@plinth/domain/records/fields';
import { recordIdSchema, type CreateOperation } from '@plinth/domain/records/operations';
import type { FastifyError } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { runInTransaction, type Queryable } from '../database/pool';
import { HttpError } from '../http/errors';
import { createRateLimit } from '../http/rate-limit';
import { requestSessionProcessing } from '../transcription/request-processing';
import { applyOperation } from './apply-operation';
import { createNotFoundError, getRecord, readAudio } from './queries';

/** A working day of two-minute parts, recorded offline, fits in one window. */
export const UPLOAD_RATE_LIMIT = { name: 'audio-upload', maxCount: 300, windowMinutes: 60 };

const uploadSchema = {
  params: z.object({ id: recordIdSchema }),
  querystring: z.object({
    partId: recordIdSchema,
    durationMs: z.coerce.number().pipe(audioPartFieldsSchema.shape.durationMs),
    createdAt: timestampSchema,
  }),
};
const downloadSchema = { params: z.object({ id: recordIdSchema, partId: recordIdSchema }) };

function createTooLargeError(): HttpError {
  return new HttpError(413, 'audio_too_large', AUDIO_TOO_LARGE_MESSAGE);
}

/** Throws, which rolls `transaction` back, when the session's audio exceeds MAX_AUDIO_BYTES. */
async function insertAudioPart(
  transaction: Queryable,
  userId: string,
  operation: CreateOperation,
  content: Buffer,
) {
  await applyOperation(transaction, userId, operation);
  const part = await getRecord(transaction, userId, 'audioPart', operation.id);
  const { rows } = await transaction.query(
    `SELECT sum((fields->>'sizeBytes')::integer) AS "totalBytes" FROM patient_records
     WHERE user_id = $1 AND patient_id = $2 AND session_id = $3`,
    [userId, part.patientId, part.sessionId],
  );
  if (rows[0].totalBytes > MAX_AUDIO_BYTES) throw createTooLargeError();
  await transaction.query(
    `INSERT INTO audio_contents (user_id, record_id, content) VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING`,
    [userId, part.id, content],
  );
  await requestSessionProcessing(transaction, userId, operation);
  return part;
}

export const audioRoutes: FastifyPluginAsyncZod = async (server) => {
  const { database } = server;
  const uploadLimit = createRateLimit(database, UPLOAD_RATE_LIMIT);

  server.addContentTypeParser(
    [...AUDIO_TYPES, 'application/octet-stream'],
    { parseAs: 'buffer', bodyLimit: MAX_AUDIO_BYTES },
    (_request, body, done) => done(null, body),
  );
  // A rethrown error reaches the server's own handler.
  server.setErrorHandler((error: FastifyError) => {
    throw error.code === 'FST_ERR_CTP_BODY_TOO_LARGE' ? createTooLargeError() : error;
  });

  server.post(
    '/sessions/:id/audio',
    // `onRequest` runs before the body is buffered.
    { schema: uploadSchema, onRequest: (request) => uploadLimit.consume(request.userId) },
    async ({ userId, params, query, body }) => {
      const session = await getRecord(database, userId, 'session', params.id);
      const content = Buffer.isBuffer(body) ? body : Buffer.alloc(0);
      const mimeType = detectAudioType(content);
      if (!mimeType) throw new HttpError(415, 'audio_unsupported', AUDIO_UNSUPPORTED_MESSAGE);

      const operation: CreateOperation = {
        type: 'create',
        kind: 'audioPart',
        id: query.partId,
        patientId: session.patientId,
        sessionId: session.id,
        fields: { durationMs: query.durationMs, mimeType, sizeBytes: content.length },
        createdAt: query.createdAt,
      };
      return runInTransaction(database, (transaction) =>
        insertAudioPart(transaction, userId, operation, content),
      );
    },
  );

  server.get(
    '/sessions/:id/audio/:partId',
    { schema: downloadSchema },
    async ({ userId, params }, reply) => {
      const part = await getRecord(database, userId, 'audioPart', params.partId);
      if (part.sessionId !== params.id) throw createNotFoundError();
      const content = await readAudio(database, userId, part.id);
      return reply.type(part.fields.mimeType).send(content);
    },
  );
};
