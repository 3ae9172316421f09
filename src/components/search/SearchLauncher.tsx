import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { Pressable } from 'react-native';
import { Icon, Text } from '@/components/ui';

/** Looks like a search field, and opens the Search screen. */
export function SearchLauncher() {
  return (
    <Pressable
      role="button"
      onPress={() => router.navigate('/search')}
      className="min-h-12 flex-row items-center gap-2 rounded-md border border-line-strong bg-surface px-3 active:opacity-70"
    >
      <Icon icon={Search} color="muted" size={18} />
      <Text color="muted" numberOfLines={1} className="flex-1">
        Search or ask a question
      </Text>
    </Pressable>
  );
}
