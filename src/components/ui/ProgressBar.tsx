import { View } from 'react-native';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  trackClassName?: string;
  fillClassName?: string;
}

export function ProgressBar({
  fraction,
  label,
  trackClassName = 'h-1.5 rounded-full bg-line',
  fillClassName = 'bg-accent',
}: ProgressBarProps) {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={`overflow-hidden ${trackClassName}`}
    >
      <View className={`h-full ${fillClassName}`} style={{ width: `${percent}%` }} />
    </View>
  );
}
