import type { PatientChart } from '@plinth/domain/records/chart';
import { SIDE_LABELS } from '@plinth/domain/records/labels';
import { listTrends, type TrendSeries } from '@plinth/domain/records/progress';
import Circle from 'lucide-react-native/icons/circle';
import { View } from 'react-native';
import { Card, Heading, Icon, Text } from '@/components/ui';
import { DetailSection, SectionHint } from './DetailSection';
import { getSeriesStyle, TrendChart } from './TrendChart';

function SeriesLegend({ series }: { series: TrendSeries }) {
  const { side, points } = series;
  const { color, isSolid } = getSeriesStyle(series);
  const change =
    points.length > 1
      ? `First ${points[0]?.label}, latest ${points.at(-1)?.label}`
      : `${points[0]?.label}, measured once`;
  return (
    <View className="flex-row items-center gap-2">
      <Icon icon={Circle} color={color} size={12} isFilled={isSolid} />
      <Text variant="small" color="muted" className="flex-1">
        {side ? `${SIDE_LABELS[side]} · ${change}` : change}
      </Text>
    </View>
  );
}

export function ProgressSection({ chart }: { chart: PatientChart }) {
  const trends = listTrends(chart);
  return (
    <DetailSection title="Progress">
      {trends.length === 0 && (
        <SectionHint text="A chart appears once you rate pain in two sessions or repeat a scale." />
      )}
      {trends.map((trend) => (
        <Card key={trend.id} testID="trend" className="gap-1">
          <Heading level={3} variant="strong">
            {trend.title}
          </Heading>
          {trend.series.map((series) => (
            <SeriesLegend key={series.side} series={series} />
          ))}
          <TrendChart trend={trend} />
        </Card>
      ))}
    </DetailSection>
  );
}
