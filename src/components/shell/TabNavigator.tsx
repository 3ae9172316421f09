import { Tabs } from 'expo-router/js-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import House from 'lucide-react-native/icons/house';
import Layers from 'lucide-react-native/icons/layers';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Users from 'lucide-react-native/icons/users';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconComponent } from '@/components/ui';
import { TYPE_SCALE } from '@/constants/theme';
import { usePalette } from '@/lib/theme/ThemeScope';

const TAB_BAR_HEIGHT = 60;

const TABS = [
  { name: 'index', title: 'Home', icon: House },
  { name: 'summaries', title: 'Summaries', icon: BookOpen },
  { name: 'library', title: 'Library', icon: LibraryBig },
  { name: 'study', title: 'Study', icon: Layers },
  { name: 'patients', title: 'Patients', icon: Users },
];

function TabIcon({ icon, isFocused }: { icon: IconComponent; isFocused: boolean }) {
  return (
    <View
      className={`h-7 w-12 items-center justify-center rounded-full ${isFocused ? 'bg-accent-soft' : 'bg-surface'}`}
    >
      <Icon icon={icon} color={isFocused ? 'accent' : 'muted'} />
    </View>
  );
}

export function TabNavigator() {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarActiveTintColor: palette.accent,
        tabBarInactiveTintColor: palette.muted,
        // The negative margin lets "Summaries" fit one fifth of a 320 pt screen.
        tabBarLabelStyle: {
          ...TYPE_SCALE.caption,
          letterSpacing: -0.3,
          marginHorizontal: -5,
          maxWidth: 96,
        },
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + bottom,
          paddingTop: 2,
          backgroundColor: palette.surface,
          borderColor: palette.line,
        },
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarIcon: ({ focused }) => <TabIcon icon={icon} isFocused={focused} />,
          }}
        />
      ))}
    </Tabs>
  );
}
