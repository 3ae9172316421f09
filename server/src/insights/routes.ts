import type { RedFlag } from '@plinth/domain/ai/consultation';
import {
  insightsRequestSchema,
  type Insights,
  type InsightsRequest,
} from '@plinth/domain/ai/insights';
import { compact } from 'es-toolkit/array';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { createAiRateLimitHook } from '../ai/rate-limit';
import { addReasoning } from '../consultation/add-reasoning';
import { consultLibrary } from '../consultation/consult';
import { loadKnowledge } from '../consultation/knowledge';
import { suggestExercises } from './suggest-exercises';
import { summarizeRecord } from './summary';

/** Bounds the time that one request spends in text analysis. */
const MAX_BODY_BYTES = 128_000;

function joinFindings({ ageYears, complaint, history, latestNotes }: InsightsRequest): string {
  return compact([
    ageYears !== null && `Aged ${ageYears}`,
    complaint,
    history.chief,
    history.onset,
    history.aggravating && `Worse with ${history.aggravating}`,
    history.relieving && `Eased by ${history.relieving}`,
    ...history.redFlags,
    latestNotes,
  ]).join('\n');
}

/** A flag that the user recorded always stands, whether or not a rule recognises it. */
function listRecordedFlags({ history }: InsightsRequest): RedFlag[] {
  if (history.redFlags.length === 0) return [];
  return [
    {
      id: 'recorded-red-flags',
      name: 'Red flags in the history',
      urgency: 'urgent',
      advice:
        'Have these assessed before treating. Untick them in the history once they are cleared.',
      evidence: history.redFlags,
    },
  ];
}

export const insightsRoutes: FastifyPluginAsyncZod = async (server) => {
  const options = {
    schema: { body: insightsRequestSchema },
    bodyLimit: MAX_BODY_BYTES,
    preHandler: createAiRateLimitHook(server.database),
  };

  server.post('/ai/insights', options, async ({ body: record }): Promise<Insights> => {
    const knowledge = await loadKnowledge(server.services.contentDirectory);
    const { library } = knowledge;
    const findings = joinFindings(record);
    const consultation = consultLibrary(knowledge, await knowledge.analyzeTextAsync(findings));
    const redFlags = [...consultation.redFlags, ...listRecordedFlags(record)];

    return {
      ...(await addReasoning(server, library, findings, { ...consultation, redFlags })),
      summary: summarizeRecord(record),
      exercises:
        redFlags.length > 0 ? [] : suggestExercises(library, record, consultation.hypotheses),
    };
  });
};
