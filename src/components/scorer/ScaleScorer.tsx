import type { Scale } from '@plinth/domain/content/scale';
import {
  formatTotal,
  scoreScale,
  type ScaleAnswers,
  type ScaleScore,
} from '@plinth/domain/scales/scoring';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { View, type ScrollView } from 'react-native';
import { LeaveGuard } from '@/components/shell/LeaveGuard';
import { ScreenScroll } from '@/components/shell/Screen';
import { Button, ConfirmSheet, Heading, Text } from '@/components/ui';
import { ScaleItemCard } from './ScaleItemCard';
import { ScoreCard } from './ScoreCard';
import { ScorerBar } from './ScorerBar';

export interface ScaleScorerProps {
  scale: Scale;
  /** Rendered with the result once every item is answered, e.g. a button that saves `score`. */
  renderResultActions?(score: ScaleScore): ReactNode;
}

/** The questionnaire and its result. It scrolls and fills a `Screen`. Key it by `scale.id`. */
export function ScaleScorer({ scale, renderResultActions }: ScaleScorerProps) {
  const [optionIndexByItem, setOptionIndexByItem] = useState<Record<number, number>>({});
  const [isFlaggingUnanswered, setIsFlaggingUnanswered] = useState(false);
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const itemRefs = useRef<(View | null)[]>([]);
  const resultRef = useRef<View>(null);

  const answers: ScaleAnswers = scale.items.map((_, index) => optionIndexByItem[index] ?? null);
  const hasAnswers = answers.some((answer) => answer !== null);
  const score = scoreScale(scale, answers);

  const setAnswer = useCallback((itemIndex: number, optionIndex: number) => {
    setOptionIndexByItem((current) => ({ ...current, [itemIndex]: optionIndex }));
  }, []);

  // Measured on demand, because an option's alert moves every card below it.
  function scrollToView(view: View | null | undefined): void {
    if (!contentRef.current) return;
    view?.measureLayout(contentRef.current, (_x, y) => scrollRef.current?.scrollTo({ y }));
  }

  function showFirstUnanswered(): void {
    setIsFlaggingUnanswered(true);
    scrollToView(itemRefs.current[answers.indexOf(null)]);
  }

  function resetAnswers(): void {
    setOptionIndexByItem({});
    setIsFlaggingUnanswered(false);
    setIsConfirmingReset(false);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <>
      <ScreenScroll ref={scrollRef}>
        <View ref={contentRef} collapsable={false} className="gap-gutter">
          <View className="gap-1.5">
            <Heading variant="title">{scale.name}</Heading>
            <Text color="muted">{scale.instructions}</Text>
          </View>
          {scale.items.map((item, index) => (
            <View
              key={index}
              collapsable={false}
              ref={(view) => {
                itemRefs.current[index] = view;
              }}
            >
              <ScaleItemCard
                scale={scale}
                item={item}
                itemIndex={index}
                optionIndex={answers[index] ?? null}
                isFlagged={isFlaggingUnanswered && answers[index] === null}
                onAnswer={setAnswer}
              />
            </View>
          ))}
          {score && (
            <View ref={resultRef} collapsable={false} className="gap-gutter">
              <ScoreCard scale={scale} score={score} />
              {renderResultActions?.(score)}
            </View>
          )}
          {hasAnswers && (
            <Button
              variant="plain"
              label="Start again"
              onPress={() => setIsConfirmingReset(true)}
            />
          )}
        </View>
      </ScreenScroll>
      <ScorerBar
        answers={answers}
        formattedTotal={score && formatTotal(scale, score.total)}
        onShowFirstUnanswered={showFirstUnanswered}
        onShowResult={() => scrollToView(resultRef.current)}
      />
      <LeaveGuard hasUnsavedWork={hasAnswers && !score} />
      <ConfirmSheet
        title="Start again?"
        message="Every answer on this scale will be cleared."
        confirmLabel="Clear answers"
        isOpen={isConfirmingReset}
        onConfirm={resetAnswers}
        onClose={() => setIsConfirmingReset(false)}
      />
    </>
  );
}
