import { SERVER_LEXICON_PATH } from '@plinth/domain/content/lexicon';
import type { Catalogue } from '@plinth/domain/pack/catalogue';
import type { Library } from '@plinth/domain/pack/library';
import type { Content } from '../../content/load-content';
import { createJsonFile, type OutputFile } from '../output-file';
import { buildIndexFiles } from './build-index-files';
import { buildIntentFiles } from './build-intent-files';
import { buildLexicon } from './build-lexicon';
import { selectClinicalSources } from './sources';

/** Returns the server files of the clinical AI. */
export function buildClinicalFiles(
  content: Content,
  library: Library,
  catalogue: Catalogue,
): OutputFile[] {
  const sources = selectClinicalSources(content, library, catalogue);
  const lexicon = buildLexicon(sources);
  return [
    createJsonFile(SERVER_LEXICON_PATH, lexicon, 'server'),
    ...buildIndexFiles(sources, lexicon),
    ...buildIntentFiles(content, lexicon),
  ];
}
