import type { AnsweredCase, DailyCaseResponse } from '@plinth/domain/daily-case/daily-case';
import pLimit from 'p-limit';
import { openPersistedStore } from './persisted-store';

interface DailyCaseState {
  /** Supplies the cached case, the confirmed streak and the anchor of the offline rotation. */
  lastResponse: DailyCaseResponse | null;
  /** Answers given offline, in the order in which they were given. */
  queuedAnswers: AnsweredCase[];
  /** The dates of queued answers that the server refused, until the user dismisses the notice. */
  refusedDates: string[];
}

export async function openDailyCaseStore(prefix: string) {
  const store = await openPersistedStore<DailyCaseState>(
    { name: `${prefix}/daily-case`, version: 1 },
    { lastResponse: null, queuedAnswers: [], refusedDates: [] },
  );
  // Requests run one at a time, because the server does not count an answer that is out of order.
  return { ...store, runExclusively: pLimit(1) };
}
