import { formatFieldValue } from '@plinth/domain/records/labels';
import type { FieldValue } from '@plinth/domain/records/record';
import { View } from 'react-native';
import { Text } from '@/components/ui';

export function LabelledValue({ label, value }: { label: string; value: FieldValue }) {
  return (
    <View className="gap-0.5">
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text selectable>{formatFieldValue(value)}</Text>
    </View>
  );
}
