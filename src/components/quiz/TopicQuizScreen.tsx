import type { TopicSummary } from '@plinth/domain/pack/catalogue';
import type { QuizItem } from '@plinth/domain/pack/quiz';
import { createTopicQuiz } from '@plinth/domain/study/questions';
import type { QuizAnswer } from '@plinth/domain/study/round';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { NotFoundState } from '@/components/shell/NotFound';
import { Screen } from '@/components/shell/Screen';
import { NextTopicCard } from '@/components/summaries/NextTopicCard';
import { Button, QueryState } from '@/components/ui';
import { useAccount } from '@/lib/account/context';
import { useCatalogue, useSubjectQuiz } from '@/lib/content/queries';
import { QuizResult } from './QuizResult';
import { QuizRound } from './QuizRound';

function TopicQuiz({ topicId, subjectItems }: { topicId: string; subjectItems: QuizItem[] }) {
  const { study } = useAccount();
  const [items, setItems] = useState(() => createTopicQuiz(subjectItems, topicId));
  const [answers, setAnswers] = useState<QuizAnswer[] | null>(null);

  function finishQuiz(quizAnswers: QuizAnswer[]): void {
    setAnswers(quizAnswers);
    study.path.completeActivity({ kind: 'topic-quiz', topicId });
  }

  function restartQuiz(): void {
    setItems(createTopicQuiz(subjectItems, topicId));
    setAnswers(null);
  }

  if (!answers) return <QuizRound items={items} onFinish={finishQuiz} />;
  return (
    <QuizResult answers={answers}>
      <Button variant="secondary" icon={RotateCcw} label="Try again" onPress={restartQuiz} />
      <NextTopicCard topicId={topicId} />
    </QuizResult>
  );
}

function TopicQuizLoader({ topic }: { topic: TopicSummary }) {
  return (
    <QueryState query={useSubjectQuiz(topic.subjectId)}>
      {(items) => <TopicQuiz topicId={topic.id} subjectItems={items} />}
    </QueryState>
  );
}

export function TopicQuizScreen({ topicId }: { topicId: string }) {
  const catalogueQuery = useCatalogue();
  const topic = catalogueQuery.data?.topics.find(({ id }) => id === topicId);
  return (
    <Screen title={topic?.title ?? 'Topic quiz'}>
      <QueryState query={catalogueQuery}>
        {() => (topic ? <TopicQuizLoader topic={topic} /> : <NotFoundState />)}
      </QueryState>
    </Screen>
  );
}
