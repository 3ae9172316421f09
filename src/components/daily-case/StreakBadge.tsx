import Flame from 'lucide-react-native/icons/flame';
import { Badge } from '@/components/ui';
import { useStreak } from '@/lib/daily-case/queries';

export function StreakBadge({ today }: { today: string }) {
  const { streak } = useStreak(today);
  return (
    <Badge icon={Flame} tone={streak > 0 ? 'warning' : 'accent'} label={`${streak}-day streak`} />
  );
}
