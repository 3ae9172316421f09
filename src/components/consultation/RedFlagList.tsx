import type { RedFlag } from '@plinth/domain/ai/consultation';
import Siren from 'lucide-react-native/icons/siren';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { Badge, Card, Heading, Notice, Section, Text } from '@/components/ui';
import { formatQuotes } from '@/lib/format';
import { usePalette } from '@/lib/theme/ThemeScope';

const URGENCY_BADGES = {
  emergency: { label: 'Emergency', icon: Siren },
  urgent: { label: 'Urgent', icon: TriangleAlert },
};

const NO_FLAG_MESSAGE =
  'None recognised in these words. That does not rule out serious disease: screen for it yourself.';

function RedFlagCard({ redFlag }: { redFlag: RedFlag }) {
  const palette = usePalette();
  return (
    <Card testID="red-flag" className="gap-2" style={{ borderColor: palette.danger }}>
      <View className="flex-row">
        <Badge tone="danger" {...URGENCY_BADGES[redFlag.urgency]} />
      </View>
      <Heading level={3}>{redFlag.name}</Heading>
      <Text>{redFlag.advice}</Text>
      <Text variant="small" color="muted">
        Raised by {formatQuotes(redFlag.evidence)}
      </Text>
    </Card>
  );
}

export function RedFlagList({ redFlags }: { redFlags: RedFlag[] }) {
  return (
    <Section title="Red flags">
      {redFlags.length === 0 && <Notice tone="warning" message={NO_FLAG_MESSAGE} />}
      {redFlags.map((redFlag) => (
        <RedFlagCard key={redFlag.id} redFlag={redFlag} />
      ))}
    </Section>
  );
}
