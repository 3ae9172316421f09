import type { ItemReference } from '@plinth/domain/content/vocabulary';
import { selectionAsync } from 'expo-haptics';
import Star from 'lucide-react-native/icons/star';
import { useStore } from 'zustand';
import { IconButton } from '@/components/ui';
import { useAccount } from '@/lib/account/context';
import { matchesItem } from '@/lib/stores/favourites-store';

export function FavouriteButton({ item, title }: { item: ItemReference; title: string }) {
  const store = useAccount().favourites;
  const isFavourite = useStore(store, ({ favourites }) =>
    favourites.some((favourite) => matchesItem(favourite, item)),
  );
  return (
    <IconButton
      icon={Star}
      label={isFavourite ? 'Remove from favourites' : 'Add to favourites'}
      color={isFavourite ? 'warning' : 'ink'}
      isFilled={isFavourite}
      onPress={() => {
        void selectionAsync();
        store.toggleFavourite(item, title);
      }}
    />
  );
}
