import Check from 'lucide-react-native/icons/check';
import type { PropsWithChildren } from 'react';
import { Pressable, ScrollView } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  role?: 'checkbox' | 'radio';
}

export function Chip({ label, isSelected, onPress, role = 'checkbox' }: ChipProps) {
  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={`min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 py-1 active:opacity-70 ${isSelected ? 'border-accent bg-accent' : 'border-line bg-surface'}`}
    >
      {isSelected && role === 'checkbox' && <Icon icon={Check} color="onAccent" size={16} />}
      <Text variant="label" color={isSelected ? 'onAccent' : 'ink'} className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}

/** One horizontally scrolling line of chips. It has its own gutters. */
export function ChipRow({ children }: PropsWithChildren) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0 }}
      contentContainerClassName="gap-2 px-gutter"
    >
      {children}
    </ScrollView>
  );
}
