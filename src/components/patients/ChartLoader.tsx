import type { PatientChart } from '@plinth/domain/records/chart';
import type { ReactNode } from 'react';
import { NotFoundState } from '@/components/shell/NotFound';
import { Screen } from '@/components/shell/Screen';
import { QueryState } from '@/components/ui';
import { useChart } from '@/lib/records/queries';

interface ChartLoaderProps {
  patientId: string;
  /** Returns the whole screen. */
  children(chart: PatientChart): ReactNode;
}

/** Shows a loading, error or not-found screen until the patient's records are read. */
export function ChartLoader({ patientId, children }: ChartLoaderProps) {
  const query = useChart(patientId);
  if (query.data) return children(query.data);
  return (
    <Screen title="Patient">
      <QueryState query={query}>{() => <NotFoundState />}</QueryState>
    </Screen>
  );
}
