import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useLockState } from '@/lib/records/use-lock-state';

/**
 * Shows `fallback` while patient data is locked. Once shown, `children` stay mounted but hidden,
 * so that locking loses no typed text and no recording.
 */
export function LockGate({ fallback, children }: PropsWithChildren<{ fallback: ReactNode }>) {
  const { isHidden } = useLockState();
  const [hasBeenShown, setHasBeenShown] = useState(!isHidden);
  if (!isHidden && !hasBeenShown) setHasBeenShown(true);

  useEffect(() => {
    if (isHidden) Keyboard.dismiss();
  }, [isHidden]);

  return (
    <View className="flex-1">
      <View
        aria-hidden={isHidden}
        collapsable={false}
        style={{ flex: 1, opacity: isHidden ? 0 : 1, pointerEvents: isHidden ? 'none' : 'auto' }}
      >
        {hasBeenShown && children}
      </View>
      {isHidden && <View className="absolute inset-0 bg-page">{fallback}</View>}
    </View>
  );
}
