import { Pressable, View } from 'react-native';
import { Text } from './Text';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View
      role="tablist"
      aria-label={label}
      className="flex-row rounded-md border border-line bg-surface-muted p-0.5"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className={`min-h-11 flex-1 items-center justify-center rounded-[10px] px-1 active:opacity-70 ${isSelected ? 'bg-accent' : ''}`}
          >
            <Text variant="label" color={isSelected ? 'onAccent' : 'muted'} className="text-center">
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
