import type { Page } from '@playwright/test';
import { createJsonFile } from '../../../tools/pack/output-file';
import { createManifest } from '../../../tools/pack/write-pack';
import { readPackJson } from '../../support/built-pack';

/** Gives `page` the built pack with `value` as the free file `packPath`. Returns its manifest entry. */
export async function replacePackFile(page: Page, packPath: string, value: unknown) {
  const file = createJsonFile(packPath, value, 'free');
  const [packFile] = createManifest([file]).files;
  const manifest = readPackJson('manifest.json');
  manifest.files = [...manifest.files.filter((other) => other.path !== packPath), packFile];

  await page.route('**/pack/manifest', (route) => route.fulfill({ json: manifest }));
  await page.route(`**/pack/files/${packPath}`, (route) => route.fulfill({ body: file.body }));
  return packFile;
}
