import { canOpenTopic } from '@plinth/domain/pack/access';
import type { Catalogue } from '@plinth/domain/pack/catalogue';
import type { ReadingProgress } from '@plinth/domain/reader/progress';
import { findNextTopic, rankTopicsByInterest } from '@plinth/domain/reader/suggestions';
import { getActivityKey } from '@plinth/domain/study/study-path';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';
import { HeroCard, QueryState, Text } from '@/components/ui';
import { useAccount, useProfile } from '@/lib/account/context';
import { useCatalogue } from '@/lib/content/queries';
import { formatCount } from '@/lib/format';
import { getTopicHref } from '@/lib/navigation';
import { ContinueReadingCard } from './ContinueReadingCard';
import { HeroButton, HeroHeader, HeroPill } from './HeroParts';

function FirstTopicCard({ catalogue }: { catalogue: Catalogue }) {
  const [topic] = rankTopicsByInterest(catalogue.topics, useProfile());
  const subject = catalogue.subjects.find(({ id }) => id === topic?.subjectId);
  if (!topic || !subject) return null;
  return (
    <Pressable
      testID="start-reading"
      role="button"
      onPress={() => router.navigate(getTopicHref(topic.id))}
      className="active:opacity-90"
    >
      <HeroCard>
        <HeroHeader
          icon={BookOpen}
          label="Your first topic"
          subjectName={subject.name}
          title={topic.title}
        />
        <Text variant="small" color="onHeroMuted">
          {topic.summary}
        </Text>
        <View className="flex-row items-center gap-3">
          <Text variant="caption" color="onHeroMuted" className="flex-1">
            {topic.minutes} min · {formatCount(topic.examPointCount, 'exam point')}
          </Text>
          <HeroPill label="Start reading" />
        </View>
      </HeroCard>
    </Pressable>
  );
}

function FinishedTopicCard({ progress: { topicId, preview } }: { progress: ReadingProgress }) {
  const { isPro } = useProfile();
  const openTopics = useCatalogue().data?.topics.filter((topic) => canOpenTopic(topic, isPro));
  const nextTopic = findNextTopic(openTopics ?? [], topicId);
  const isQuizComplete = useStore(useAccount().study.path, ({ completedKeys }) =>
    completedKeys.includes(getActivityKey({ kind: 'topic-quiz', topicId })),
  );
  return (
    <HeroCard>
      <HeroHeader
        icon={CircleCheck}
        label="Topic finished"
        subjectName={preview.subjectName}
        title={preview.title}
      />
      {nextTopic && (
        <Text variant="small" color="onHeroMuted">
          Up next: {nextTopic.title}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-2">
        <HeroButton
          label={isQuizComplete ? 'Retake quiz' : 'Take the quiz'}
          isSecondary={isQuizComplete}
          onPress={() => router.navigate(`/quiz/${topicId}`)}
        />
        {nextTopic && (
          <HeroButton
            label="Next topic"
            isSecondary={!isQuizComplete}
            onPress={() => router.navigate(getTopicHref(nextTopic.id))}
          />
        )}
      </View>
    </HeroCard>
  );
}

/** Home's leading card: a first topic, the topic in progress, or what follows a finished one. */
export function ReadingCard() {
  const catalogueQuery = useCatalogue();
  const progress = useStore(useAccount().reading, ({ lastTopicId, progressByTopicId }) =>
    lastTopicId ? progressByTopicId[lastTopicId] : undefined,
  );
  if (progress?.isAtEnd) return <FinishedTopicCard progress={progress} />;
  if (progress) return <ContinueReadingCard progress={progress} />;
  return (
    <QueryState query={catalogueQuery} className="">
      {(catalogue) => <FirstTopicCard catalogue={catalogue} />}
    </QueryState>
  );
}
