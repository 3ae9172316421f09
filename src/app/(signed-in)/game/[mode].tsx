import { gameSchema } from '@plinth/domain/study/games';
import { useLocalSearchParams } from 'expo-router';
import { NotFoundScreen } from '@/components/shell/NotFound';
import { GameScreen } from '@/components/study/GameScreen';

export default function GameRoute() {
  const { data: game } = gameSchema.safeParse(useLocalSearchParams());
  return game ? <GameScreen game={game} /> : <NotFoundScreen />;
}
