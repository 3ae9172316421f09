import { getScoreLabel } from '@plinth/domain/simulator/rubric';
import type { Assessment } from '@plinth/domain/simulator/session';
import { View } from 'react-native';
import { Heading, HeroCard, ProgressBar, Text } from '@/components/ui';

export function ScoreHero({ assessment: { score, rubric } }: { assessment: Assessment }) {
  return (
    <HeroCard>
      <View>
        <Heading testID="simulator-score" variant="display" color="onHero">
          {score} out of 100
        </Heading>
        <Text color="onHeroMuted">{getScoreLabel(score)}</Text>
      </View>
      {rubric.map(({ label, points, maxPoints }) => (
        <View key={label} className="gap-1">
          <View className="flex-row gap-2">
            <Text variant="small" color="onHero" className="flex-1">
              {label}
            </Text>
            <Text variant="label" color="onHero">
              {points} of {maxPoints}
            </Text>
          </View>
          <ProgressBar
            label={label}
            fraction={points / maxPoints}
            trackClassName="h-1.5 rounded-full bg-white/25"
            fillClassName="bg-white"
          />
        </View>
      ))}
    </HeroCard>
  );
}
