import { CONTENT_OUTPUT_DIRECTORY, CONTENT_SOURCE_DIRECTORY } from '../directories';
import { buildPack } from './build-pack';

const { files, sizeBytes } = await buildPack(CONTENT_SOURCE_DIRECTORY, CONTENT_OUTPUT_DIRECTORY);
console.log(`Content pack: ${files.length} files, ${(sizeBytes / 1e6).toFixed(1)} MB`);
