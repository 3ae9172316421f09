import { router } from 'expo-router';
import { View } from 'react-native';
import { HeroButton } from '@/components/home/HeroParts';
import { Heading, HeroCard, Text } from '@/components/ui';
import { formatCount } from '@/lib/format';
import { useDueReviewCount } from '@/lib/study/use-due-review-count';

export function DueReviewCard({ today }: { today: string }) {
  const dueCount = useDueReviewCount(today);
  if (dueCount === 0) return null;
  return (
    <HeroCard>
      <View className="gap-1">
        <Heading variant="title" color="onHero">
          {formatCount(dueCount, 'question')} to review
        </Heading>
        <Text variant="small" color="onHeroMuted">
          What you missed comes back just before you would forget it.
        </Text>
      </View>
      <HeroButton label="Start review" onPress={() => router.navigate('/review')} />
    </HeroCard>
  );
}
