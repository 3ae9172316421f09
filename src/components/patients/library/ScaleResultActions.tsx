import type { Scale } from '@plinth/domain/content/scale';
import { SIDE_LABELS, SIDES, type Side } from '@plinth/domain/records/labels';
import { buildScaleResult } from '@plinth/domain/records/scale-result';
import type { ScaleScore } from '@plinth/domain/scales/scoring';
import { router } from 'expo-router';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState } from 'react';
import { View } from 'react-native';
import { LeaveGuard } from '@/components/shell/LeaveGuard';
import { Button, Card, Chip, Text } from '@/components/ui';
import { useAttachResult } from '@/lib/records/use-attach-result';

interface ScaleResultActionsProps {
  scale: Scale;
  score: ScaleScore;
  /** When absent, the patient is chosen on the next screen, which is behind the lock. */
  patientId?: string;
}

export function ScaleResultActions({ scale, score, patientId }: ScaleResultActionsProps) {
  const [side, setSide] = useState<Side | null>(null);
  const { attachResult, isSaved } = useAttachResult();

  function submitResult(): void {
    if (patientId) return attachResult(patientId, buildScaleResult(scale, score, side));
    router.navigate({
      pathname: '/patient/attach',
      params: { scaleId: scale.id, answers: score.optionIndexes.join('-'), side: side ?? '' },
    });
  }

  return (
    <Card className="gap-3">
      {scale.isSided && (
        <>
          <Text variant="strong">Which side did you assess?</Text>
          <View role="radiogroup" aria-label="Side" className="flex-row gap-2">
            {SIDES.map((option) => (
              <Chip
                key={option}
                role="radio"
                label={SIDE_LABELS[option]}
                isSelected={option === side}
                onPress={() => setSide(option)}
              />
            ))}
          </View>
        </>
      )}
      <Button
        icon={Paperclip}
        label={patientId ? 'Save to the record' : 'Attach to a patient'}
        disabled={scale.isSided && side === null}
        onPress={submitResult}
      />
      {patientId ? <LeaveGuard hasUnsavedWork={!isSaved} /> : null}
    </Card>
  );
}
