import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Crown from 'lucide-react-native/icons/crown';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserPen from 'lucide-react-native/icons/user-pen';
import UserX from 'lucide-react-native/icons/user-x';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Avatar } from '@/components/shell/Avatar';
import { Screen, ScreenScroll } from '@/components/shell/Screen';
import { Button, Heading, Section, SegmentedControl, Text } from '@/components/ui';
import { useAccount, useProfile, useSession } from '@/lib/account/context';
import { useIsSmsAvailable } from '@/lib/account/use-is-sms-available';
import { SettingsGroup, type SettingsLink } from './SettingsGroup';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function ProfileScreen() {
  const { displayName, email, phoneNumber, isPro } = useProfile();
  const { signOut } = useSession();
  const { preferences } = useAccount();
  const theme = useStore(preferences, (state) => state.theme);
  const isSmsAvailable = useIsSmsAvailable();

  const generalLinks: SettingsLink[] = [
    {
      title: 'Edit profile',
      detail: 'Name, role and interests',
      href: '/settings/profile',
      icon: UserPen,
    },
    {
      title: 'Plinth Pro',
      detail: isPro ? 'Active' : 'Every topic, offline, with no ads',
      href: '/paywall',
      icon: Crown,
      tone: 'warning',
    },
    { title: 'Offline settings', href: '/settings/offline', icon: CloudDownload, tone: 'info' },
    { title: 'About', href: '/settings/about', icon: Info },
  ];
  const accountLinks: SettingsLink[] = [
    { title: 'Change password', href: '/settings/password', icon: KeyRound },
    {
      title: 'Phone number',
      detail: phoneNumber ?? 'For sign-in codes by text',
      href: '/settings/phone',
      icon: Smartphone,
      isHidden: !isSmsAvailable && !phoneNumber,
    },
    { title: 'Export my data', href: '/settings/export', icon: Share },
    { title: 'Delete my account', href: '/settings/delete', icon: UserX, tone: 'danger' },
  ];

  return (
    <Screen title="Profile">
      <ScreenScroll>
        <View className="flex-row items-center gap-3 pb-1">
          <Avatar name={displayName} size={56} />
          <View className="flex-1">
            <Heading variant="title">{displayName}</Heading>
            <Text variant="small" color="muted">
              {email}
            </Text>
          </View>
        </View>
        <SettingsGroup links={generalLinks} />
        <Section title="Theme">
          <SegmentedControl
            label="Theme"
            options={THEME_OPTIONS}
            value={theme}
            onChange={(value) => preferences.setState({ theme: value })}
          />
        </Section>
        <Section title="Account">
          <SettingsGroup links={accountLinks} />
        </Section>
        <Button variant="secondary" icon={LogOut} label="Sign out" onPress={signOut} />
      </ScreenScroll>
    </Screen>
  );
}
