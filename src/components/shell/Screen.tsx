import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Heading } from '@/components/ui';
import { BackButton } from './BackButton';
import { OfflineBanner } from './OfflineBanner';

interface ScreenFrameProps extends PropsWithChildren {
  topBar?: ReactNode;
  /** Pinned above the keyboard and the home bar. */
  footer?: ReactNode;
  /** The tab bar already covers the bottom inset. */
  hasTabBar?: boolean;
}

/** Applies safe areas, keyboard avoidance, the offline banner and the maximum page width. */
export function ScreenFrame({ topBar, footer, hasTabBar, children }: ScreenFrameProps) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const padding = {
    paddingTop: top,
    paddingLeft: left,
    paddingRight: right,
    paddingBottom: hasTabBar ? 0 : bottom,
  };
  return (
    <View className="flex-1 bg-page" style={padding}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className="w-full max-w-page flex-1 self-center">
          {topBar}
          <OfflineBanner />
          <View className="flex-1">{children}</View>
          {footer ? <View className="gap-2 border-t border-line p-gutter">{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

interface ScreenProps extends PropsWithChildren {
  title: string;
  /** Icon buttons at the end of the top bar. */
  actions?: ReactNode;
  footer?: ReactNode;
}

/** A pushed screen. Its child is a `ScreenScroll` or a list. */
export function Screen({ title, actions, ...props }: ScreenProps) {
  const topBar = (
    <View className="min-h-14 flex-row items-center px-1.5">
      <BackButton />
      <Heading level={1} numberOfLines={1} className="flex-1 px-1">
        {title}
      </Heading>
      {actions}
    </View>
  );
  return <ScreenFrame topBar={topBar} {...props} />;
}

export function ScreenScroll(props: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="gap-gutter px-gutter pb-8 pt-2"
      {...props}
    />
  );
}
