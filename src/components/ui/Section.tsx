import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Heading } from './Text';

export function Section({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View className="gap-2.5 pt-1">
      <Heading>{title}</Heading>
      {children}
    </View>
  );
}
