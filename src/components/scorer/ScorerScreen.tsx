import type { Scale } from '@plinth/domain/content/scale';
import type { ScaleScore } from '@plinth/domain/scales/scoring';
import type { ReactNode } from 'react';
import { NotFoundState } from '@/components/shell/NotFound';
import { Screen } from '@/components/shell/Screen';
import { QueryState } from '@/components/ui';
import { useLibraryEntry } from '@/lib/library/queries';
import { ScaleScorer } from './ScaleScorer';

interface ScorerScreenProps {
  scaleId: string;
  /** Rendered with the result, e.g. the action that attaches `score` to a patient. */
  renderResultActions?(score: ScaleScore, scale: Scale): ReactNode;
}

/** It has no ad slot, because the answers are a patient's. */
export function ScorerScreen({ scaleId, renderResultActions }: ScorerScreenProps) {
  return (
    <Screen title="Scale Scorer">
      <QueryState query={useLibraryEntry('scale', scaleId)}>
        {(scale) =>
          scale ? (
            <ScaleScorer
              key={scale.id}
              scale={scale}
              renderResultActions={(score) => renderResultActions?.(score, scale)}
            />
          ) : (
            <NotFoundState />
          )
        }
      </QueryState>
    </Screen>
  );
}
