import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { BrandMark, Heading } from '@/components/ui';
import { useProfile } from '@/lib/account/context';
import { Avatar } from './Avatar';
import { ScreenFrame } from './Screen';

interface TabScreenProps extends PropsWithChildren {
  title: string;
  /** Icon buttons before the avatar. */
  actions?: ReactNode;
}

export function TabScreen({ title, actions, children }: TabScreenProps) {
  const { displayName } = useProfile();
  const topBar = (
    <View className="min-h-14 flex-row items-center pl-gutter pr-2.5">
      <BrandMark size={32} />
      <Heading level={1} variant="title" numberOfLines={1} className="flex-1 px-2.5">
        {title}
      </Heading>
      {actions}
      <Pressable
        role="button"
        aria-label="Profile"
        onPress={() => router.navigate('/profile')}
        className="p-1 active:opacity-70"
      >
        <Avatar name={displayName} size={36} />
      </Pressable>
    </View>
  );
  return (
    <ScreenFrame topBar={topBar} hasTabBar>
      {children}
    </ScreenFrame>
  );
}
