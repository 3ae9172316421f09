import { pick } from 'es-toolkit/object';
import type { HistoryArea, Scenario } from '../content/scenario';
import type { IntentModel } from '../intents/classifier';
import type { ClinicalIntent, SimulatorIntent } from './intents';

/** A session ends once the user has sent this many messages. */
export const MAX_USER_MESSAGES = 40;

export const SERVER_SIMULATOR_PATH = 'simulator.v1.json';

/** The server file at `SERVER_SIMULATOR_PATH`. */
export interface SimulatorContent {
  scenarios: Scenario[];
  model: IntentModel<SimulatorIntent>;
}

/** One message from the user with the patient's reply. */
export interface Exchange {
  /** Chosen by the app, so that a retried request is stored once. */
  id: string;
  question: string;
  reply: string;
  answeredIntents: ClinicalIntent[];
}

export interface Finding {
  id: ClinicalIntent;
  /** What the patient said, or would have said. */
  answer: string;
  /** True only for the scenario's `presentRedFlags`: a positive answer can be benign. */
  isSerious: boolean;
}

export interface Assessment {
  /** From 0 to 100. */
  score: number;
  rubric: { label: string; points: number; maxPoints: number }[];
  askedAreas: HistoryArea[];
  /** The scenario's key areas that were not asked about. */
  missedAreas: Finding[];
  askedRedFlags: Finding[];
  missedRedFlags: Finding[];
  feedback: string;
  teachingPoint: string;
  pathologyIds: string[];
}

export type PublicScenario = ReturnType<typeof toPublicScenario>;

export interface ScenarioListItem extends PublicScenario {
  activeSessionId: string | null;
  lastFinishedSessionId: string | null;
  bestScore: number | null;
}

export interface SimulatorSession {
  id: string;
  scenario: PublicScenario;
  status: 'active' | 'finished';
  messages: { role: 'user' | 'patient'; text: string }[];
  remainingMessageCount: number;
  /** Null while the session is active. */
  assessment: Assessment | null;
  notice: string;
}

/** Copies only the fields that a user may see before finishing. */
export function toPublicScenario(scenario: Scenario) {
  return pick(scenario, ['id', 'title', 'area', 'difficulty', 'setting', 'openingLine']);
}

export function listAnsweredIntents(exchanges: Exchange[]): ClinicalIntent[] {
  return exchanges.flatMap(({ answeredIntents }) => answeredIntents);
}
