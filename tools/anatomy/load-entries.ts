import { anatomyItemSchema, type AnatomyItem } from '@plinth/domain/content/anatomy';
import { assertValidContent, listEntries, SourceReader } from '../content/source-reader';
import { CONTENT_SOURCE_DIRECTORY } from '../directories';

export function loadEntries(): AnatomyItem[] {
  const reader = new SourceReader(CONTENT_SOURCE_DIRECTORY);
  const collection = reader.readDirectory('anatomy', anatomyItemSchema);
  assertValidContent(reader.errors);
  return listEntries(collection);
}
