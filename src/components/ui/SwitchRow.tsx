import { Switch, View } from 'react-native';
import { usePalette } from '@/lib/theme/ThemeScope';
import { Text } from './Text';

interface SwitchRowProps {
  label: string;
  detail: string;
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ label, detail, value, onChange }: SwitchRowProps) {
  const palette = usePalette();
  return (
    <View className="min-h-11 flex-row items-center gap-3">
      <View className="flex-1 gap-0.5">
        <Text variant="strong">{label}</Text>
        <Text variant="small" color="muted">
          {detail}
        </Text>
      </View>
      <Switch
        // Unlike View, Switch does not translate `aria-label` to the native prop.
        accessibilityLabel={label}
        hitSlop={12}
        value={value}
        onValueChange={onChange}
        trackColor={{ true: palette.accent, false: palette.lineStrong }}
      />
    </View>
  );
}
