import { chatTextSchema } from '@plinth/domain/ai/chat';
import type { Scenario } from '@plinth/domain/content/scenario';
import { assessInterview } from '@plinth/domain/simulator/assessment';
import { createPatientReply } from '@plinth/domain/simulator/patient-reply';
import {
  MAX_USER_MESSAGES,
  toPublicScenario,
  type ScenarioListItem,
} from '@plinth/domain/simulator/session';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { createAiRateLimitHook } from '../ai/rate-limit';
import { runInTransaction } from '../database/pool';
import { HttpError } from '../http/errors';
import { interpretMessage } from './interpret-message';
import { loadSimulator } from './load-simulator';
import {
  getSession,
  listScenarioProgress,
  saveSession,
  startSession,
  type StoredSession,
} from './queries';
import { toSessionResource } from './session-resource';

const params = z.object({ id: z.uuid() });
const startSchema = { body: z.object({ scenarioId: z.string().max(200) }) };
const messageSchema = { params, body: z.object({ id: z.uuid(), text: chatTextSchema }) };

const NO_PROGRESS = { activeSessionId: null, lastFinishedSessionId: null, bestScore: null };

export const simulatorRoutes: FastifyPluginAsyncZod = async (server) => {
  const { database, services } = server;
  const preHandler = createAiRateLimitHook(database);

  async function getScenario(scenarioId: string): Promise<Scenario> {
    const { scenarios } = await loadSimulator(services.contentDirectory);
    const scenario = scenarios.find(({ id }) => id === scenarioId);
    if (!scenario) throw new HttpError(404, 'not_found', 'This scenario is no longer in Plinth.');
    return scenario;
  }

  /** The row lock serialises concurrent requests for one session, across instances too. */
  function updateSession(
    userId: string,
    sessionId: string,
    computeUpdate: (session: StoredSession, scenario: Scenario) => Partial<StoredSession>,
  ) {
    return runInTransaction(database, async (transaction) => {
      const session = await getSession(transaction, userId, sessionId, 'FOR UPDATE');
      const scenario = await getScenario(session.scenarioId);
      const updatedSession = { ...session, ...computeUpdate(session, scenario) };
      await saveSession(transaction, updatedSession);
      return toSessionResource(updatedSession, scenario);
    });
  }

  server.get('/ai/scenarios', async ({ userId }) => {
    const { scenarios } = await loadSimulator(services.contentDirectory);
    const progress = await listScenarioProgress(database, userId);
    const items: ScenarioListItem[] = scenarios.map((scenario) => ({
      ...toPublicScenario(scenario),
      ...(progress.find(({ id }) => id === scenario.id) ?? NO_PROGRESS),
    }));
    return { scenarios: items };
  });

  server.post('/ai/simulator', { schema: startSchema, preHandler }, async ({ userId, body }) => {
    const scenario = await getScenario(body.scenarioId);
    return toSessionResource(await startSession(database, userId, scenario.id), scenario);
  });

  server.get('/ai/simulator/:id', { schema: { params } }, async (request) => {
    const session = await getSession(database, request.userId, request.params.id);
    return toSessionResource(session, await getScenario(session.scenarioId));
  });

  server.post(
    '/ai/simulator/:id/messages',
    { schema: messageSchema, preHandler },
    async (request) => {
      const { id, text } = request.body;
      const intents = await interpretMessage(server, text);
      return updateSession(request.userId, request.params.id, (session, scenario) => {
        const isRetry = session.exchanges.some((exchange) => exchange.id === id);
        if (isRetry) return {};
        if (session.assessment) {
          throw new HttpError(409, 'session_finished', 'This interview has already finished.');
        }
        const reply = createPatientReply(scenario, session.exchanges, intents);
        const exchanges = [...session.exchanges, { id, question: text, ...reply }];
        const isAtLimit = exchanges.length >= MAX_USER_MESSAGES;
        return { exchanges, assessment: isAtLimit ? assessInterview(scenario, exchanges) : null };
      });
    },
  );

  server.post('/ai/simulator/:id/finish', { schema: { params } }, (request) =>
    updateSession(request.userId, request.params.id, ({ assessment, exchanges }, scenario) => ({
      assessment: assessment ?? assessInterview(scenario, exchanges),
    })),
  );
};
