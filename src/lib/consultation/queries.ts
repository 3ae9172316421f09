import type { ConsultationRecord, SavedConsultation } from '@plinth/domain/ai/consultation';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useAccount } from '../account/context';

const SAVED_CONSULTATIONS_KEY = ['consultations'];

export function useSavedConsultations() {
  const { api } = useAccount();
  return useQuery({
    queryKey: SAVED_CONSULTATIONS_KEY,
    queryFn: () => api.get<{ consultations: SavedConsultation[] }>('/consultations'),
    select: ({ consultations }) => consultations,
  });
}

export function useSaveConsultation(id: string) {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (record: ConsultationRecord) =>
      api.request({ method: 'PUT', url: `/consultations/${id}`, data: record }),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: SAVED_CONSULTATIONS_KEY }),
  });
}

export function useDeleteConsultation() {
  const { api } = useAccount();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id: string) => api.delete(`/consultations/${id}`),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: SAVED_CONSULTATIONS_KEY }),
  });
}
