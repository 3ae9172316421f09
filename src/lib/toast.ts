import { AccessibilityInfo, Keyboard } from 'react-native';
import Toast from 'react-native-toast-message';
import { getErrorMessage } from './api/errors';

export interface ToastAction {
  label: string;
  onPress(): void;
}

export function showToast(message: string, action?: ToastAction): void {
  Toast.show({
    type: 'message',
    text1: message,
    props: { action },
    // The library lifts a bottom toast above the keyboard on iOS only.
    position: Keyboard.isVisible() ? 'top' : 'bottom',
    visibilityTime: action ? 5000 : 3500,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error));
}
