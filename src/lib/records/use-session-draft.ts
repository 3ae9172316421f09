import type { PatientChart } from '@plinth/domain/records/chart';
import type { FieldsOf } from '@plinth/domain/records/fields';
import { noop } from 'es-toolkit/function';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../account/context';
import { useBeforeSignOut } from '../account/use-before-sign-out';
import { useOnBackground } from '../hooks/use-on-background';
import { waitForAll } from '../wait-for-all';
import { usePartRecorder } from './audio/use-part-recorder';
import { createSessionEditor } from './session-editor';

/** The editor and the recorder of one session. The calling component is keyed by `sessionId`. */
export function useSessionDraft(chart: PatientChart, sessionId: string) {
  const { records } = useAccount();
  const storedSession = chart.sessions.find(({ id }) => id === sessionId);
  const [editor] = useState(() =>
    createSessionEditor({ records, patientId: chart.patient.id, sessionId, storedSession }),
  );
  const recorder = usePartRecorder(editor.ensureSession);

  const { edits, hasUnsavedEdits, error } = useStore(editor.store);
  const hasUnsavedAudio = useStore(
    recorder.store,
    ({ isRecording, unsavedParts }) => isRecording || unsavedParts.length > 0,
  );
  const fields = { ...(storedSession?.fields ?? editor.blankFields), ...edits };

  /** Pauses the recording, and resolves once the audio and the edits are stored. */
  async function saveWork(): Promise<void> {
    const hasEdits = editor.store.getState().hasUnsavedEdits;
    await waitForAll(hasEdits ? [recorder.pause(), editor.saveEdits()] : [recorder.pause()]);
  }

  useOnBackground(() => saveWork().catch(noop));
  // Unmounting releases the native recorder, and with it the part in progress.
  useBeforeSignOut(saveWork);

  return {
    /** Undefined until the first edit or audio part of a new session is stored. */
    storedSession,
    fields,
    recorder,
    isEmpty: !storedSession && !hasUnsavedAudio && Object.keys(edits).length === 0,
    hasUnsavedEdits,
    hasUnsavedWork: hasUnsavedEdits || hasUnsavedAudio,
    error,
    saveWork,
    resetField: editor.resetField,
    setValues: (values: Partial<FieldsOf<'session'>>) => editor.setValues(values, fields),
  };
}

export type SessionDraft = ReturnType<typeof useSessionDraft>;
