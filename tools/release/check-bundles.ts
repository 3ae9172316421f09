// Exports the production JavaScript bundles for iOS and Android and checks what they contain.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { loadContent } from '../content/load-content';
import { CONTENT_SOURCE_DIRECTORY } from '../directories';
import { exportNativeBundles, getBundleDirectory, PLATFORMS } from './export-bundles';

const FORBIDDEN_SOURCE = /^\/(dev|test|tools|server|content|build)\//;

/** Returns one run of plain words from each paid topic. Such a run survives minification as is. */
function listPaidPhrases(): string[] {
  return loadContent(CONTENT_SOURCE_DIRECTORY)
    .content.topics.filter(({ entry }) => !entry.isSample)
    .flatMap(({ entry }) => /[a-z ]{50}/.exec(entry.body) ?? []);
}

function findBundleErrors(platform: string, paidPhrases: string[]): string[] {
  const directory = getBundleDirectory(platform);
  const bundleFile = path.join(
    directory,
    readdirSync(directory).find((name) => name.endsWith('.js')) ?? '',
  );
  const bundle = readFileSync(bundleFile, 'utf8');
  const { sources } = JSON.parse(readFileSync(`${bundleFile}.map`, 'utf8')) as {
    sources: string[];
  };
  return [
    // Guards FORBIDDEN_SOURCE against a change in the source map's path format.
    ...(sources.includes('/src/Root.tsx') ? [] : ['the source map does not list /src/Root.tsx']),
    ...sources
      .filter((source) => FORBIDDEN_SOURCE.test(source))
      .map((source) => `contains ${source}`),
    ...paidPhrases
      .filter((phrase) => bundle.includes(phrase))
      .map((phrase) => `contains paid text "${phrase}"`),
  ].map((message) => `${platform} bundle: ${message}`);
}

await exportNativeBundles(['--no-bytecode', '--source-maps']);

const paidPhrases = listPaidPhrases();
const errors = PLATFORMS.flatMap((platform) => findBundleErrors(platform, paidPhrases));
for (const error of errors) console.error(error);
console.log(`Bundle check: ${errors.length} errors`);
process.exitCode = errors.length > 0 ? 1 : 0;
