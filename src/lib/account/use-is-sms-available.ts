import type { CodeChannel } from '@plinth/domain/account/credentials';
import { useQuery } from '@tanstack/react-query';
import { useSession } from './context';

/** False until the server has confirmed that it can send codes by SMS. */
export function useIsSmsAvailable(): boolean {
  const { publicApi } = useSession();
  const { data } = useQuery({
    queryKey: ['code-channels'],
    queryFn: () => publicApi.get<{ channels: CodeChannel[] }>('/auth/code/channels'),
    staleTime: Infinity,
  });
  return data?.channels.includes('sms') ?? false;
}
