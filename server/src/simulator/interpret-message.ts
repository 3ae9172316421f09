import { detectIntents } from '@plinth/domain/simulator/detect-intents';
import {
  CLINICAL_INTENT_LABELS,
  CLINICAL_INTENTS,
  type AnswerableIntent,
} from '@plinth/domain/simulator/intents';
import { uniq } from 'es-toolkit/array';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { generateReply } from '../ai/language-model';
import { loadSimulator } from './load-simulator';

const replySchema = z.object({ ids: z.array(z.enum(CLINICAL_INTENTS)).max(2) });

const SYSTEM_PROMPT = `A physiotherapy student is taking a patient's history. Reply with JSON whose \
"ids" lists the areas that the student's message asks about, or is empty if it asks about none. \
The areas, by id: ${JSON.stringify(CLINICAL_INTENT_LABELS)}`;

/**
 * Returns what `text` asks. A language model labels only a message that the classifier did not
 * understand. It never receives the scenario, so it cannot reveal or invent a finding.
 */
export async function interpretMessage(
  server: Pick<FastifyInstance, 'services' | 'log'>,
  text: string,
): Promise<AnswerableIntent[]> {
  const { classifyText } = await loadSimulator(server.services.contentDirectory);
  const intents = detectIntents(classifyText, text);
  if (intents.length > 0) return intents;

  const reply = await generateReply(server, replySchema, [
    { role: 'system', content: SYSTEM_PROMPT },
    { role: 'user', content: text },
  ]);
  return uniq(reply?.ids ?? []);
}
