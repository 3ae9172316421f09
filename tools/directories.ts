import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
export const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache');
export const BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, 'build');
export const CONTENT_SOURCE_DIRECTORY = path.join(ROOT_DIRECTORY, 'content');
export const CONTENT_OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, 'content');
