// Usage: npm run content:check -- [path...]. With paths, only errors below them are reported.
import path from 'node:path';
import { checkQuality } from './check-quality';
import { checkReferences } from './check-references';
import { loadContent } from './load-content';
import { formatContentError } from './source-reader';

const prefixes = process.argv.slice(2).map((argument) => path.resolve(argument));
const { content, errors: schemaErrors } = loadContent(path.resolve('content'));
const errors = [...schemaErrors, ...checkReferences(content), ...checkQuality(content)].filter(
  ({ file }) => prefixes.length === 0 || prefixes.some((prefix) => file.startsWith(prefix)),
);

for (const error of errors) console.error(formatContentError(error));
console.log(`Content check: ${errors.length} errors`);
process.exitCode = errors.length > 0 ? 1 : 0;
