import { AI_NOTICE } from '@plinth/domain/ai/notice';
import type { Scenario } from '@plinth/domain/content/scenario';
import {
  MAX_USER_MESSAGES,
  toPublicScenario,
  type SimulatorSession,
} from '@plinth/domain/simulator/session';
import type { StoredSession } from './queries';

export function toSessionResource(
  { id, exchanges, assessment }: StoredSession,
  scenario: Scenario,
): SimulatorSession {
  const messages: SimulatorSession['messages'] = [{ role: 'patient', text: scenario.openingLine }];
  for (const { question, reply } of exchanges) {
    messages.push({ role: 'user', text: question }, { role: 'patient', text: reply });
  }
  return {
    id,
    scenario: toPublicScenario(scenario),
    status: assessment ? 'finished' : 'active',
    messages,
    remainingMessageCount: MAX_USER_MESSAGES - exchanges.length,
    assessment,
    notice: AI_NOTICE,
  };
}
