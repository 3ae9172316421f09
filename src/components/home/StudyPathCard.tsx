import { getActivityKey, type StudyStep } from '@plinth/domain/study/study-path';
import { router, type Href } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Badge, Card, Heading, Icon, ListRow, Text } from '@/components/ui';
import { getTopicHref } from '@/lib/navigation';
import { getGameHref } from '@/lib/study/game-href';
import { useStudyPath } from '@/lib/study/use-study-path';

function describeStep(step: StudyStep): { title: string; detail: string; href: Href } {
  switch (step.kind) {
    case 'review':
      return {
        title: 'Review what is due',
        detail: 'Questions you missed before',
        href: '/review',
      };
    case 'reading':
      return { title: 'Read a topic', detail: step.title, href: getTopicHref(step.topicId) };
    case 'topic-quiz':
      return {
        title: 'Test yourself',
        detail: 'The quiz for that topic',
        href: `/quiz/${step.topicId}`,
      };
    case 'game':
      return {
        title: step.isWeakest ? 'Work on a weak spot' : 'Play flashcards',
        detail: step.title,
        href: getGameHref({
          mode: step.isWeakest ? 'quiz' : 'flashcards',
          category: step.category,
        }),
      };
  }
}

function StepMarker({ number, isComplete }: { number: number; isComplete: boolean }) {
  return (
    <View
      className={`h-8 w-8 items-center justify-center rounded-full ${isComplete ? 'bg-success-soft' : 'bg-accent-soft'}`}
    >
      {isComplete ? (
        <Icon icon={Check} color="success" size={18} />
      ) : (
        <Text variant="label" color="accent" allowFontScaling={false}>
          {number}
        </Text>
      )}
    </View>
  );
}

export function StudyPathCard() {
  const entries = useStudyPath();
  if (!entries) return null;
  const completedCount = entries.filter(({ isComplete }) => isComplete).length;
  return (
    <Card testID="study-path" isFlush>
      <View className="flex-row flex-wrap items-center justify-between gap-2 p-gutter">
        <Heading variant="overline" color="info">
          Today’s study path
        </Heading>
        {completedCount === entries.length ? (
          <Badge tone="success" icon={Check} label="All done" />
        ) : (
          <Badge label={`${completedCount} of ${entries.length} done`} />
        )}
      </View>
      {entries.map(({ step, isComplete }, index) => {
        const { title, detail, href } = describeStep(step);
        return (
          <ListRow
            key={getActivityKey(step)}
            title={title}
            detail={detail}
            aria-label={`${title}, ${detail}${isComplete ? ', done' : ''}`}
            leading={<StepMarker number={index + 1} isComplete={isComplete} />}
            hasDivider
            onPress={() => router.navigate(href)}
          />
        );
      })}
    </Card>
  );
}
