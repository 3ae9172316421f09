import { findFieldLabel } from '@plinth/domain/records/labels';
import { joinConflictValues } from '@plinth/domain/records/merge';
import type { Conflict, FieldValue, StoredRecord } from '@plinth/domain/records/record';
import { useMutation } from '@tanstack/react-query';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { Badge, Button, Card, ErrorNotice, Notice } from '@/components/ui';
import { useAccount } from '@/lib/account/context';
import { LabelledValue } from '../LabelledValue';

interface ConflictCardsProps {
  record: StoredRecord;
  onResolved?(field: string): void;
}

function ConflictCard({
  record,
  conflict,
  onResolved,
}: ConflictCardsProps & { conflict: Conflict }) {
  const { records } = useAccount();
  const {
    mutate: keepValue,
    isPending,
    error,
  } = useMutation({
    mutationFn: (value: FieldValue) => records.resolveConflict(record, conflict, value),
    onSuccess: () => onResolved?.(conflict.field),
  });
  const joinedValue = joinConflictValues(record, conflict);
  const versions = [
    {
      label: 'Current version',
      action: 'Keep current',
      value: record.fields[conflict.field] ?? null,
    },
    { label: 'Other version', action: 'Keep other', value: conflict.value },
  ];

  return (
    <Card testID="conflict" className="gap-3">
      <Notice
        tone="warning"
        message={`${findFieldLabel(conflict.field) ?? 'A field'}: changed on two devices. Both versions stay until you choose.`}
      />
      {versions.map(({ label, action, value }) => (
        <View key={label} className="gap-2 rounded-md bg-surface-muted p-3">
          <LabelledValue label={label} value={value} />
          <Button
            variant="secondary"
            label={action}
            disabled={isPending}
            onPress={() => keepValue(value)}
          />
        </View>
      ))}
      {joinedValue !== null && (
        <Button label="Keep both" disabled={isPending} onPress={() => keepValue(joinedValue)} />
      )}
      <ErrorNotice error={error} />
    </Card>
  );
}

/** Shows both values of each field that two devices edited concurrently. */
export function ConflictCards(props: ConflictCardsProps) {
  return props.record.conflicts.map((conflict) => (
    <ConflictCard key={conflict.id} conflict={conflict} {...props} />
  ));
}

export function ConflictBadge({ record }: { record: StoredRecord }) {
  if (record.conflicts.length === 0) return null;
  return <Badge tone="warning" icon={TriangleAlert} label="Two versions" />;
}
