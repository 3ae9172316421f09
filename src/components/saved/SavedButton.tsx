import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { IconButton } from '@/components/ui';

export function SavedButton() {
  return <IconButton icon={Bookmark} label="Saved" onPress={() => router.navigate('/saved')} />;
}
