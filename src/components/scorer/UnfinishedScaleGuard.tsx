import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';
import { ConfirmSheet } from '@/components/ui';

/** Asks before the screen is left while `isActive`. */
export function UnfinishedScaleGuard({ isActive }: { isActive: boolean }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));

  function leaveScreen(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmSheet
      title="Leave this scale?"
      message="It is not finished, and the answers so far will be lost."
      confirmLabel="Leave"
      isOpen={blockedAction !== null}
      onConfirm={leaveScreen}
      onClose={() => setBlockedAction(null)}
    />
  );
}
