import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { getErrorMessage, hasErrorCode } from '@/lib/api/errors';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry(): void;
  /** Shown below the offline message. */
  offlineHint?: string;
}

export function ErrorState({ error, onRetry, offlineHint }: ErrorStateProps) {
  const isOffline = hasErrorCode(error, 'offline');
  return (
    <EmptyState
      icon={isOffline ? WifiOff : CircleAlert}
      tone={isOffline ? 'warning' : 'danger'}
      title={getErrorMessage(error)}
      description={isOffline ? offlineHint : undefined}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
