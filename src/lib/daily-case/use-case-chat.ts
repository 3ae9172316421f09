import {
  MAX_PREVIOUS_QUESTIONS,
  type CaseChatReply,
  type CaseQuestion,
} from '@plinth/domain/case-chat/case-chat';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useAccount } from '../account/context';
import { useChat } from '../hooks/use-chat';
import { flushCaseAnswers } from './answer-queue';

interface CaseExchange {
  question: string;
  reply: CaseChatReply;
}

/** The conversation about the case of `date`. It is kept in memory until the app closes. */
export function useCaseChat(date: string) {
  const account = useAccount();
  const queryKey = ['case-chat', date];
  const { data: exchanges = [] } = useQuery<CaseExchange[]>({
    queryKey,
    queryFn: skipToken,
    gcTime: Infinity,
  });

  const chat = useChat(async ({ text: question }) => {
    // The server refuses questions until it has the answer, which may have been given offline.
    await flushCaseAnswers(account);
    const previousQuestions = exchanges
      .slice(-MAX_PREVIOUS_QUESTIONS)
      .map((exchange) => exchange.question);
    const body: CaseQuestion = { date, question, previousQuestions };
    const reply = await account.api.post<CaseChatReply>('/ai/case-chat', body);
    account.queryClient.setQueryData<CaseExchange[]>(queryKey, (previous = []) => [
      ...previous,
      { question, reply },
    ]);
    return reply.text;
  });
  return { exchanges, chat };
}
