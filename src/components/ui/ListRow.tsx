import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';

interface ListRowProps extends Omit<PressableProps, 'children' | 'onPress'> {
  title: string;
  onPress(): void;
  detail?: string;
  leading?: ReactNode;
  /** Defaults to a chevron. */
  trailing?: ReactNode;
  /** Draws a hairline above the row. */
  hasDivider?: boolean;
}

export function ListRow({
  title,
  onPress,
  detail,
  leading,
  trailing = <Icon icon={ChevronRight} color="muted" size={18} />,
  hasDivider,
  className = '',
  ...props
}: ListRowProps) {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`min-h-14 flex-row items-center gap-3 px-gutter py-3 active:bg-surface-muted ${hasDivider ? 'border-t border-line' : ''} ${className}`}
      {...props}
    >
      {leading}
      <View className="flex-1 gap-0.5">
        <Text variant="strong">{title}</Text>
        {detail ? (
          <Text variant="small" color="muted" numberOfLines={2}>
            {detail}
          </Text>
        ) : null}
      </View>
      {trailing}
    </Pressable>
  );
}
