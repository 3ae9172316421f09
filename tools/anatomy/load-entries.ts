import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { anatomyItemSchema, type AnatomyItem } from '@plinth/domain/content/anatomy';
import { parse } from 'yaml';
import { ENTRY_DIRECTORY } from './output/paths';

export function loadEntries(): AnatomyItem[] {
  return readdirSync(ENTRY_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.yaml'))
    .map((fileName) => readFileSync(path.join(ENTRY_DIRECTORY, fileName), 'utf8'))
    .flatMap((source) => anatomyItemSchema.array().parse(parse(source)));
}
