import { buildPatientIndex } from '@plinth/domain/records/search';
import { useQuery } from '@tanstack/react-query';
import { useAccount } from '../account/context';
import { CHART_KEY, PATIENT_LIST_KEY } from './account-records';

// The store invalidates these queries. Decrypted data leaves memory with its last screen.
const CACHE_OPTIONS = { staleTime: Infinity, gcTime: 0 };

export function usePatientIndex() {
  const { records } = useAccount();
  return useQuery({
    ...CACHE_OPTIONS,
    queryKey: PATIENT_LIST_KEY,
    queryFn: async () => buildPatientIndex(await records.listPatients()),
    structuralSharing: false,
  });
}

/** The data is null when there is no such patient. */
export function useChart(patientId: string) {
  const { records } = useAccount();
  return useQuery({
    ...CACHE_OPTIONS,
    queryKey: [...CHART_KEY, patientId],
    queryFn: () => records.getChart(patientId),
  });
}
