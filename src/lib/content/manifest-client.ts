import { manifestSchema, type Manifest } from '@plinth/domain/pack/manifest';
import type { ApiClient } from '../api/client';
import { hasErrorCode } from '../api/errors';

/** Fetches the server's manifest and caches it in memory. */
export function createManifestClient(api: ApiClient) {
  let cachedManifest: Manifest | undefined;

  async function fetchManifest(): Promise<Manifest> {
    const body = await api.get('/pack/manifest', { knownVersion: cachedManifest?.version });
    // The body is empty when `knownVersion` is current.
    if (body || !cachedManifest) cachedManifest = manifestSchema.parse(body);
    return cachedManifest;
  }

  /** Runs `action` with the cached manifest, and once more with a fresh one if that was stale. */
  async function runWithManifest<Result>(
    action: (manifest: Manifest) => Promise<Result>,
  ): Promise<Result> {
    try {
      return await action(cachedManifest ?? (await fetchManifest()));
    } catch (error) {
      // Both codes occur when the server's pack is newer than `cachedManifest`.
      if (!hasErrorCode(error, 'hash_mismatch') && !hasErrorCode(error, 'not_found')) throw error;
      return action(await fetchManifest());
    }
  }

  return { fetchManifest, runWithManifest };
}
