import type { FieldsOf } from '@plinth/domain/records/fields';
import { useEffect, useRef, useState } from 'react';
import { useAccount } from '../account/context';
import { showErrorToast, showToast } from '../toast';
import { navigateToPatient } from './navigation';

/** `attachResult` saves a scale result once and then shows the patient. */
export function useAttachResult() {
  const { records } = useAccount();
  const isSubmitted = useRef(false);
  const [savedPatientId, setSavedPatientId] = useState<string | null>(null);

  // In an effect, so that a LeaveGuard that reads `isSaved` is inactive when the screen closes.
  useEffect(() => {
    if (savedPatientId) navigateToPatient(savedPatientId);
  }, [savedPatientId]);

  function attachResult(patientId: string, result: FieldsOf<'scaleResult'>): void {
    if (isSubmitted.current) return;
    isSubmitted.current = true;
    records.createRecord({ kind: 'scaleResult', patientId }, result).then(
      () => {
        showToast('Result saved');
        setSavedPatientId(patientId);
      },
      (error: unknown) => {
        isSubmitted.current = false;
        showErrorToast(error);
      },
    );
  }

  return { attachResult, isSaved: savedPatientId !== null };
}
