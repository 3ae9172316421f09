import type { Catalogue } from '@plinth/domain/pack/catalogue';
import { CATALOGUE_PATH } from '@plinth/domain/pack/paths';
import { listSearchDocuments } from '@plinth/domain/search/documents';
import { buildTextIndex } from '@plinth/domain/search/text-index';
import { useQuery } from '@tanstack/react-query';
import { useAccount } from '../account/context';
import { createPackQuery } from '../content/queries';

/** Built when a screen first needs it, so never on Home, and rebuilt when the catalogue changes. */
export function useTextIndex() {
  const account = useAccount();
  return useQuery({
    queryKey: ['pack', CATALOGUE_PATH, 'text-index'],
    async queryFn({ client }) {
      const catalogue = await client.fetchQuery(
        createPackQuery<Catalogue>(account, CATALOGUE_PATH),
      );
      return buildTextIndex(listSearchDocuments(catalogue));
    },
    staleTime: Infinity,
    gcTime: Infinity,
    structuralSharing: false,
  });
}
