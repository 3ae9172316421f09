import { SERVER_LEXICON_PATH } from '@plinth/domain/content/lexicon';
import type { Content } from '../../content/load-content';
import { createJsonFile, type OutputFile } from '../output-file';
import { buildIntentFiles } from './build-intent-files';
import { buildLexicon } from './build-lexicon';

/** Returns the server files of the clinical AI. */
export function buildClinicalFiles(content: Content): OutputFile[] {
  const { topics, pathologies, tests, scales, anatomy, glossary } = content;
  const corpus = [topics, pathologies, tests, scales, anatomy, glossary]
    .flat()
    .map(({ entry }) => entry);
  const lexicon = buildLexicon(content, corpus);
  return [
    createJsonFile(SERVER_LEXICON_PATH, lexicon, 'server'),
    ...buildIntentFiles(content, lexicon),
  ];
}
