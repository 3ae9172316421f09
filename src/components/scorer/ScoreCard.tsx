import type { Scale } from '@plinth/domain/content/scale';
import {
  formatTotal,
  getTotalRange,
  listAlerts,
  listSubtotals,
  type ScaleScore,
} from '@plinth/domain/scales/scoring';
import { View } from 'react-native';
import { Card, HeroCard, Notice, Text } from '@/components/ui';

/** A complete result: total, band, subtotals, alerts and meaningful change. */
export function ScoreCard({ scale, score }: { scale: Scale; score: ScaleScore }) {
  const subtotals = listSubtotals(scale, score.points).map(
    ({ name, subtotal, max }) => `${name} ${subtotal}/${max}`,
  );
  return (
    <View testID="scale-result" className="gap-gutter">
      <HeroCard>
        <View>
          <Text variant="overline" color="onHeroMuted">
            Total
          </Text>
          <View className="flex-row items-baseline gap-2">
            <Text testID="scale-total" variant="display" color="onHero">
              {formatTotal(scale, score.total)}
            </Text>
            {scale.totalFormat === 'number' && (
              <Text color="onHeroMuted">out of {getTotalRange(scale.items).max}</Text>
            )}
          </View>
        </View>
        <Text testID="scale-band" variant="heading" color="onHero">
          {score.band}
        </Text>
        {subtotals.length > 0 && (
          <Text variant="label" color="onHeroMuted">
            {subtotals.join(' · ')}
          </Text>
        )}
      </HeroCard>
      {listAlerts(scale, score.optionIndexes).map((alert) => (
        <Notice key={alert} tone="danger" message={alert} />
      ))}
      {scale.meaningfulChange ? (
        <Card className="gap-1">
          <Text variant="strong">Meaningful change</Text>
          <Text>{scale.meaningfulChange}</Text>
        </Card>
      ) : null}
    </View>
  );
}
