// Usage: npm run content:check -- [path...]. With paths, only errors below them are reported.
import path from 'node:path';
import { checkPoses } from './check-poses';
import { checkQuality } from './check-quality';
import { checkReferences } from './check-references';
import { loadContent } from './load-content';
import { formatContentError } from './source-reader';

const prefixes = process.argv.slice(2).map((argument) => path.resolve(argument));
const { content, errors: schemaErrors } = loadContent(path.resolve('content'));
const isSelected = ({ file }: { file: string }) =>
  prefixes.length === 0 || prefixes.some((prefix) => file.startsWith(prefix));
const errors = [
  ...schemaErrors,
  ...checkReferences(content),
  ...checkQuality(content),
  // Solving a pose is slow, so only the selected exercises are solved.
  ...checkPoses(content.exercises.filter(isSelected)),
].filter(isSelected);

for (const error of errors) console.error(formatContentError(error));
console.log(`Content check: ${errors.length} errors`);
process.exitCode = errors.length > 0 ? 1 : 0;
