import { usePalette } from '../theme/ThemeScope';

/** The `screenOptions` of a nested `Stack`, which inherits none from its parent. */
export function useStackOptions() {
  return {
    headerShown: false,
    // iOS 26 would otherwise take any drag to the right, on a flashcard or a slider, as "back".
    fullScreenGestureEnabled: false,
    contentStyle: { backgroundColor: usePalette().page },
  };
}
