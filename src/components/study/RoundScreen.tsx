import type { QuizItem } from '@plinth/domain/pack/quiz';
import type { QuizAnswer } from '@plinth/domain/study/round';
import type { StudyActivity } from '@plinth/domain/study/study-path';
import { useQuery } from '@tanstack/react-query';
import { useId, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { QuizResult } from '@/components/quiz/QuizResult';
import { QuizRound } from '@/components/quiz/QuizRound';
import { AdSlot } from '@/components/shell/AdSlot';
import { Screen } from '@/components/shell/Screen';
import { Button, QueryState } from '@/components/ui';
import { useAccount } from '@/lib/account/context';
import { navigateBack } from '@/lib/navigation';

interface RoundScreenProps {
  title: string;
  /** Called once per round. */
  loadItems(): Promise<QuizItem[]>;
  /** The study path activity that a finished round completes. */
  activity?: StudyActivity;
  hasNextRound: boolean;
  /** Shown when `loadItems` returns no items. */
  emptyState: ReactNode;
}

export function RoundScreen({
  title,
  loadItems,
  activity,
  hasNextRound,
  emptyState,
}: RoundScreenProps) {
  const { study } = useAccount();
  const [roundIndex, setRoundIndex] = useState(0);
  const [answers, setAnswers] = useState<QuizAnswer[] | null>(null);
  const itemsQuery = useQuery({
    // The items are random, so the query is private to one round and is never refetched.
    queryKey: ['round', useId(), roundIndex],
    queryFn: loadItems,
    staleTime: Infinity,
    gcTime: 0,
  });

  function finishRound(roundAnswers: QuizAnswer[]): void {
    setAnswers(roundAnswers);
    if (activity) study.path.completeActivity(activity);
  }

  function startNextRound(): void {
    setAnswers(null);
    setRoundIndex(roundIndex + 1);
  }

  function renderRound(items: QuizItem[]) {
    if (items.length === 0) return <View className="p-gutter">{emptyState}</View>;
    if (!answers) return <QuizRound items={items} onFinish={finishRound} />;
    return (
      <QuizResult answers={answers}>
        <View className="gap-2">
          {hasNextRound && <Button label="Next round" onPress={startNextRound} />}
          <Button variant="secondary" label="Done" onPress={navigateBack} />
        </View>
      </QuizResult>
    );
  }

  return (
    <Screen title={title}>
      <View className="flex-1">
        <QueryState
          query={itemsQuery}
          offlineHint="These questions are not on your phone yet. The subjects you have already played still work."
        >
          {renderRound}
        </QueryState>
      </View>
      <AdSlot />
    </Screen>
  );
}
