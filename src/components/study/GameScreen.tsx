import { GAME_LABELS, type Game } from '@plinth/domain/study/games';
import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { EmptyState } from '@/components/ui';
import { useAccount } from '@/lib/account/context';
import { loadGameItems } from '@/lib/study/load-items';
import { RoundScreen } from './RoundScreen';

export function GameScreen({ game }: { game: Game }) {
  const account = useAccount();
  return (
    <RoundScreen
      title={GAME_LABELS[game.mode]}
      loadItems={() => loadGameItems(account, game)}
      activity={game.category ? { kind: 'game', category: game.category } : undefined}
      hasNextRound
      emptyState={
        <EmptyState
          icon={SearchX}
          title="No questions match"
          description="Try another subject or difficulty."
          action={{ label: 'Change the filters', onPress: () => router.dismissTo('/study') }}
        />
      }
    />
  );
}
