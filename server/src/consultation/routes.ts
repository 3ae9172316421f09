import { consultRequestSchema, saveConsultationSchema } from '@plinth/domain/ai/consultation';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { createAiRateLimitHook } from '../ai/rate-limit';
import { addReasoning } from './add-reasoning';
import { consultLibrary } from './consult';
import { loadKnowledge } from './knowledge';
import { deleteConsultation, listConsultations, saveConsultation } from './queries';

const MAX_SAVED_BYTES = 100_000;
const params = z.object({ id: z.uuid() });

export const consultationRoutes: FastifyPluginAsyncZod = async (server) => {
  const { database, services } = server;

  server.post(
    '/ai/consult',
    { schema: { body: consultRequestSchema }, preHandler: createAiRateLimitHook(database) },
    async ({ body: { findings } }) => {
      const knowledge = await loadKnowledge(services.contentDirectory);
      const consultation = consultLibrary(knowledge, await knowledge.analyzeTextAsync(findings));
      return addReasoning(server, knowledge.library, findings, consultation);
    },
  );

  server.get('/consultations', async ({ userId }) => ({
    consultations: await listConsultations(database, userId),
  }));

  server.put(
    '/consultations/:id',
    { schema: { params, body: saveConsultationSchema }, bodyLimit: MAX_SAVED_BYTES },
    async (request, reply) => {
      await saveConsultation(database, request.userId, request.params.id, request.body);
      return reply.code(204).send();
    },
  );

  server.delete('/consultations/:id', { schema: { params } }, async (request, reply) => {
    await deleteConsultation(database, request.userId, request.params.id);
    return reply.code(204).send();
  });
};
