import { findFieldLabel, KIND_LABELS } from '@plinth/domain/records/labels';
import { isInSubtree } from '@plinth/domain/records/record';
import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button, Card, ConfirmSheet, Heading, Notice } from '@/components/ui';
import { useAccount } from '@/lib/account/context';
import type { QueueEntry } from '@/lib/records/engine/write-queue';
import { useChart } from '@/lib/records/queries';
import { showErrorToast } from '@/lib/toast';
import { LabelledValue } from '../LabelledValue';

function RefusedWriteCard({ entry }: { entry: QueueEntry }) {
  const { records } = useAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const { operation, refusal } = entry;
  const patient = useChart(operation.patientId).data?.patient;
  const fields = operation.type === 'delete' ? {} : operation.fields;

  return (
    <Card testID="refused-write" className="gap-3">
      <Heading level={3}>{KIND_LABELS[operation.kind]} not sent</Heading>
      <Notice tone="danger" message={refusal} />
      {patient && <LabelledValue label="Patient" value={patient.fields.name} />}
      {Object.entries(fields).map(([field, value]) => {
        const label = findFieldLabel(field);
        return label && value !== null ? (
          <LabelledValue key={field} label={label} value={value} />
        ) : null;
      })}
      <View className="flex-row gap-2">
        <Button
          variant="secondary"
          label="Try again"
          className="flex-1"
          onPress={() => records.retryRefusedWrite(entry).catch(showErrorToast)}
        />
        <Button
          variant="danger"
          label="Discard"
          className="flex-1"
          onPress={() => setIsConfirming(true)}
        />
      </View>
      <ConfirmSheet
        title="Discard this change?"
        message="It exists only on this phone, so it cannot be brought back."
        confirmLabel="Discard change"
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        onConfirm={() => records.discardRefusedWrite(entry).catch(showErrorToast)}
      />
    </Card>
  );
}

/** The writes that the server refused: all of them, or those under the record `rootId`. */
export function RefusedWrites({ rootId }: { rootId?: string }) {
  const entries = useStore(useAccount().records.status, (status) => status.entries);
  return entries
    .filter(({ operation, refusal }) => refusal && (!rootId || isInSubtree(operation, rootId)))
    .map((entry) => <RefusedWriteCard key={entry.name} entry={entry} />);
}
