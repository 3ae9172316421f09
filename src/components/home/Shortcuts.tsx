import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { View } from 'react-native';
import { Card, Icon, Text } from '@/components/ui';

const SHORTCUTS = [
  {
    title: 'Simulator',
    detail: 'Interview a virtual patient',
    icon: MessagesSquare,
    href: '/simulator',
  },
  {
    title: 'Consultation',
    detail: 'Get red flags and hypotheses',
    icon: ClipboardList,
    href: '/consultation',
  },
] as const;

export function Shortcuts() {
  return (
    <View className="flex-row gap-2.5">
      {SHORTCUTS.map(({ title, detail, icon, href }) => (
        <Card key={href} isFlush className="flex-1 gap-1 p-3" onPress={() => router.navigate(href)}>
          <View className="flex-row flex-wrap items-center gap-x-1.5">
            <Icon icon={icon} color="info" size={18} />
            <Text variant="label">{title}</Text>
          </View>
          <Text variant="small" color="muted">
            {detail}
          </Text>
        </Card>
      ))}
    </View>
  );
}
