import { z } from 'zod';
import type { ClinicalCase } from '../content/clinical-case';
import type { StreakState } from './streak';

/** The maximum age of a Pro user's queued answer. */
export const MAX_QUEUED_ANSWER_AGE_DAYS = 30;

export interface CaseVersion extends ClinicalCase {
  /** A hash of the case's content, so an edited case has a new `versionId`. */
  versionId: string;
}

export interface AnsweredCase extends CaseVersion {
  date: string;
  chosenIndex: number;
  correct: boolean;
}

export type UnansweredCase = ReturnType<typeof withholdAnswer>;
export type DailyCase = UnansweredCase | AnsweredCase;
export type DailyCaseResponse = DailyCase & StreakState;

export const caseAnswerSchema = z.object({
  /** The device's local date. */
  date: z.iso.date(),
  chosenIndex: z.int().min(0),
  /** The case that the device showed. Defaults to the case that the server has for `date`. */
  versionId: z.string().max(64).optional(),
  /** Minutes east of UTC. Lets `GET /profile`, which has no date, detect a lapsed streak. */
  utcOffsetMinutes: z.int().min(-720).max(840).default(0),
});
export type CaseAnswer = z.infer<typeof caseAnswerSchema>;

/** Copies only the fields that a user may see before answering. */
export function withholdAnswer(version: CaseVersion, date: string) {
  const { id, versionId, title, area, patient, history, question, options } = version;
  return {
    id,
    versionId,
    title,
    area,
    patient,
    history,
    question,
    options,
    date,
    chosenIndex: null,
  };
}

export function gradeAnswer(version: CaseVersion, date: string, chosenIndex: number): AnsweredCase {
  return { ...version, date, chosenIndex, correct: chosenIndex === version.correctIndex };
}

export function isAnswered(dailyCase: DailyCase): dailyCase is AnsweredCase {
  return dailyCase.chosenIndex !== null;
}

/** Pairs each incorrect option with the reason that it is incorrect. */
export function listRebuttals({ options, correctIndex, rebuttals }: ClinicalCase) {
  return options
    .filter((_option, index) => index !== correctIndex)
    .map((option, index) => ({ option, rebuttal: rebuttals[index] }));
}
