import { getLocalDate } from '@plinth/domain/calendar/dates';
import {
  getActivityKey,
  type StudyActivity,
  type StudyStep,
} from '@plinth/domain/study/study-path';
import { union } from 'es-toolkit/array';
import { openPersistedStore } from './persisted-store';

interface StudyPathState {
  date: string | null;
  /** Null until Home builds the path for `date`. */
  steps: StudyStep[] | null;
  /** The keys of all activities completed on `date`, whether or not they are in `steps`. */
  completedKeys: string[];
}

const INITIAL_STATE: StudyPathState = { date: null, steps: null, completedKeys: [] };

export function getPathForDate(state: StudyPathState, date: string): StudyPathState {
  return state.date === date ? state : { ...INITIAL_STATE, date };
}

export async function openStudyPathStore(prefix: string) {
  const store = await openPersistedStore(
    { name: `${prefix}/study-path`, version: 1 },
    INITIAL_STATE,
  );

  function saveSteps(date: string, steps: StudyStep[]): void {
    store.setState((state) => ({ ...getPathForDate(state, date), steps }));
  }

  function completeActivity(activity: StudyActivity): void {
    const path = getPathForDate(store.getState(), getLocalDate());
    store.setState({
      ...path,
      completedKeys: union(path.completedKeys, [getActivityKey(activity)]),
    });
  }

  return { ...store, saveSteps, completeActivity };
}
