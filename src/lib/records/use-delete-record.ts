import { KIND_LABELS } from '@plinth/domain/records/labels';
import type { RecordKey } from '@plinth/domain/records/record';
import { useMutation } from '@tanstack/react-query';
import { useAccount } from '../account/context';
import { showErrorToast, showToast } from '../toast';

/** Deletes a record and offers Undo in a toast. */
export function useDeleteRecord(onDeleted?: () => void) {
  const { records } = useAccount();
  return useMutation({
    mutationFn: (record: RecordKey) => records.deleteRecord(record),
    onError: showErrorToast,
    onSuccess(undoDelete, record) {
      showToast(`${KIND_LABELS[record.kind]} deleted`, {
        label: 'Undo',
        onPress: () => undoDelete().catch(showErrorToast),
      });
      onDeleted?.();
    },
  });
}
