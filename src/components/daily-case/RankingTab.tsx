import type { Standing } from '@plinth/domain/daily-case/ranking';
import { FlashList } from '@shopify/flash-list';
import Trophy from 'lucide-react-native/icons/trophy';
import { View } from 'react-native';
import { EmptyState, HeroCard, QueryState, Text } from '@/components/ui';
import { GUTTER } from '@/constants/theme';
import { useRanking } from '@/lib/daily-case/queries';
import { RankingRow } from './RankingRow';

function StandingCard({ standing: { position, score } }: { standing: Standing }) {
  return (
    <HeroCard>
      <View className="flex-row justify-between gap-3">
        <View className="shrink">
          <Text variant="overline" color="onHeroMuted">
            Your position
          </Text>
          <Text testID="own-position" variant="display" color="onHero">
            {score > 0 ? `#${position}` : 'Not ranked'}
          </Text>
        </View>
        <View className="items-end">
          <Text variant="overline" color="onHeroMuted">
            Points
          </Text>
          <Text testID="own-score" variant="display" color="onHero">
            {score}
          </Text>
        </View>
      </View>
      <Text variant="small" color="onHeroMuted">
        10 points for each day of your streak, and 1 for each case you got right in the last 30
        days.
      </Text>
    </HeroCard>
  );
}

export function RankingTab({ today, onOpenCase }: { today: string; onOpenCase(): void }) {
  return (
    <QueryState query={useRanking(today)}>
      {({ top, me }) => (
        <FlashList
          // The rows are not focusable, so the list itself takes focus for keyboard scrolling.
          tabIndex={0}
          data={top}
          renderItem={({ item }) => <RankingRow entry={item} />}
          ListHeaderComponent={<StandingCard standing={me} />}
          ListEmptyComponent={
            <View className="pt-gutter">
              <EmptyState
                icon={Trophy}
                title="First place is open"
                description="Answer today's case to start the ranking."
                action={{ label: 'Open the case', onPress: onOpenCase }}
              />
            </View>
          }
          contentContainerStyle={{ padding: GUTTER, paddingTop: GUTTER / 2 }}
        />
      )}
    </QueryState>
  );
}
