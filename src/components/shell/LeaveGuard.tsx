import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';
import { ConfirmSheet } from '@/components/ui';

interface LeaveGuardProps {
  hasUnsavedWork: boolean;
  /** Tried first. The user is asked only when it is absent or rejects. */
  saveWork?(): Promise<unknown>;
  onDiscard?(): void;
}

/** Intercepts the back button, the back gesture and Android's back key while work is unsaved. */
export function LeaveGuard({ hasUnsavedWork, saveWork, onDiscard }: LeaveGuardProps) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedWork, ({ data: { action } }) => {
    if (!saveWork) return setBlockedAction(action);
    saveWork().then(
      () => navigation.dispatch(action),
      () => setBlockedAction(action),
    );
  });

  function leaveScreen(): void {
    setBlockedAction(null);
    onDiscard?.();
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmSheet
      title="Leave without saving?"
      message="Your latest changes have not been saved."
      confirmLabel="Discard changes"
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      onConfirm={leaveScreen}
    />
  );
}
