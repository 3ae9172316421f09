import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FLOATING_SHADOW } from '@/constants/theme';
import { IconButton } from './IconButton';
import { SlidePanel } from './SlidePanel';
import { Heading } from './Text';

export interface SheetProps extends PropsWithChildren {
  title: string;
  isOpen: boolean;
  onClose(): void;
  /** Pass false when the sheet's controls change the page behind it. */
  hasScrim?: boolean;
  /** Pinned above the keyboard while `children` scroll. */
  footer?: ReactNode;
}

/** A bottom sheet. iOS presents one modal at a time, so do not open one sheet from another. */
export function Sheet({ title, isOpen, onClose, hasScrim, footer, children }: SheetProps) {
  const insets = useSafeAreaInsets();
  return (
    <SlidePanel
      edge="bottom"
      label={title}
      isOpen={isOpen}
      onClose={onClose}
      hasScrim={hasScrim}
      style={{
        flexShrink: 1,
        width: '100%',
        maxWidth: 560,
        alignSelf: 'center',
        marginTop: insets.top + 48,
      }}
    >
      {(dismissGesture) => (
        <View
          className="shrink rounded-t-lg border border-b-0 border-line bg-surface"
          style={[FLOATING_SHADOW, { paddingBottom: insets.bottom }]}
        >
          <GestureDetector gesture={dismissGesture}>
            <View collapsable={false}>
              <View className="mt-2 h-1 w-10 self-center rounded-full bg-line" />
              <View className="flex-row items-center pl-5 pr-2">
                <Heading className="flex-1">{title}</Heading>
                <IconButton icon={X} label="Close" color="muted" onPress={onClose} />
              </View>
            </View>
          </GestureDetector>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="gap-4 px-5 pb-5 pt-2"
          >
            {children}
          </ScrollView>
          {footer ? <View className="px-5 pb-5">{footer}</View> : null}
        </View>
      )}
    </SlidePanel>
  );
}
