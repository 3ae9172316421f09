import { View } from 'react-native';
import type { Tone } from '@/constants/theme';
import { usePalette } from '@/lib/theme/ThemeScope';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}

export function Badge({ label, tone = 'accent', icon }: BadgeProps) {
  const backgroundColor = usePalette()[`${tone}Soft`];
  return (
    <View
      className="flex-row items-center gap-1 rounded-full px-2.5 py-1"
      style={{ backgroundColor }}
    >
      {icon && <Icon icon={icon} color={tone} size={14} />}
      <Text variant="caption" color={tone}>
        {label}
      </Text>
    </View>
  );
}
