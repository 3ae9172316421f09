import type { ItemReference, ItemType } from '@plinth/domain/content/vocabulary';
import { openPersistedStore } from './persisted-store';

export interface Favourite {
  itemType: ItemType;
  itemId: string;
  /** Copied from the item, so the Saved screen does not need the catalogue. */
  title: string;
  createdAt: string;
}

export function matchesItem(favourite: Favourite, item: ItemReference): boolean {
  return favourite.itemType === item.type && favourite.itemId === item.id;
}

export async function openFavouritesStore(prefix: string) {
  const store = await openPersistedStore<{ favourites: Favourite[] }>(
    { name: `${prefix}/favourites`, version: 1 },
    { favourites: [] },
  );

  function toggleFavourite(item: ItemReference, title: string): void {
    store.setState(({ favourites }) => {
      const others = favourites.filter((favourite) => !matchesItem(favourite, item));
      if (others.length < favourites.length) return { favourites: others };
      const createdAt = new Date().toISOString();
      return {
        favourites: [{ itemType: item.type, itemId: item.id, title, createdAt }, ...others],
      };
    });
  }

  return { ...store, toggleFavourite };
}
