import type { ClinicalCase } from '@plinth/domain/content/clinical-case';
import { getItemKey, ITEM_TYPE_LABELS } from '@plinth/domain/content/vocabulary';
import { router } from 'expo-router';
import { TopicRow } from '@/components/summaries/TopicRow';
import { Card, ListRow, Section } from '@/components/ui';
import { useCatalogue } from '@/lib/content/queries';
import { getItemHref } from '@/lib/navigation';

/** Links to the topics, pathologies and tests that a case refers to. */
export function CaseLinks({ clinicalCase }: { clinicalCase: ClinicalCase }) {
  const catalogue = useCatalogue().data;
  if (!catalogue) return null;

  const { topicIds, pathologyIds, testIds } = clinicalCase;
  const topics = catalogue.topics.filter(({ id }) => topicIds.includes(id));
  const entries = [
    ...catalogue.library.filter(
      ({ type, id }) => type === 'pathology' && pathologyIds.includes(id),
    ),
    ...catalogue.library.filter(({ type, id }) => type === 'test' && testIds.includes(id)),
  ];
  return (
    <>
      {topics.length > 0 && (
        <Section title="Read about it">
          <Card isFlush>
            {topics.map((topic, index) => (
              <TopicRow key={topic.id} topic={topic} hasDivider={index > 0} />
            ))}
          </Card>
        </Section>
      )}
      {entries.length > 0 && (
        <Section title="In the Library">
          <Card isFlush>
            {entries.map((entry, index) => (
              <ListRow
                key={getItemKey(entry)}
                title={entry.title}
                detail={ITEM_TYPE_LABELS[entry.type]}
                hasDivider={index > 0}
                onPress={() => router.navigate(getItemHref(entry))}
              />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}
