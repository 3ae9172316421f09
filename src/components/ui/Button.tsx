import { ActivityIndicator, Pressable, type PressableProps } from 'react-native';
import { usePalette } from '@/lib/theme/ThemeScope';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { className: 'bg-accent', color: 'onAccent' },
  secondary: { className: 'border border-line bg-surface', color: 'accent' },
  plain: { className: '', color: 'accent' },
  danger: { className: 'bg-danger-soft', color: 'danger' },
} as const;

interface ButtonProps extends Omit<PressableProps, 'children' | 'onPress'> {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconComponent;
  isLoading?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  disabled,
  className = '',
  ...props
}: ButtonProps) {
  const palette = usePalette();
  const { color, className: variantClassName } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      className={`min-h-12 flex-row items-center justify-center gap-2 rounded-md px-4 py-2 active:opacity-70 ${variantClassName} ${disabled ? 'opacity-40' : ''} ${className}`}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden color={palette[color]} />}
      {icon && !isLoading && <Icon icon={icon} color={color} size={18} />}
      <Text variant="strong" color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
