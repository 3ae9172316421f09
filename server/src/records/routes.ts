import { BLANK_PATIENT } from '@plinth/domain/records/fields';
import {
  recordIdSchema,
  syncRequestSchema,
  type Operation,
} from '@plinth/domain/records/operations';
import { getRecordKey } from '@plinth/domain/records/record';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { runInTransaction } from '../database/pool';
import { requestSessionProcessing } from '../transcription/request-processing';
import { applyOperation, updateRecord } from './apply-operation';
import { audioRoutes } from './audio-routes';
import {
  newPatientSchema,
  patientPatchSchema,
  toChartResource,
  toPatientResource,
} from './patient-resource';
import {
  createNotFoundError,
  findRecord,
  getChart,
  getRecord,
  listChanges,
  listPatients,
} from './queries';

const params = z.object({ id: recordIdSchema });

export const recordRoutes: FastifyPluginAsyncZod = async (server) => {
  const { database } = server;

  /** Applies all of `operations` or none. */
  function applyBatch(userId: string, operations: Operation[]): Promise<void> {
    return runInTransaction(database, async (transaction) => {
      for (const operation of operations) {
        await applyOperation(transaction, userId, operation);
        await requestSessionProcessing(transaction, userId, operation);
      }
    });
  }

  server.post(
    '/patients/sync',
    { schema: { body: syncRequestSchema } },
    async ({ userId, body }) => {
      if (body.operations.length > 0) await applyBatch(userId, body.operations);
      return listChanges(database, userId, body.cursor);
    },
  );

  server.get('/patients', async ({ userId }) => {
    const patients = await listPatients(database, userId);
    return { patients: patients.map(toPatientResource) };
  });

  server.post('/patients', { schema: { body: newPatientSchema } }, async ({ userId, body }) => {
    const { id, history, ...details } = body;
    const fields = { ...BLANK_PATIENT, ...details, ...history };
    const createdAt = new Date().toISOString();
    await applyBatch(userId, [
      { type: 'create', kind: 'patient', id, patientId: id, fields, createdAt },
    ]);
    return toPatientResource(await getRecord(database, userId, 'patient', id));
  });

  server.get('/patients/:id', { schema: { params } }, async (request) =>
    toChartResource(await getChart(database, request.userId, request.params.id)),
  );

  server.patch('/patients/:id', { schema: { params, body: patientPatchSchema } }, (request) =>
    runInTransaction(database, async (transaction) => {
      const { userId } = request;
      const { history, ...details } = request.body;
      const patient = await getRecord(transaction, userId, 'patient', request.params.id);
      await updateRecord(transaction, userId, patient, { ...details, ...history });
      return toPatientResource(await getRecord(transaction, userId, 'patient', patient.id));
    }),
  );

  server.delete('/patients/:id', { schema: { params } }, async (request, reply) => {
    const patient = await findRecord(database, request.userId, request.params.id);
    if (patient?.kind !== 'patient') throw createNotFoundError();
    await applyBatch(request.userId, [{ ...getRecordKey(patient), type: 'delete' }]);
    return reply.code(204).send();
  });

  await server.register(audioRoutes);
};
