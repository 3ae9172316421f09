import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

const ICONS = {
  radio: { selected: CircleCheck, unselected: Circle },
  checkbox: { selected: SquareCheck, unselected: Square },
};

interface ChoiceRowProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  detail?: string;
  trailing?: ReactNode;
  role?: keyof typeof ICONS;
}

export function ChoiceRow({
  label,
  isSelected,
  onPress,
  detail,
  trailing,
  role = 'radio',
}: ChoiceRowProps) {
  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={`min-h-12 flex-row items-center gap-3 rounded-md border p-3 active:opacity-70 ${isSelected ? 'border-accent bg-accent-soft' : 'border-line bg-surface'}`}
    >
      <Icon
        icon={isSelected ? ICONS[role].selected : ICONS[role].unselected}
        color={isSelected ? 'accent' : 'lineStrong'}
        size={22}
      />
      <View className="flex-1">
        <Text variant={detail ? 'strong' : 'body'}>{label}</Text>
        {detail ? (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {trailing}
    </Pressable>
  );
}
