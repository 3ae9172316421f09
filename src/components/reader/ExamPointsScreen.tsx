import { canOpenTopic } from '@plinth/domain/pack/access';
import type { TopicSummary } from '@plinth/domain/pack/catalogue';
import { findHeadingAt, listExamPoints } from '@plinth/domain/reader/document';
import { FlashList } from '@shopify/flash-list';
import { partition } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Lock from 'lucide-react-native/icons/lock';
import { Pressable, View } from 'react-native';
import { Screen } from '@/components/shell/Screen';
import { Button, EmptyState, Heading, Icon, QueryState, Text } from '@/components/ui';
import { MAX_PAGE_WIDTH } from '@/constants/theme';
import { useProfile } from '@/lib/account/context';
import { useCatalogue, useTopic } from '@/lib/content/queries';
import { formatCount } from '@/lib/format';
import { getTopicHref } from '@/lib/navigation';
import { Callout } from './Callout';
import { useTypography } from './markdown/typography';
import { ReadingEnvironment } from './ReadingEnvironment';

function TopicExamPoints({ topic }: { topic: TopicSummary }) {
  const { styles } = useTypography();
  return (
    <View style={[styles.block, { gap: 12 }]}>
      <Heading variant="title" className="pt-2">
        {topic.title}
      </Heading>
      <QueryState query={useTopic(topic.id)} className="">
        {({ blocks }) =>
          listExamPoints(blocks).map(({ block, blockIndex }) => (
            <Callout key={blockIndex} block={block}>
              <Pressable
                role="link"
                onPress={() =>
                  router.navigate(getTopicHref(topic.id, { block: String(blockIndex) }))
                }
                className="-my-2 min-h-11 flex-row items-center gap-2 active:opacity-70"
              >
                <Text variant="label" color="accent" className="shrink">
                  Read: {findHeadingAt(blocks, blockIndex)?.text ?? topic.title}
                </Text>
                <Icon icon={ArrowRight} color="accent" size={16} />
              </Pressable>
            </Callout>
          ))
        }
      </QueryState>
    </View>
  );
}

function LockedExamPoints({ topics }: { topics: TopicSummary[] }) {
  return (
    <EmptyState
      icon={Lock}
      title={`${sumBy(topics, (topic) => topic.examPointCount)} more exam points`}
      description={`They are in ${formatCount(topics.length, 'topic')} that Plinth Pro opens.`}
      action={{ label: 'See plans', onPress: () => router.navigate('/paywall') }}
    />
  );
}

/** The callouts of one topic, or of the whole subject when `topicId` is absent. */
export function ExamPointsScreen({ subjectId, topicId }: { subjectId: string; topicId?: string }) {
  const { isPro } = useProfile();
  return (
    <Screen title="Exam points">
      <QueryState query={useCatalogue()}>
        {(catalogue) => {
          const topics = catalogue.topics.filter((topic) =>
            topicId ? topic.id === topicId : topic.subjectId === subjectId,
          );
          const [openTopics, lockedTopics] = partition(topics, (topic) =>
            canOpenTopic(topic, isPro),
          );
          const footer = (
            <View className="gap-3 p-5">
              {lockedTopics.length > 0 && <LockedExamPoints topics={lockedTopics} />}
              {topicId ? (
                <Button
                  variant="secondary"
                  label="Revise the whole subject"
                  onPress={() => router.replace(`/exam-points/${subjectId}`)}
                />
              ) : null}
            </View>
          );
          return (
            <ReadingEnvironment maxPageWidth={MAX_PAGE_WIDTH}>
              <FlashList
                data={openTopics}
                keyExtractor={(topic) => topic.id}
                renderItem={({ item }) => <TopicExamPoints topic={item} />}
                ListFooterComponent={footer}
              />
            </ReadingEnvironment>
          );
        }}
      </QueryState>
    </Screen>
  );
}
