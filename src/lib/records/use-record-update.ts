import type { FieldsOf, RecordKind } from '@plinth/domain/records/fields';
import type { RecordOf } from '@plinth/domain/records/record';
import { useState } from 'react';
import { useAccount } from '../account/context';

/**
 * Returns a form's save function. It compares with `record` as it was when the form opened, so it
 * does not overwrite what a sync delivered since.
 */
export function useRecordUpdate<Kind extends RecordKind>(record: RecordOf<Kind>) {
  const { records } = useAccount();
  const [snapshot] = useState(record);
  return async (values: Partial<FieldsOf<Kind>>): Promise<void> => {
    await records.updateRecord(snapshot, values);
  };
}
