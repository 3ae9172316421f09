import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { Text } from '@/components/ui';
import { FLOATING_SHADOW } from '@/constants/theme';
import type { ToastAction } from '@/lib/toast';

const TOP_BAR_CLEARANCE = 64;
const TAB_BAR_CLEARANCE = 84;

function renderToast({
  text1,
  isVisible,
  hide,
  props: { action },
}: ToastConfigParams<{ action?: ToastAction }>) {
  // The library keeps a hidden toast mounted, where a screen reader could still reach its action.
  if (!isVisible) return null;
  return (
    <View
      className="min-h-12 w-11/12 max-w-md flex-row items-center rounded-md bg-ink"
      style={FLOATING_SHADOW}
    >
      <Text variant="label" color="surface" className="flex-1 px-4 py-3">
        {text1}
      </Text>
      {action && (
        <Pressable
          role="button"
          // Otherwise the toast's swipe handler takes over a touch that moves by more than 2 pt.
          cancelable={false}
          onPress={() => {
            hide();
            action.onPress();
          }}
          className="min-h-12 justify-center px-4 active:opacity-70"
        >
          <Text variant="strong" color="accentSoft">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

export function ToastHost() {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Toast
      type="message"
      config={{ message: renderToast }}
      topOffset={top + TOP_BAR_CLEARANCE}
      bottomOffset={bottom + TAB_BAR_CLEARANCE}
    />
  );
}
