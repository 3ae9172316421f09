import type { PublicScenario, SimulatorSession } from '@plinth/domain/simulator/session';
import { chunk } from 'es-toolkit/array';
import { ExchangeView, ReplyBubble, type ChatExchange } from '@/components/chat/ChatBubble';
import { Text } from '@/components/ui';

export function Introduction({ scenario }: { scenario: PublicScenario }) {
  return (
    <>
      <Text variant="small" color="muted" className="px-4 text-center">
        {scenario.setting}
      </Text>
      <ReplyBubble sender="Patient" text={scenario.openingLine} />
    </>
  );
}

/** After the opening line, the messages alternate between the user and the patient. */
export function listExchanges({ messages }: SimulatorSession): ChatExchange[] {
  return chunk(messages.slice(1), 2).map(([question, reply]) => ({
    question: question!.text,
    reply: <ReplyBubble sender="Patient" text={reply!.text} />,
  }));
}

export function Conversation({ session }: { session: SimulatorSession }) {
  return (
    <>
      <Introduction scenario={session.scenario} />
      {listExchanges(session).map((exchange, index) => (
        <ExchangeView key={index} {...exchange} />
      ))}
    </>
  );
}
