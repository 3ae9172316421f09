import { useEffect, type PropsWithChildren } from 'react';
import { Keyboard, Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeScope, useThemeName } from '@/lib/theme/ThemeScope';

interface ModalLayerProps extends PropsWithChildren {
  label: string;
  /** Called for Android's back button and the Escape key. */
  onClose(): void;
}

/** A modal is a separate native root, so it needs its own gesture root and colour variables. */
export function ModalLayer({ label, onClose, children }: ModalLayerProps) {
  const themeName = useThemeName();

  // A KeyboardAvoidingView in `children` does not detect a keyboard that is already open.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView onAccessibilityEscape={onClose}>
        <ThemeScope name={themeName}>{children}</ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}
