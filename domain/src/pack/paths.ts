import type { LibraryType } from './library';

export const CATALOGUE_PATH = 'catalogue.json';
/** Relative to `<contentDirectory>/server/`. */
export const SERVER_LIBRARY_PATH = 'library.json';
/** The daily cases in rotation order, with answers. It is both a paid file and a server file. */
export const CASES_PATH = 'cases.json';

export const getTopicPath = (topicId: string) => `topics/${topicId}.json`;
export const getQuizPath = (subjectId: string) => `quizzes/${subjectId}.json`;
export const getLibraryPath = (type: LibraryType) => `library/${type}.json`;
