import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { createTextAnalyzer } from '@plinth/domain/clinical-text/analyzer';
import { SERVER_LEXICON_PATH, type Lexicon } from '@plinth/domain/content/lexicon';
import type { Library } from '@plinth/domain/pack/library';
import { SERVER_LIBRARY_PATH } from '@plinth/domain/pack/paths';
import { memoize } from 'es-toolkit/function';

export async function readServerFile<Data>(contentDirectory: string, file: string): Promise<Data> {
  return JSON.parse(await readFile(path.join(contentDirectory, 'server', file), 'utf8'));
}

// Each loads on first use, once per `contentDirectory`, so that start-up does not wait for it.
export const loadLibrary = memoize((contentDirectory: string) =>
  readServerFile<Library>(contentDirectory, SERVER_LIBRARY_PATH),
);

export const loadTextAnalyzer = memoize(async (contentDirectory: string) => {
  const lexicon = await readServerFile<Lexicon>(contentDirectory, SERVER_LEXICON_PATH);
  const { analyzeText, analyzeTextAsync } = createTextAnalyzer(lexicon);
  return {
    /** Blocks the event loop, so it is only for a search query or a chat message. */
    analyzeText,
    analyzeTextAsync: (text: string) => analyzeTextAsync(text, setImmediate),
  };
});
