import { View } from 'react-native';
import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps extends Omit<SheetProps, 'children'> {
  message: string;
  confirmLabel: string;
  onConfirm(): void;
}

/** Asks before a destructive action. */
export function ConfirmSheet({ message, confirmLabel, onConfirm, ...props }: ConfirmSheetProps) {
  return (
    <Sheet {...props}>
      <Text>{message}</Text>
      <View className="gap-2">
        <Button variant="danger" label={confirmLabel} onPress={onConfirm} />
        <Button variant="secondary" label="Cancel" onPress={props.onClose} />
      </View>
    </Sheet>
  );
}
