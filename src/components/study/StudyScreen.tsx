import { GAME_LABELS, GAME_MODES } from '@plinth/domain/study/games';
import {
  getAccuracy,
  listCategoryStats,
  STATISTICS_DAY_COUNT,
  sumAnswerCounts,
} from '@plinth/domain/study/statistics';
import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Layers from 'lucide-react-native/icons/layers';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Scale from 'lucide-react-native/icons/scale';
import { useStore } from 'zustand';
import { AdSlot } from '@/components/shell/AdSlot';
import { ScreenScroll } from '@/components/shell/Screen';
import { TabScreen } from '@/components/shell/TabScreen';
import { Card, IconTile, ListRow, Section } from '@/components/ui';
import { useAccount } from '@/lib/account/context';
import { formatPercent } from '@/lib/format';
import { useToday } from '@/lib/hooks/use-today';
import { getGameHref } from '@/lib/study/game-href';
import { DueReviewCard } from './DueReviewCard';
import { StudyFilterControls } from './StudyFilterControls';

const GAME_ROWS = {
  flashcards: { icon: Layers, tone: 'info', detail: 'Recall, then swipe' },
  quiz: { icon: ListChecks, tone: 'success', detail: 'Multiple choice, explained' },
  'true-or-false': { icon: Scale, tone: 'warning', detail: 'Quick checks of key facts' },
} as const;

function GameList() {
  const filters = useStore(useAccount().study.filters);
  return (
    <Card isFlush>
      {GAME_MODES.map((mode, index) => (
        <ListRow
          key={mode}
          title={GAME_LABELS[mode]}
          detail={GAME_ROWS[mode].detail}
          leading={<IconTile icon={GAME_ROWS[mode].icon} tone={GAME_ROWS[mode].tone} />}
          hasDivider={index > 0}
          onPress={() => router.navigate(getGameHref({ mode, ...filters }))}
        />
      ))}
    </Card>
  );
}

function StatisticsLink({ today }: { today: string }) {
  const { stats } = useStore(useAccount().study.statistics);
  const totals = sumAnswerCounts(listCategoryStats(stats, today));
  const detail =
    totals.answered === 0
      ? 'Your accuracy by subject'
      : `${formatPercent(getAccuracy(totals))} correct in ${STATISTICS_DAY_COUNT} days`;
  return (
    <Card isFlush>
      <ListRow
        title="Statistics"
        detail={detail}
        leading={<IconTile icon={ChartColumn} />}
        onPress={() => router.navigate('/statistics')}
      />
    </Card>
  );
}

export function StudyScreen() {
  const today = useToday();
  return (
    <TabScreen title="Study">
      <ScreenScroll>
        <DueReviewCard today={today} />
        <Section title="Start a round">
          <StudyFilterControls />
          <GameList />
        </Section>
        <Section title="Your progress">
          <StatisticsLink today={today} />
        </Section>
      </ScreenScroll>
      <AdSlot />
    </TabScreen>
  );
}
