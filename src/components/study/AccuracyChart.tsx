import { getAccuracy, type CategoryStat } from '@plinth/domain/study/statistics';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, View } from 'react-native';
import { Card, Icon, ProgressBar, QueryState, Text } from '@/components/ui';
import { useCatalogue } from '@/lib/content/queries';
import { formatPercent } from '@/lib/format';
import { getGameHref } from '@/lib/study/game-href';

function AccuracyBar({ stat, subjectName }: { stat: CategoryStat; subjectName: string }) {
  const accuracy = getAccuracy(stat);
  const detail = `${stat.correct} of ${stat.answered} correct`;
  return (
    <Pressable
      testID="accuracy-bar"
      role="button"
      aria-label={`${subjectName}, ${formatPercent(accuracy)}, ${detail}`}
      onPress={() => router.navigate(getGameHref({ mode: 'quiz', category: stat.category }))}
      className="flex-row items-center gap-3 px-gutter py-3 active:bg-surface-muted"
    >
      <View className="flex-1 gap-1.5">
        <View className="flex-row gap-3">
          <Text variant="label" className="flex-1">
            {subjectName}
          </Text>
          <Text variant="label">{formatPercent(accuracy)}</Text>
        </View>
        <ProgressBar
          label={`Accuracy in ${subjectName}`}
          fraction={accuracy}
          trackClassName="h-3 rounded-full bg-accent-soft"
          fillClassName="rounded-full bg-info"
        />
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      </View>
      <Icon icon={ChevronRight} color="muted" size={18} />
    </Pressable>
  );
}

/** A horizontal bar per subject. Pressing a bar starts a quiz in that subject. */
export function AccuracyChart({ categoryStats }: { categoryStats: CategoryStat[] }) {
  return (
    <QueryState query={useCatalogue()} className="">
      {({ subjects }) => (
        <Card isFlush>
          {categoryStats.map((stat) => (
            <AccuracyBar
              key={stat.category}
              stat={stat}
              subjectName={subjects.find(({ id }) => id === stat.category)?.name ?? 'Other'}
            />
          ))}
        </Card>
      )}
    </QueryState>
  );
}
