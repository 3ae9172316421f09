import { useQuery, useQueryClient } from '@tanstack/react-query';
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';

const queryKey = ['microphone-permission'];

/** The permission is read again whenever the app returns, for example from Settings. */
export function useMicrophonePermission() {
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey,
    queryFn: () => getRecordingPermissionsAsync(),
  });

  async function requestPermission(): Promise<boolean> {
    if (permission?.granted) return true;
    const response = await requestRecordingPermissionsAsync();
    queryClient.setQueryData(queryKey, response);
    return response.granted;
  }

  return {
    isDenied: permission?.status === 'denied',
    canAskAgain: permission?.canAskAgain ?? true,
    requestPermission,
  };
}
