import { mapValues } from 'es-toolkit/object';
import { memo } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { PALETTES, TYPE_SCALE, type ColorName } from '@/constants/theme';
import { useThemeName } from '@/lib/theme/ThemeScope';

const VARIANT_STYLES = StyleSheet.create(TYPE_SCALE);
const COLOR_STYLES = mapValues(PALETTES, (palette) =>
  StyleSheet.create(mapValues(palette, (color) => ({ color }))),
);

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPE_SCALE;
  color?: ColorName;
}

export const Text = memo(function Text({
  variant = 'body',
  color = 'ink',
  style,
  ...props
}: TextProps) {
  const colorStyle = COLOR_STYLES[useThemeName()][color];
  return <NativeText style={[VARIANT_STYLES[variant], colorStyle, style]} {...props} />;
});

export function Heading({ level = 2, ...props }: TextProps & { level?: 1 | 2 | 3 }) {
  return <Text variant="heading" role="heading" aria-level={level} {...props} />;
}
