import { HISTORY_AREA_LABELS } from '@plinth/domain/content/scenario';
import type { Assessment } from '@plinth/domain/simulator/session';
import { router } from 'expo-router';
import { AiNotice } from '@/components/ai/AiNotice';
import { Card, ListRow, Notice, Section, Text } from '@/components/ui';
import { useCatalogue } from '@/lib/content/queries';
import { getItemHref } from '@/lib/navigation';
import { FindingList } from './FindingList';
import { ScoreHero } from './ScoreHero';

function PathologyLinks({ pathologyIds }: { pathologyIds: string[] }) {
  const entries = useCatalogue().data?.library ?? [];
  return entries
    .filter(({ type, id }) => type === 'pathology' && pathologyIds.includes(id))
    .map((entry) => (
      <ListRow
        key={entry.id}
        hasDivider
        title={entry.title}
        detail="Read about it in the Library"
        onPress={() => router.navigate(getItemHref(entry))}
      />
    ));
}

export function AssessmentReport({ assessment }: { assessment: Assessment }) {
  const { missedRedFlags, askedRedFlags, missedAreas, askedAreas } = assessment;
  return (
    <>
      <ScoreHero assessment={assessment} />
      <AiNotice />
      {missedRedFlags.length === 0 && (
        <Notice
          tone="success"
          message="No missed red flags: you asked every screening question that matters here."
        />
      )}
      <FindingList
        isScreening
        title="Missed red flags"
        description="You did not screen for these. This is what you would have heard."
        findings={missedRedFlags}
      />
      <FindingList
        isScreening
        title="Red flags you screened for"
        description="A “yes” is not always serious: it may have a harmless or known cause."
        findings={askedRedFlags}
      />
      <Section title="Feedback">
        <Card>
          <Text testID="simulator-feedback">{assessment.feedback}</Text>
        </Card>
      </Section>
      <FindingList
        title="Key questions you missed"
        description="These answers would have shaped your reasoning."
        findings={missedAreas}
      />
      {askedAreas.length > 0 && (
        <Section title="What you asked about">
          <Card>
            <Text variant="small">
              {askedAreas.map((area) => HISTORY_AREA_LABELS[area]).join(' · ')}
            </Text>
          </Card>
        </Section>
      )}
      <Section title="What was going on">
        <Card isFlush>
          <Text className="p-gutter">{assessment.teachingPoint}</Text>
          <PathologyLinks pathologyIds={assessment.pathologyIds} />
        </Card>
      </Section>
    </>
  );
}
