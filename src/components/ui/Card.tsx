import { Pressable, StyleSheet, View, type ViewProps } from 'react-native';
import { CARD_SHADOW } from '@/constants/theme';

const styles = StyleSheet.create({ shadow: CARD_SHADOW });

interface CardProps extends ViewProps {
  /** Makes the whole card one button. */
  onPress?(): void;
  /** Removes the padding, for a card of `ListRow`s. */
  isFlush?: boolean;
}

export function Card({ onPress, isFlush, className = '', style, ...props }: CardProps) {
  const cardClassName = `rounded-lg border border-line bg-surface ${isFlush ? 'overflow-hidden' : 'p-gutter'} ${className}`;
  if (!onPress) return <View className={cardClassName} style={[styles.shadow, style]} {...props} />;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`${cardClassName} active:opacity-70`}
      style={[styles.shadow, style]}
      {...props}
    />
  );
}
