import { CLINICAL_AREA_LABELS, DIFFICULTY_LABELS } from '@plinth/domain/content/vocabulary';
import type { ScenarioListItem } from '@plinth/domain/simulator/session';
import { View } from 'react-native';
import { Badge, Card, Text } from '@/components/ui';

export function ScenarioCard({
  scenario,
  onPress,
}: {
  scenario: ScenarioListItem;
  onPress(): void;
}) {
  const { title, setting, area, difficulty, activeSessionId, bestScore } = scenario;
  return (
    <Card testID="scenario-card" className="mb-2.5 gap-1.5" onPress={onPress}>
      <Text variant="strong">{title}</Text>
      <Text variant="small" color="muted">
        {setting}
      </Text>
      <View className="flex-row flex-wrap items-center gap-2">
        <Text variant="caption" color="info" className="grow">
          {CLINICAL_AREA_LABELS[area]} · {DIFFICULTY_LABELS[difficulty]}
        </Text>
        {bestScore !== null && <Badge label={`Best ${bestScore}`} />}
        {activeSessionId !== null && <Badge tone="warning" label="In progress" />}
      </View>
    </Card>
  );
}
