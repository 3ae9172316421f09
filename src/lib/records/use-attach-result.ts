import type { FieldsOf } from '@plinth/domain/records/fields';
import { useRef } from 'react';
import { useAccount } from '../account/context';
import { showErrorToast, showToast } from '../toast';
import { navigateToPatient } from './navigation';

/** Returns a function that saves a scale result once and then shows the patient. */
export function useAttachResult() {
  const { records } = useAccount();
  const isSubmitted = useRef(false);

  return function attachResult(patientId: string, result: FieldsOf<'scaleResult'>): void {
    if (isSubmitted.current) return;
    isSubmitted.current = true;
    records.createRecord({ kind: 'scaleResult', patientId }, result).then(
      () => {
        showToast('Result saved');
        navigateToPatient(patientId);
      },
      (error: unknown) => {
        isSubmitted.current = false;
        showErrorToast(error);
      },
    );
  };
}
