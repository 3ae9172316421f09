import type { Game } from '@plinth/domain/study/games';
import { pickBy } from 'es-toolkit/object';
import type { Href } from 'expo-router';

export function getGameHref({ mode, ...filters }: Game): Href {
  const activeFilters = pickBy(filters, (value) => value !== undefined);
  return { pathname: '/game/[mode]', params: { mode, ...activeFilters } };
}
