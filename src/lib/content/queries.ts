import type { Catalogue } from '@plinth/domain/pack/catalogue';
import { CATALOGUE_PATH, getQuizPath, getTopicPath } from '@plinth/domain/pack/paths';
import type { QuizItem } from '@plinth/domain/pack/quiz';
import type { TopicDocument } from '@plinth/domain/reader/document';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { useAccount } from '../account/context';
import type { Account } from '../account/open-account';

// A content sync invalidates the key ['pack', path], so these queries do not expire by time.

export function createPackQuery<Value>(account: Account, path: string) {
  return queryOptions({
    queryKey: ['pack', path],
    queryFn: () => account.content.readJson<Value>(path),
    staleTime: Infinity,
    structuralSharing: false,
  });
}

export function usePackFile<Value>(path: string) {
  return useQuery(createPackQuery<Value>(useAccount(), path));
}

export function usePackFileUri(path: string) {
  const { content } = useAccount();
  return useQuery({
    queryKey: ['pack', path, 'uri'],
    queryFn: () => content.getUri(path),
    staleTime: Infinity,
  });
}

export const useCatalogue = () => usePackFile<Catalogue>(CATALOGUE_PATH);
export const useTopic = (topicId: string) => usePackFile<TopicDocument>(getTopicPath(topicId));
export const useSubjectQuiz = (subjectId: string) =>
  usePackFile<QuizItem[]>(getQuizPath(subjectId));
