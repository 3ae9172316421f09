import Flame from 'lucide-react-native/icons/flame';
import { Badge } from '@/components/ui';
import { useStreak } from '@/lib/daily-case/queries';
import { formatStreak } from '@/lib/format';

export function StreakBadge({ today }: { today: string }) {
  const { streak } = useStreak(today);
  if (streak === 0) return <Badge icon={Flame} label="Start a streak" />;
  return <Badge icon={Flame} tone="warning" label={formatStreak(streak)} />;
}
