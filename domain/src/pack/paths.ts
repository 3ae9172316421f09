import type { LibraryType } from './library';

export const CATALOGUE_PATH = 'catalogue.json';
/** Relative to `<contentDirectory>/server/`. */
export const SERVER_LIBRARY_PATH = 'library.json';

export const getTopicPath = (topicId: string) => `topics/${topicId}.json`;
export const getQuizPath = (subjectId: string) => `quizzes/${subjectId}.json`;
export const getLibraryPath = (type: LibraryType) => `library/${type}.json`;
