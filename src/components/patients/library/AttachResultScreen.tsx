import { SIDES } from '@plinth/domain/records/labels';
import { buildScaleResult } from '@plinth/domain/records/scale-result';
import { scoreScale } from '@plinth/domain/scales/scoring';
import { router } from 'expo-router';
import { NotFoundState } from '@/components/shell/NotFound';
import { Screen } from '@/components/shell/Screen';
import { QueryState } from '@/components/ui';
import { useLibraryEntry } from '@/lib/library/queries';
import { useAttachResult } from '@/lib/records/use-attach-result';
import { PatientList } from '../PatientList';

export type AttachResultParams = {
  scaleId: string;
  /** The chosen option indexes, joined by "-". */
  answers?: string;
  side?: string;
};

export function AttachResultScreen({ scaleId, answers, side }: AttachResultParams) {
  const { attachResult } = useAttachResult();
  const optionIndexes = answers?.split('-').map(Number) ?? [];
  const validSide = SIDES.find((option) => option === side) ?? null;
  return (
    <Screen title="Attach to a patient">
      <QueryState query={useLibraryEntry('scale', scaleId)}>
        {(scale) => {
          const score = scale && scoreScale(scale, optionIndexes);
          if (!score) return <NotFoundState />;
          return (
            <PatientList
              onCreate={() => router.navigate('/patient/new?from=attach')}
              onSelect={(patient) =>
                attachResult(patient.id, buildScaleResult(scale, score, validSide))
              }
            />
          );
        }}
      </QueryState>
    </Screen>
  );
}
