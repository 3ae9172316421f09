import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { TYPE_SCALE, type ColorName } from '@/constants/theme';
import { usePalette } from '@/lib/theme/ThemeScope';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPE_SCALE;
  color?: ColorName;
}

export function Text({ variant = 'body', color = 'ink', style, ...props }: TextProps) {
  const palette = usePalette();
  return <NativeText style={[TYPE_SCALE[variant], { color: palette[color] }, style]} {...props} />;
}

export function Heading({ level = 2, ...props }: TextProps & { level?: 1 | 2 | 3 }) {
  return <Text variant="heading" role="heading" aria-level={level} {...props} />;
}
