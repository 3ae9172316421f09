import { z } from 'zod';
import type { PatientChart } from '../records/chart';
import { historySchema, MAX_NOTES_LENGTH } from '../records/fields';
import type { Consultation } from './consultation';
import { maskName } from './mask-name';

const MAX_SCALE_RESULT_COUNT = 100;

const textSchema = z.string().max(MAX_NOTES_LENGTH);
const listSchema = z.array(z.string().max(1000)).max(80);
const painSchema = historySchema.shape.pain;

/** Strict, so a request that carries a name, an id or any other field is refused. */
export const insightsRequestSchema = z.strictObject({
  ageYears: z.int().min(0).max(150).nullable(),
  complaint: textSchema,
  history: z.strictObject({
    chief: textSchema,
    onset: textSchema,
    pain: painSchema,
    aggravating: textSchema,
    relieving: textSchema,
    redFlags: listSchema,
  }),
  hypotheses: listSchema,
  sessionCount: z.int().min(0),
  latestPain: painSchema,
  latestNotes: textSchema,
  /** Newest first. */
  scaleResults: z
    .array(z.strictObject({ name: z.string().max(220), total: z.string().max(20) }))
    .max(MAX_SCALE_RESULT_COUNT),
});
export type InsightsRequest = z.infer<typeof insightsRequestSchema>;

export interface SuggestedExercise {
  exerciseId: string;
  name: string;
  hypothesisName: string;
}

export interface Insights extends Consultation {
  summary: string;
  /** Empty while `redFlags` is not. */
  exercises: SuggestedExercise[];
}

/** Never splits a surrogate pair, because the server refuses an unpaired surrogate. */
function truncateText(text: string): string {
  return text.slice(0, MAX_NOTES_LENGTH).replace(/[\ud800-\udbff]$/, '');
}

/** Selects the clinical fields of `chart`, with the patient's name masked in all free text. */
export function buildInsightsRequest({
  patient,
  sessions,
  scaleResults,
}: PatientChart): InsightsRequest {
  const { fields } = patient;
  const maskText = (text: string) => truncateText(maskName(text, fields.name));
  // The summary stands in for the transcript, in which a screening question reads as a finding.
  const sessionTexts = sessions.map((session) =>
    `${session.fields.notes}\n${session.fields.summary ?? ''}`.trim(),
  );

  return {
    ageYears:
      fields.birthYear === null ? null : Math.max(0, new Date().getFullYear() - fields.birthYear),
    complaint: maskText(fields.complaint),
    history: {
      chief: maskText(fields.chief),
      onset: maskText(fields.onset),
      pain: fields.pain,
      aggravating: maskText(fields.aggravating),
      relieving: maskText(fields.relieving),
      redFlags: fields.redFlags.map(maskText),
    },
    hypotheses: fields.hypotheses.map(maskText),
    sessionCount: sessions.length,
    latestPain: sessions.find((session) => session.fields.pain !== null)?.fields.pain ?? null,
    latestNotes: maskText(sessionTexts.find((text) => text !== '') ?? ''),
    scaleResults: scaleResults
      .slice(0, MAX_SCALE_RESULT_COUNT)
      .map(({ fields: { scaleName, side, totalLabel } }) => ({
        name: side ? `${scaleName} (${side})` : scaleName,
        total: totalLabel,
      })),
  };
}
