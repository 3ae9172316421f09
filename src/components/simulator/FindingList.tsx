import { CLINICAL_INTENT_LABELS } from '@plinth/domain/simulator/intents';
import type { Finding } from '@plinth/domain/simulator/session';
import Flag from 'lucide-react-native/icons/flag';
import { View } from 'react-native';
import { Badge, Card, Section, Text } from '@/components/ui';

interface FindingListProps {
  title: string;
  description: string;
  findings: Finding[];
  /** Marks each finding as serious or not. */
  isScreening?: boolean;
}

function SeriousnessBadge({ isSerious }: { isSerious: boolean }) {
  return isSerious ? (
    <Badge tone="danger" icon={Flag} label="Serious" />
  ) : (
    <Badge tone="info" label="No alarm here" />
  );
}

export function FindingList({ title, description, findings, isScreening }: FindingListProps) {
  if (findings.length === 0) return null;
  return (
    <Section title={title}>
      <Card isFlush>
        <Text variant="small" color="muted" className="px-gutter py-3">
          {description}
        </Text>
        {findings.map(({ id, answer, isSerious }) => (
          <View
            key={id}
            testID={`finding-${id}`}
            className="gap-1 border-t border-line px-gutter py-3"
          >
            <View className="flex-row items-center gap-2">
              <Text variant="label" className="flex-1">
                {CLINICAL_INTENT_LABELS[id]}
              </Text>
              {isScreening && <SeriousnessBadge isSerious={isSerious} />}
            </View>
            <Text variant="small">“{answer}”</Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}
