import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';
import type { ColorName, Tone } from '@/constants/theme';
import { usePalette } from '@/lib/theme/ThemeScope';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  color?: ColorName;
  size?: number;
  isFilled?: boolean;
}

/** Memoized, because an SVG costs more to render than the control around it. */
export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'ink',
  size = 20,
  isFilled,
}: IconProps) {
  const colorValue = usePalette()[color];
  return (
    <View aria-hidden>
      <Glyph color={colorValue} size={size} fill={isFilled ? colorValue : 'none'} />
    </View>
  );
});

interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'accent', size = 44 }: IconTileProps) {
  const backgroundColor = usePalette()[`${tone}Soft`];
  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size * 0.3, backgroundColor }}
    >
      <Icon icon={icon} color={tone} size={size / 2} />
    </View>
  );
}
