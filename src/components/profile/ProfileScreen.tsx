import { router } from 'expo-router';
import Crown from 'lucide-react-native/icons/crown';
import LogOut from 'lucide-react-native/icons/log-out';
import { View } from 'react-native';
import { Avatar } from '@/components/shell/Avatar';
import { Screen, ScreenScroll } from '@/components/shell/Screen';
import { Button, Card, Heading, IconTile, ListRow, Text } from '@/components/ui';
import { useProfile, useSession } from '@/lib/account/context';

export function ProfileScreen() {
  const { displayName, email, isPro } = useProfile();
  const { signOut } = useSession();
  return (
    <Screen title="Profile">
      <ScreenScroll>
        <Card className="flex-row items-center gap-3">
          <Avatar name={displayName} size={56} />
          <View className="flex-1">
            <Heading>{displayName}</Heading>
            <Text variant="small" color="muted">
              {email}
            </Text>
          </View>
        </Card>
        <Card isFlush>
          <ListRow
            leading={<IconTile icon={Crown} tone="warning" />}
            title="Plinth Pro"
            detail={isPro ? 'Active' : 'Every topic, offline, with no ads'}
            onPress={() => router.push('/paywall')}
          />
        </Card>
        <Button variant="secondary" icon={LogOut} label="Sign out" onPress={signOut} />
      </ScreenScroll>
    </Screen>
  );
}
