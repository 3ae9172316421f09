import type { ReadingProgress } from '@plinth/domain/reader/progress';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useEffect } from 'react';
import { Pressable, View } from 'react-native';
import { HeroCard, ProgressBar, Text } from '@/components/ui';
import { FONTS } from '@/constants/theme';
import { useTopic } from '@/lib/content/queries';
import { formatPercent } from '@/lib/format';
import { getTopicHref } from '@/lib/navigation';
import { HeroHeader, HeroPill } from './HeroParts';

export function ContinueReadingCard({
  progress: { topicId, anchor, preview },
}: {
  progress: ReadingProgress;
}) {
  // Loads the topic and evaluates the Reader's modules once the card is shown, not on the tap.
  const { isSuccess: isTopicLoaded } = useTopic(topicId);
  useEffect(() => {
    if (isTopicLoaded) void import('@/components/reader/TopicScreen');
  }, [isTopicLoaded]);

  return (
    <Pressable
      testID="continue-reading"
      role="button"
      onPress={() => router.navigate(getTopicHref(topicId))}
      className="active:opacity-90"
    >
      <HeroCard>
        <HeroHeader
          icon={BookOpen}
          label="Continue reading"
          subjectName={preview.subjectName}
          title={preview.title}
        />
        <View className="gap-1 rounded-md bg-black/20 p-3">
          <Text variant="label" color="onHero" numberOfLines={1}>
            {preview.sectionTitle ?? 'Introduction'}
          </Text>
          <Text
            variant="small"
            color="onHeroMuted"
            numberOfLines={2}
            style={{ fontFamily: FONTS.readingItalic }}
          >
            {preview.excerpt}
          </Text>
        </View>
        <View className="flex-row items-center gap-4">
          <View className="flex-1 gap-2">
            <Text variant="caption" color="onHeroMuted">
              {formatPercent(anchor.offset)} · {preview.minutesLeft} min left
            </Text>
            <ProgressBar
              label="Reading progress"
              fraction={anchor.offset}
              trackClassName="h-1.5 rounded-full bg-white/25"
              fillClassName="rounded-full bg-white"
            />
          </View>
          <HeroPill label="Continue" />
        </View>
      </HeroCard>
    </Pressable>
  );
}
