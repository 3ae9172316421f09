import type { LibraryEntryByType, LibraryType } from '@plinth/domain/pack/library';
import { getLibraryPath } from '@plinth/domain/pack/paths';
import { useQuery } from '@tanstack/react-query';
import { useAccount } from '../account/context';
import { createPackQuery } from '../content/queries';

/** `data` is null when no entry of `type` has `id`. */
export function useLibraryEntry<Type extends LibraryType>(type: Type, id: string) {
  return useQuery({
    ...createPackQuery<LibraryEntryByType[Type][]>(useAccount(), getLibraryPath(type)),
    select: (entries) => entries.find((entry) => entry.id === id) ?? null,
  });
}
