import { expect, test } from 'vitest';
import type { PatientChart } from '../../records/chart';
import { BLANK_PATIENT, createBlankSession, MAX_NOTES_LENGTH } from '../../records/fields';
import { buildInsightsRequest } from '../insights';

test('truncating latestNotes does not split a surrogate pair', () => {
  const notes = 'x'.repeat(MAX_NOTES_LENGTH - 2);
  const chart = {
    patient: { fields: { ...BLANK_PATIENT, name: 'Test Patient' } },
    sessions: [{ fields: { ...createBlankSession(), notes, summary: '👍' } }],
    scaleResults: [],
  } as PatientChart;

  expect(buildInsightsRequest(chart).latestNotes).toBe(`${notes}\n`);
});
