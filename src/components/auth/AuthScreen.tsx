import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { ScreenFrame, ScreenScroll } from '@/components/shell/Screen';
import { BrandMark, Card, Heading, Text } from '@/components/ui';

interface AuthScreenProps extends PropsWithChildren {
  title: string;
  subtitle: string;
  /** Secondary actions below the form. */
  links: ReactNode;
}

export function AuthScreen({ title, subtitle, links, children }: AuthScreenProps) {
  return (
    <ScreenFrame>
      <ScreenScroll contentContainerClassName="w-full max-w-md grow justify-center gap-5 self-center px-gutter py-6">
        <View className="items-center gap-2 px-2">
          <BrandMark size={64} />
          <Heading level={1} variant="display" className="pt-2 text-center">
            {title}
          </Heading>
          <Text color="muted" className="text-center">
            {subtitle}
          </Text>
        </View>
        <Card>
          <View className="gap-4 p-1">{children}</View>
        </Card>
        <View className="gap-1">{links}</View>
      </ScreenScroll>
    </ScreenFrame>
  );
}
