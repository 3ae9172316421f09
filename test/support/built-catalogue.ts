import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Catalogue } from '@plinth/domain/pack/catalogue';
import { CATALOGUE_PATH } from '@plinth/domain/pack/paths';
import { CONTENT_OUTPUT_DIRECTORY } from '../../tools/directories';

export function readBuiltCatalogue(): Catalogue {
  return JSON.parse(
    readFileSync(path.join(CONTENT_OUTPUT_DIRECTORY, 'pack', CATALOGUE_PATH), 'utf8'),
  );
}
