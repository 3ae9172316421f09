import { hasEmergency, type Consultation } from '@plinth/domain/ai/consultation';
import { router } from 'expo-router';
import { AiNotice } from '@/components/ai/AiNotice';
import { Card, ListRow, Notice, Section, Text } from '@/components/ui';
import { getItemHref } from '@/lib/navigation';
import { HypothesisList, type HypothesisListProps } from './HypothesisList';
import { RedFlagList } from './RedFlagList';

export function TextSection({ title, text }: { title: string; text: string | null }) {
  if (!text) return null;
  return (
    <Section title={title}>
      <Card>
        <Text selectable>{text}</Text>
      </Card>
    </Section>
  );
}

function SuggestedTests({ result: { tests, redFlags } }: { result: Consultation }) {
  if (hasEmergency(redFlags)) {
    return (
      <Section title="Suggested tests">
        <Notice tone="warning" message="Refer first. Testing would delay emergency care." />
      </Section>
    );
  }
  if (tests.length === 0) return null;
  return (
    <Section title="Suggested tests">
      <Card isFlush>
        {tests.map(({ testId, name, hypothesisNames }, index) => (
          <ListRow
            key={testId}
            testID="suggested-test"
            title={name}
            detail={hypothesisNames.join(' · ')}
            hasDivider={index > 0}
            onPress={() => router.navigate(getItemHref({ type: 'test', id: testId }))}
          />
        ))}
      </Card>
    </Section>
  );
}

interface ConsultationResultProps {
  result: Consultation;
  renderHypothesisAction?: HypothesisListProps['renderAction'];
}

export function ConsultationResult({ result, renderHypothesisAction }: ConsultationResultProps) {
  return (
    <>
      <AiNotice source={result.source} />
      <RedFlagList redFlags={result.redFlags} />
      <HypothesisList hypotheses={result.hypotheses} renderAction={renderHypothesisAction} />
      <TextSection title="Reasoning" text={result.reasoning} />
      <SuggestedTests result={result} />
    </>
  );
}
