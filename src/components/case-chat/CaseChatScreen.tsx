import { caseQuestionSchema } from '@plinth/domain/case-chat/case-chat';
import { ReplyBubble } from '@/components/chat/ChatBubble';
import { ChatView } from '@/components/chat/ChatView';
import { NotFoundScreen } from '@/components/shell/NotFound';
import { Screen } from '@/components/shell/Screen';
import { Button, ChipRow } from '@/components/ui';
import { useCaseChat } from '@/lib/daily-case/use-case-chat';
import { ASSISTANT_NAME, CaseReply } from './CaseReply';

const SUGGESTED_QUESTIONS = [
  'Why not the others?',
  'Which tests?',
  'What treatment?',
  'What else could it be?',
  'Is it urgent?',
];

export function CaseChatScreen({ date }: { date: string }) {
  const { exchanges, chat } = useCaseChat(date);
  if (!caseQuestionSchema.shape.date.safeParse(date).success) return <NotFoundScreen />;

  const askedQuestions = exchanges.map(({ question }) => question);
  const suggestions = SUGGESTED_QUESTIONS.filter((question) => !askedQuestions.includes(question));
  const suggestionRow = chat.draft === '' && suggestions.length > 0 && (
    <ChipRow>
      {suggestions.map((question) => (
        <Button
          key={question}
          variant="secondary"
          label={question}
          disabled={chat.pendingText !== null}
          onPress={() => chat.sendText(question)}
        />
      ))}
    </ChipRow>
  );

  return (
    <Screen title="Case chat">
      <ChatView
        chat={chat}
        inputLabel="Ask about this case"
        accessory={suggestionRow}
        introduction={
          <ReplyBubble
            sender={ASSISTANT_NAME}
            text="Ask me about this case: why an option is wrong, which tests fit, how to treat it, or what a term means."
          />
        }
        exchanges={exchanges.map(({ question, reply }) => ({
          question,
          reply: <CaseReply reply={reply} />,
        }))}
      />
    </Screen>
  );
}
