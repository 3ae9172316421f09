import type { RecordKey } from '@plinth/domain/records/record';
import Trash from 'lucide-react-native/icons/trash';
import { IconButton } from '@/components/ui';
import { useDeleteRecord } from '@/lib/records/use-delete-record';

export function DeleteRecordButton({ record, name }: { record: RecordKey; name: string }) {
  const deletion = useDeleteRecord();
  return (
    <IconButton
      icon={Trash}
      label={`Delete ${name}`}
      color="muted"
      disabled={deletion.isPending}
      onPress={() => deletion.mutate(record)}
    />
  );
}
