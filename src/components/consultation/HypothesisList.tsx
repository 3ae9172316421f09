import type { Hypothesis } from '@plinth/domain/ai/consultation';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, ListRow, Notice, Section, Text } from '@/components/ui';
import { formatQuotes } from '@/lib/format';
import { getItemHref } from '@/lib/navigation';

const TOO_LITTLE_MESSAGE =
  'Too little to go on. Add the age, where it hurts, how it began and what makes it better or worse.';

export interface HypothesisListProps {
  hypotheses: Hypothesis[];
  renderAction?(hypothesis: Hypothesis): ReactNode;
}

export function HypothesisList({ hypotheses, renderAction }: HypothesisListProps) {
  return (
    <Section title="Hypotheses">
      {hypotheses.length === 0 && <Notice message={TOO_LITTLE_MESSAGE} />}
      {hypotheses.map((hypothesis, index) => (
        <Card key={hypothesis.pathologyId} testID="hypothesis" isFlush>
          <ListRow
            title={`${index + 1}. ${hypothesis.name}`}
            onPress={() =>
              router.navigate(getItemHref({ type: 'pathology', id: hypothesis.pathologyId }))
            }
          />
          <View className="gap-2.5 px-gutter pb-gutter">
            <Text variant="small" color="muted">
              {hypothesis.source === 'library'
                ? `Fits ${formatQuotes(hypothesis.evidence)}`
                : 'Added by the language model'}
            </Text>
            {renderAction?.(hypothesis)}
          </View>
        </Card>
      ))}
    </Section>
  );
}
