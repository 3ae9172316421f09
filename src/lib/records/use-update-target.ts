import type { FieldsOf, RecordKind } from '@plinth/domain/records/fields';
import type { RecordOf } from '@plinth/domain/records/record';
import { useAccount } from '../account/context';
import type { FormTarget } from './use-record-form';

/** The target of the form `formName`, which edits `record`. */
export function useUpdateTarget<Kind extends RecordKind>(
  record: RecordOf<Kind>,
  formName: string,
): FormTarget<Partial<FieldsOf<Kind>>, RecordOf<Kind>> {
  const { records } = useAccount();
  return {
    draftKey: { owner: record, formName },
    record,
    saveValues: (values, snapshot) => records.updateRecord(snapshot, values),
  };
}
