import { Pressable, type PressableProps } from 'react-native';
import type { ColorName } from '@/constants/theme';
import { Icon, type IconComponent } from './Icon';

interface IconButtonProps extends Omit<PressableProps, 'children' | 'onPress'> {
  icon: IconComponent;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  color?: ColorName;
  isFilled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isFilled,
  className = '',
  ...props
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full active:bg-accent-soft ${props.disabled ? 'opacity-30' : ''} ${className}`}
      {...props}
    >
      <Icon icon={icon} color={color} size={22} isFilled={isFilled} />
    </Pressable>
  );
}
