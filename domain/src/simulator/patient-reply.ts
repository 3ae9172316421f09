import type { Scenario } from '../content/scenario';
import {
  isClinicalIntent,
  isHistoryArea,
  type AnswerableIntent,
  type ClinicalIntent,
  type ConversationIntent,
} from './intents';
import { NEGATIVE_SCREENING_ANSWERS } from './negative-answers';
import { listAnsweredIntents, type Exchange } from './session';

/** Stops one message that lists every area from earning a full score. */
export const MAX_ANSWERS_PER_MESSAGE = 3;

// The replies below are used for every scenario, so each must also suit a parent or carer.
const TOO_MANY_QUESTIONS_REPLY = "Sorry, that's a lot at once. What else did you want to know?";

export const NOT_UNDERSTOOD_REPLIES = [
  "Sorry, I'm not sure what you mean. Could you put it another way?",
  "I didn't quite follow that. What would you like to know?",
  "You've lost me there. Could you ask it more simply?",
];

const CONVERSATION_REPLIES: Record<Exclude<ConversationIntent, 'presenting-complaint'>, string> = {
  greeting: 'Hello. Thank you for making the time.',
  consent: 'Yes, that is fine. Ask whatever you need to.',
  'open-prompt': "I'm not sure what matters and what doesn't. What would you like to know?",
  acknowledgement: 'All right.',
  examination: 'Could we finish talking it through first? Ask me anything else that you need.',
  name: 'The details should all be on the form you have there.',
};

export function getClinicalAnswer(scenario: Scenario, intent: ClinicalIntent): string {
  if (isHistoryArea(intent)) return scenario.answers[intent];
  return scenario.screeningAnswers[intent] ?? NEGATIVE_SCREENING_ANSWERS[intent];
}

/** Builds the patient's reply to a message with `intents`, from their answers and nothing else. */
export function createPatientReply(
  scenario: Scenario,
  previousExchanges: Exchange[],
  intents: AnswerableIntent[],
): Pick<Exchange, 'reply' | 'answeredIntents'> {
  if (intents.length === 0) {
    const replyIndex = previousExchanges.length % NOT_UNDERSTOOD_REPLIES.length;
    return { reply: NOT_UNDERSTOOD_REPLIES[replyIndex]!, answeredIntents: [] };
  }
  const previousIntents = listAnsweredIntents(previousExchanges);

  function getAnswer(intent: AnswerableIntent): string {
    if (intent === 'presenting-complaint') return scenario.openingLine;
    if (!isClinicalIntent(intent)) return CONVERSATION_REPLIES[intent];
    const answer = getClinicalAnswer(scenario, intent);
    return previousIntents.includes(intent) ? `As I said: ${answer}` : answer;
  }

  const acceptedIntents = intents.slice(0, MAX_ANSWERS_PER_MESSAGE);
  const answers = acceptedIntents.map(getAnswer);
  if (intents.length > acceptedIntents.length) answers.push(TOO_MANY_QUESTIONS_REPLY);
  return { reply: answers.join(' '), answeredIntents: acceptedIntents.filter(isClinicalIntent) };
}
