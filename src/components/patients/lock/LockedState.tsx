import { useMutation } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { EmptyState, ErrorNotice } from '@/components/ui';
import { useAccount } from '@/lib/account/context';
import { useLockState } from '@/lib/records/use-lock-state';

export function LockedState() {
  const { mutate: unlock, error } = useMutation({ mutationFn: useAccount().patientLock.unlock });
  const { canPrompt } = useLockState();
  const isFocused = useIsFocused();
  const hasPrompted = useRef(false);

  // Only once, because dismissing the prompt makes the app active again.
  useEffect(() => {
    if (!canPrompt || !isFocused || hasPrompted.current) return;
    hasPrompted.current = true;
    unlock();
  }, [canPrompt, isFocused, unlock]);

  return (
    <View className="gap-gutter p-gutter">
      <EmptyState
        icon={Lock}
        title="Patient records are locked"
        description="Use your face, fingerprint or passcode to open them."
        action={{ label: 'Unlock', onPress: unlock }}
      />
      <ErrorNotice error={error} />
    </View>
  );
}
