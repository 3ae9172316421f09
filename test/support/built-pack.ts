import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Catalogue } from '@plinth/domain/pack/catalogue';
import { CATALOGUE_PATH } from '@plinth/domain/pack/paths';
import { CONTENT_OUTPUT_DIRECTORY } from '../../tools/directories';

export function readPackText(packPath: string): string {
  return readFileSync(path.join(CONTENT_OUTPUT_DIRECTORY, 'pack', packPath), 'utf8');
}

export function readPackJson(packPath: string) {
  return JSON.parse(readPackText(packPath));
}

export function readBuiltCatalogue(): Catalogue {
  return readPackJson(CATALOGUE_PATH);
}
