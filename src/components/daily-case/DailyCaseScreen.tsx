import { isAnswered } from '@plinth/domain/daily-case/daily-case';
import { useState } from 'react';
import { View } from 'react-native';
import { AdSlot } from '@/components/shell/AdSlot';
import { Screen } from '@/components/shell/Screen';
import { QueryState, SegmentedControl } from '@/components/ui';
import { useDailyCase } from '@/lib/daily-case/queries';
import { useToday } from '@/lib/hooks/use-today';
import { CaseQuestion } from './CaseQuestion';
import { CaseResult } from './CaseResult';
import { QueueStatus } from './QueueStatus';
import { RankingTab } from './RankingTab';

const TABS = [
  { value: 'case', label: "Today's case" },
  { value: 'ranking', label: 'Ranking' },
] as const;

function CaseTab({ today }: { today: string }) {
  return (
    <QueryState
      query={useDailyCase(today)}
      offlineHint="With Pro and the offline pack, the daily case works without a connection."
    >
      {(dailyCase) =>
        isAnswered(dailyCase) ? (
          <CaseResult key={dailyCase.versionId} dailyCase={dailyCase} />
        ) : (
          <CaseQuestion key={dailyCase.versionId} dailyCase={dailyCase} />
        )
      }
    </QueryState>
  );
}

export function DailyCaseScreen({ initialTab }: { initialTab: (typeof TABS)[number]['value'] }) {
  const [tab, setTab] = useState(initialTab);
  const today = useToday();
  return (
    <Screen title="Daily case">
      <View className="px-gutter py-2">
        <SegmentedControl label="Daily case" options={TABS} value={tab} onChange={setTab} />
      </View>
      <QueueStatus />
      <View className="flex-1">
        {tab === 'case' ? (
          <CaseTab today={today} />
        ) : (
          <RankingTab today={today} onOpenCase={() => setTab('case')} />
        )}
      </View>
      <AdSlot />
    </Screen>
  );
}
