import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { createTextAnalyzer } from '@plinth/domain/clinical-text/analyzer';
import type { Lexicon } from '@plinth/domain/content/lexicon';
import { CONSULTATION_INDEX_PATH } from '../../../server/src/consultation/knowledge';
import { SEARCH_INDEX_PATH } from '../../../server/src/search/search-index';
import { CACHE_DIRECTORY, ROOT_DIRECTORY } from '../../directories';
import { computeSha256, createJsonFile, type OutputFile } from '../output-file';
import { buildConsultationIndex } from './build-consultation-index';
import { buildSearchIndex } from './build-search-index';
import type { ClinicalSources } from './sources';

const INDEX_CACHE_DIRECTORY = path.join(CACHE_DIRECTORY, 'clinical');
/** The code in these directories determines the output, so it is part of the cache key. */
const CODE_DIRECTORIES = [
  'domain/src/clinical-text',
  'domain/src/content',
  'domain/src/library',
  'domain/src/reader',
  'domain/src/search',
  'domain/src/text',
  'server/src/retrieval',
  'tools/content',
  'tools/pack/clinical',
];

function readCode(directory: string): string[] {
  return readdirSync(path.join(ROOT_DIRECTORY, directory))
    .filter((name) => name.endsWith('.ts'))
    .map((name) => readFileSync(path.join(ROOT_DIRECTORY, directory, name), 'utf8'));
}

/** Returns the search and consultation indexes. They are rebuilt only when their input changes. */
export function buildIndexFiles(sources: ClinicalSources, lexicon: Lexicon): OutputFile[] {
  const cacheKey = computeSha256(JSON.stringify([sources, CODE_DIRECTORIES.map(readCode)]));
  const cacheFile = path.join(INDEX_CACHE_DIRECTORY, `${cacheKey}.json`);
  if (!existsSync(cacheFile)) {
    const indexes = {
      consultation: buildConsultationIndex(sources, createTextAnalyzer(lexicon).analyzeText),
      search: buildSearchIndex(sources, lexicon),
    };
    rmSync(INDEX_CACHE_DIRECTORY, { recursive: true, force: true });
    mkdirSync(INDEX_CACHE_DIRECTORY, { recursive: true });
    // The rename keeps an interrupted build from leaving a partial cache file.
    writeFileSync(`${cacheFile}.tmp`, JSON.stringify(indexes));
    renameSync(`${cacheFile}.tmp`, cacheFile);
  }
  const { consultation, search } = JSON.parse(readFileSync(cacheFile, 'utf8'));
  return [
    createJsonFile(CONSULTATION_INDEX_PATH, consultation, 'server'),
    createJsonFile(SEARCH_INDEX_PATH, search, 'server'),
  ];
}
