import { createBlankSession, type FieldsOf } from '@plinth/domain/records/fields';
import type { RecordOf } from '@plinth/domain/records/record';
import { noop } from 'es-toolkit/function';
import { omit, pick } from 'es-toolkit/object';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { RecordStore } from './engine/record-store';

export const AUTOSAVE_INTERVAL_MS = 300;

type SessionFields = FieldsOf<'session'>;
type SessionValues = Partial<SessionFields>;

interface EditorState {
  /** The fields edited on this screen. A sync never replaces them while the user types. */
  edits: SessionValues;
  hasUnsavedEdits: boolean;
  error: unknown;
}

interface SessionEditorOptions {
  records: Pick<RecordStore, 'createRecord' | 'updateRecord'>;
  patientId: string;
  sessionId: string;
  /** Undefined for a new session, which is created by its first save. */
  storedSession: RecordOf<'session'> | undefined;
}

const listFields = (values: SessionValues) => Object.keys(values) as (keyof SessionFields)[];

/** Holds what the user types into a session, and saves it every AUTOSAVE_INTERVAL_MS. */
export function createSessionEditor({
  records,
  patientId,
  sessionId,
  storedSession,
}: SessionEditorOptions) {
  const store = createStore<EditorState>(() => ({
    edits: {},
    hasUnsavedEdits: false,
    error: null,
  }));
  const runExclusively = pLimit(1);
  const blankFields = createBlankSession();
  let session = storedSession;
  /** For each edited field, the value that the next save replaces. */
  let baseValues: SessionValues = {};
  let autosaveTimer: ReturnType<typeof setTimeout> | undefined;

  function writeEdits(edits: SessionValues) {
    return session
      ? records.updateRecord({ ...session, fields: { ...session.fields, ...baseValues } }, edits)
      : records.createRecord(
          { kind: 'session', id: sessionId, patientId },
          { ...blankFields, ...edits },
        );
  }

  /** Resolves with the session once every edit so far is stored on the device. */
  function saveEdits(): Promise<RecordOf<'session'>> {
    clearTimeout(autosaveTimer);
    autosaveTimer = undefined;
    return runExclusively(async () => {
      const { edits } = store.getState();
      try {
        session = await writeEdits(edits);
      } catch (error) {
        store.setState({ error });
        throw error;
      }
      baseValues = { ...baseValues, ...pick(session.fields, listFields(edits)) };
      store.setState((state) => ({ hasUnsavedEdits: state.edits !== edits, error: null }));
      return session;
    });
  }

  /** `visibleFields` is what the screen showed before this edit. */
  function setValues(values: SessionValues, visibleFields: SessionFields): void {
    baseValues = { ...pick(visibleFields, listFields(values)), ...baseValues };
    store.setState(({ edits }) => ({ edits: { ...edits, ...values }, hasUnsavedEdits: true }));
    // A failure is reported through `error`.
    autosaveTimer ??= setTimeout(() => saveEdits().catch(noop), AUTOSAVE_INTERVAL_MS);
  }

  /** Shows the stored value of `field` again, for example after a conflict was resolved. */
  function resetField(field: string): void {
    const fields = [field as keyof SessionFields];
    baseValues = omit(baseValues, fields);
    store.setState(({ edits }) => ({ edits: omit(edits, fields) }));
  }

  /** Creates a new session without its edits, so that invalid notes cannot block its audio. */
  function ensureSession(): Promise<RecordOf<'session'>> {
    return runExclusively(async () => {
      session ??= await writeEdits({});
      return session;
    });
  }

  return { store, blankFields, setValues, saveEdits, ensureSession, resetField };
}
