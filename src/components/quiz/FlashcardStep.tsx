import type { QuizItem } from '@plinth/domain/pack/quiz';
import type { QuizAnswer } from '@plinth/domain/study/round';
import { selectionAsync } from 'expo-haptics';
import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { Badge, Button, Card, Text } from '@/components/ui';
import { GUTTER } from '@/constants/theme';
import { useCardSwipe } from '@/lib/study/use-card-swipe';
import { PassageLink } from './PassageLink';
import { TopicCaption } from './TopicCaption';

// Each label is on the edge that stays on screen while the card moves in its direction.
const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  knownLabel: { position: 'absolute', top: GUTTER, left: GUTTER, pointerEvents: 'none' },
  reviewLabel: { position: 'absolute', top: GUTTER, right: GUTTER, pointerEvents: 'none' },
});

interface FlashcardStepProps {
  item: QuizItem;
  onAnswer(answer: QuizAnswer): void;
}

export function FlashcardStep({ item, onAnswer }: FlashcardStepProps) {
  const [isRevealed, setIsRevealed] = useState(false);
  const swipe = useCardSwipe((direction) => {
    void selectionAsync();
    onAnswer({ item, isCorrect: direction === 'right' });
  });

  return (
    <>
      <ScrollView contentContainerClassName="grow gap-gutter px-gutter pb-gutter pt-2">
        <GestureDetector gesture={swipe.gesture} touchAction="pan-y">
          <Animated.View style={[styles.card, swipe.cardStyle]}>
            <Card
              testID="flashcard"
              className="grow justify-center"
              onPress={() => setIsRevealed(!isRevealed)}
            >
              <View className="gap-4 px-1.5 py-4">
                <TopicCaption item={item} className="text-center" />
                <Text
                  testID="question-prompt"
                  variant={isRevealed ? 'heading' : 'title'}
                  className="text-center"
                >
                  {item.prompt}
                </Text>
                <View className="h-px w-16 self-center bg-line" />
                <Text
                  aria-live="polite"
                  color={isRevealed ? 'ink' : 'accent'}
                  className="text-center"
                >
                  {isRevealed ? item.explanation : 'Tap to see the answer'}
                </Text>
              </View>
            </Card>
            <Animated.View aria-hidden style={[styles.knownLabel, swipe.rightLabelStyle]}>
              <Badge tone="success" icon={Check} label="Known" />
            </Animated.View>
            <Animated.View aria-hidden style={[styles.reviewLabel, swipe.leftLabelStyle]}>
              <Badge tone="danger" icon={RotateCcw} label="Review" />
            </Animated.View>
          </Animated.View>
        </GestureDetector>
        {isRevealed ? (
          <PassageLink item={item} />
        ) : (
          <View className="min-h-12 justify-center">
            <Text variant="small" color="muted" className="text-center">
              Swipe right if you know it, or left to see it again at the end of the round.
            </Text>
          </View>
        )}
      </ScrollView>
      <View className="flex-row gap-2 border-t border-line p-gutter">
        <Button
          variant="secondary"
          icon={RotateCcw}
          label="Review"
          className="flex-1"
          onPress={() => swipe.dismissCard('left')}
        />
        <Button
          icon={Check}
          label="I know it"
          className="flex-1"
          onPress={() => swipe.dismissCard('right')}
        />
      </View>
    </>
  );
}
