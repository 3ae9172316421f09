export const CATALOGUE_PATH = 'catalogue.json';

export const getTopicPath = (topicId: string) => `topics/${topicId}.json`;
export const getQuizPath = (subjectId: string) => `quizzes/${subjectId}.json`;
