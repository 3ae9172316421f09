import {
  getAccuracy,
  listCategoryStats,
  STATISTICS_DAY_COUNT,
  sumAnswerCounts,
  type AnswerCounts,
} from '@plinth/domain/study/statistics';
import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Trophy from 'lucide-react-native/icons/trophy';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Screen, ScreenScroll } from '@/components/shell/Screen';
import {
  Card,
  EmptyState,
  Heading,
  HeroCard,
  IconTile,
  ListRow,
  Section,
  Text,
} from '@/components/ui';
import { useAccount } from '@/lib/account/context';
import { useStreak } from '@/lib/daily-case/queries';
import { formatCount, formatPercent, formatStreak } from '@/lib/format';
import { useToday } from '@/lib/hooks/use-today';
import { AccuracyChart } from './AccuracyChart';

function TotalsCard({ totals }: { totals: AnswerCounts }) {
  return (
    <HeroCard>
      <View className="gap-1">
        <Text variant="overline" color="onHeroMuted">
          Last {STATISTICS_DAY_COUNT} days
        </Text>
        <Heading variant="display" color="onHero">
          {formatPercent(getAccuracy(totals))} correct
        </Heading>
        <Text testID="answer-totals" color="onHeroMuted">
          {totals.correct} of {formatCount(totals.answered, 'answer')}
        </Text>
      </View>
    </HeroCard>
  );
}

function RankingLink({ today }: { today: string }) {
  const { streak, bestStreak } = useStreak(today);
  return (
    <Card isFlush>
      <ListRow
        title="Daily case ranking"
        detail={
          bestStreak === 0
            ? 'Answer a case to join'
            : `${formatStreak(streak)} · best ${bestStreak}`
        }
        leading={<IconTile icon={Trophy} tone="warning" />}
        onPress={() => router.navigate('/daily-case?tab=ranking')}
      />
    </Card>
  );
}

export function StatisticsScreen() {
  const today = useToday();
  const { stats } = useStore(useAccount().study.statistics);
  const categoryStats = listCategoryStats(stats, today);
  const hasAnswers = categoryStats.length > 0;
  return (
    <Screen title="Statistics">
      <ScreenScroll>
        {hasAnswers ? (
          <TotalsCard totals={sumAnswerCounts(categoryStats)} />
        ) : (
          <EmptyState
            icon={ChartColumn}
            title={`No answers in the last ${STATISTICS_DAY_COUNT} days`}
            description="Play a round or take a topic quiz to see your accuracy by subject."
            action={{ label: 'Choose a game', onPress: () => router.dismissTo('/study') }}
          />
        )}
        <RankingLink today={today} />
        {hasAnswers && (
          <Section title="Accuracy by subject">
            <Text variant="small" color="muted">
              Weakest first. Tap a subject to practise it.
            </Text>
            <AccuracyChart categoryStats={categoryStats} />
          </Section>
        )}
      </ScreenScroll>
    </Screen>
  );
}
