import {
  HISTORY_AREA_LABELS,
  HISTORY_AREAS,
  SCREENING_IDS,
  SCREENING_LABELS,
  type HistoryArea,
} from '../content/scenario';

/** The intents that the rubric scores. */
export const CLINICAL_INTENTS = [...HISTORY_AREAS, ...SCREENING_IDS];
export type ClinicalIntent = (typeof CLINICAL_INTENTS)[number];
export const CLINICAL_INTENT_LABELS = { ...HISTORY_AREA_LABELS, ...SCREENING_LABELS };

const CONVERSATION_INTENTS = [
  'greeting',
  'consent',
  'presenting-complaint',
  'open-prompt',
  'acknowledgement',
  'examination',
  'name',
] as const;
export type ConversationIntent = (typeof CONVERSATION_INTENTS)[number];

/** An intent that the patient has a reply to. */
export type AnswerableIntent = ClinicalIntent | ConversationIntent;

/** The classifier's labels. `modifying-factors` stands for `aggravating` and `relieving` together. */
export const SIMULATOR_INTENTS = [
  ...CLINICAL_INTENTS,
  ...CONVERSATION_INTENTS,
  'modifying-factors',
  'unknown',
] as const;
export type SimulatorIntent = (typeof SIMULATOR_INTENTS)[number];

export function isClinicalIntent(intent: SimulatorIntent): intent is ClinicalIntent {
  return intent in CLINICAL_INTENT_LABELS;
}

export function isHistoryArea(intent: SimulatorIntent): intent is HistoryArea {
  return intent in HISTORY_AREA_LABELS;
}
