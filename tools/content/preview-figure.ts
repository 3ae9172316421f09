import { readFileSync, writeFileSync } from 'node:fs';
import { renderSvg } from './render-svg';

const [inputFile, outputFile] = process.argv.slice(2);
if (!inputFile || !outputFile) {
  console.error('Usage: npm run content:figure -- <input.svg> <output.png>');
  process.exit(1);
}
writeFileSync(outputFile, renderSvg(readFileSync(inputFile, 'utf8'), 720, '#ffffff'));
