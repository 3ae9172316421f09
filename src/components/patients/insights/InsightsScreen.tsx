import type { Hypothesis } from '@plinth/domain/ai/consultation';
import { buildInsightsRequest, type Insights } from '@plinth/domain/ai/insights';
import type { PatientChart } from '@plinth/domain/records/chart';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { ConsultationResult, TextSection } from '@/components/consultation/ConsultationResult';
import { Screen, ScreenScroll } from '@/components/shell/Screen';
import { QueryState } from '@/components/ui';
import { useAccount } from '@/lib/account/context';
import { AddToRecordButton } from './AddToRecordButton';
import { ExerciseSuggestions } from './ExerciseSuggestions';

export function InsightsScreen({ chart }: { chart: PatientChart }) {
  const { api, records } = useAccount();
  const request = buildInsightsRequest(chart);
  const query = useQuery({
    queryKey: ['insights', request],
    queryFn: () => api.post<Insights>('/ai/insights', request),
    // Accepting a hypothesis changes the request, and must not replace the screen with a skeleton.
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    // Clinical text leaves memory with the screen.
    gcTime: 0,
  });

  function renderAcceptButton({ name }: Hypothesis) {
    const { hypotheses } = chart.patient.fields;
    return (
      <AddToRecordButton
        label="Accept"
        addedLabel="In the record"
        itemName={name}
        isAdded={hypotheses.includes(name)}
        addItem={() => records.updateRecord(chart.patient, { hypotheses: [...hypotheses, name] })}
      />
    );
  }

  return (
    <Screen title="AI insights">
      <QueryState query={query}>
        {(insights) => (
          <ScreenScroll>
            <ConsultationResult result={insights} renderHypothesisAction={renderAcceptButton} />
            <ExerciseSuggestions insights={insights} chart={chart} />
            <TextSection title="Summary" text={insights.summary} />
          </ScreenScroll>
        )}
      </QueryState>
    </Screen>
  );
}
