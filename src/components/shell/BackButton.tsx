import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { IconButton } from '@/components/ui';
import { navigateBack } from '@/lib/navigation';

export function BackButton() {
  return <IconButton icon={ChevronLeft} label="Back" onPress={navigateBack} />;
}
