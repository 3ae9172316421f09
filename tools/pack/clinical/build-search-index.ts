import { createTextAnalyzer } from '@plinth/domain/clinical-text/analyzer';
import type { Lexicon } from '@plinth/domain/content/lexicon';
import { buildTermMatrix } from '../../../server/src/retrieval/term-matrix';
import { listTerms, type Term } from '../../../server/src/retrieval/terms';
import type { SearchIndexFile } from '../../../server/src/search/search-index';
import { countTerms, type Field } from './count-terms';
import { listDocumentSources } from './search-documents';
import type { ClinicalSources } from './sources';

export function buildSearchIndex(sources: ClinicalSources, lexicon: Lexicon): SearchIndexFile {
  const { analyzeText } = createTextAnalyzer(lexicon);
  const { analyzeText: analyzeWords } = createTextAnalyzer({ ...lexicon, concepts: [] });

  // Long text is indexed by word only, which keeps the build fast and the index small.
  function extractTerms(text: string, { isLongText }: Field): Term[] {
    if (!isLongText) return listTerms(analyzeText(text));
    return listTerms(analyzeWords(text)).filter(({ kind }) => kind === 'word');
  }

  const documentSources = listDocumentSources(sources);
  return {
    documents: documentSources.map(({ document }) => document),
    matrix: buildTermMatrix(documentSources.map(({ fields }) => countTerms(fields, extractTerms))),
    layTerms: sources.layTerms,
  };
}
