import type { ScaleEntry } from '@plinth/domain/pack/library';
import { formatTotalRange, getTotalRange } from '@plinth/domain/scales/scoring';
import { router } from 'expo-router';
import Calculator from 'lucide-react-native/icons/calculator';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Gauge from 'lucide-react-native/icons/gauge';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import PenLine from 'lucide-react-native/icons/pen-line';
import { View } from 'react-native';
import { Button, Text } from '@/components/ui';
import { DetailCard, Fact, StatRow, TextList } from './DetailParts';

const RATERS = {
  patient: {
    label: 'Patient',
    formAdvice:
      'The patient fills in the official form, whose wording is the authors’ own. The items here are short descriptions for entering and scoring the answers.',
  },
  clinician: {
    label: 'Clinician',
    formAdvice:
      'Rate the patient by the official form, whose wording is the authors’ own. The items here are short descriptions for entering and scoring your ratings.',
  },
};

export function ScaleDetails({ entry: scale }: { entry: ScaleEntry }) {
  const itemCount = scale.items.length;
  return (
    <>
      <Text>{scale.summary}</Text>
      <StatRow
        stats={[
          { label: itemCount === 1 ? 'Item' : 'Items', value: String(itemCount) },
          { label: 'Range', value: formatTotalRange(scale, getTotalRange(scale.items)) },
          { label: 'Rater', value: RATERS[scale.rater].label },
        ]}
      />
      <Button
        icon={Calculator}
        label="Score this scale"
        onPress={() => router.navigate(`/scorer/${scale.id}`)}
      />
      <DetailCard title="How to use it" icon={ClipboardList}>
        <Text>{scale.instructions}</Text>
        {scale.isSided && <Text>Score each side separately.</Text>}
      </DetailCard>
      <DetailCard title="Reading the total" icon={Gauge} tone="success">
        {scale.bands.map((band) => (
          <View key={band.min} accessible className="flex-row items-baseline gap-3">
            <Text variant="strong" color="accent" className="min-w-16">
              {formatTotalRange(scale, band)}
            </Text>
            <Text className="flex-1">{band.label}</Text>
          </View>
        ))}
        {scale.meaningfulChange ? (
          <Fact label="Meaningful change" value={scale.meaningfulChange} />
        ) : null}
      </DetailCard>
      {scale.notes.length > 0 && (
        <DetailCard title="Good to know" icon={Lightbulb} tone="info">
          <TextList items={scale.notes} />
        </DetailCard>
      )}
      <DetailCard title="Authors" icon={PenLine}>
        <Text>{scale.authors}</Text>
        <Text variant="small" color="muted">
          {RATERS[scale.rater].formAdvice}
        </Text>
      </DetailCard>
    </>
  );
}
