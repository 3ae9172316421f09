import { loadTextAnalyzer } from '../../server/src/pack/server-files';
import { CONTENT_OUTPUT_DIRECTORY } from '../../tools/directories';

/** The analyzer with the real lexicon, from the built pack. */
export const { analyzeText, analyzeTextAsync } = await loadTextAnalyzer(CONTENT_OUTPUT_DIRECTORY);
