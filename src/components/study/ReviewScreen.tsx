import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { EmptyState } from '@/components/ui';
import { useAccount } from '@/lib/account/context';
import { useToday } from '@/lib/hooks/use-today';
import { loadReviewItems } from '@/lib/study/load-items';
import { useDueReviewCount } from '@/lib/study/use-due-review-count';
import { RoundScreen } from './RoundScreen';

export function ReviewScreen() {
  const account = useAccount();
  const today = useToday();
  const dueCount = useDueReviewCount(today);
  return (
    <RoundScreen
      title="Review"
      loadItems={() => loadReviewItems(account, today)}
      activity={{ kind: 'review' }}
      hasNextRound={dueCount > 0}
      emptyState={
        <EmptyState
          icon={CircleCheck}
          tone="success"
          title="Nothing is due today"
          description="Cards and questions that you miss come back here from the next day."
          action={{ label: 'Choose a game', onPress: () => router.dismissTo('/study') }}
        />
      }
    />
  );
}
