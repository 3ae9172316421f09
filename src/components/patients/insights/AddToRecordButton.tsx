import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { Badge, Button, ErrorNotice } from '@/components/ui';

interface AddToRecordButtonProps {
  label: string;
  addedLabel: string;
  /** Read by screen readers after `label`. */
  itemName: string;
  isAdded: boolean;
  addItem(): Promise<unknown>;
}

export function AddToRecordButton({
  label,
  addedLabel,
  itemName,
  isAdded,
  addItem,
}: AddToRecordButtonProps) {
  const addition = useMutation({ mutationFn: addItem });
  // `isSuccess` covers the moment before the chart reloads, when a second tap would add a duplicate.
  if (isAdded || addition.isSuccess) {
    return (
      <View className="min-h-12 flex-row items-center">
        <Badge tone="success" icon={Check} label={addedLabel} />
      </View>
    );
  }
  return (
    <>
      <Button
        variant="secondary"
        icon={Plus}
        label={label}
        aria-label={`${label}: ${itemName}`}
        isLoading={addition.isPending}
        onPress={addition.mutate}
      />
      <ErrorNotice error={addition.error} />
    </>
  );
}
