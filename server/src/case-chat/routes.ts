import { AI_NOTICE } from '@plinth/domain/ai/notice';
import { caseQuestionSchema, type CaseChatReply } from '@plinth/domain/case-chat/case-chat';
import { CANNOT_ANSWER_TEXT } from '@plinth/domain/case-chat/answer-question';
import { joinParagraphs } from '@plinth/domain/case-chat/library-answers';
import { listRebuttals, type AnsweredCase } from '@plinth/domain/daily-case/daily-case';
import { pick } from 'es-toolkit/object';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { generateReply } from '../ai/language-model';
import { createAiRateLimitHook } from '../ai/rate-limit';
import { findAnsweredCase } from '../daily-case/queries';
import { HttpError } from '../http/errors';
import { loadCaseAnswerer } from './load-answerer';

const modelReplySchema = z.object({ explanation: z.string().trim().max(1500) });

const SYSTEM_PROMPT = `You tutor a physiotherapy student on a teaching case. The user message is \
JSON with the case, the student's question and the library's answer, which the student also sees. \
Reply with JSON whose "explanation" answers the question in at most four plain sentences, using \
only facts in the case and the library's answer. Leave it empty if they do not hold the answer.`;

function describeCase(answeredCase: AnsweredCase) {
  return {
    ...pick(answeredCase, ['patient', 'history', 'question', 'reasoning', 'management']),
    correctOption: answeredCase.options[answeredCase.correctIndex],
    chosenOption: answeredCase.options[answeredCase.chosenIndex],
    incorrectOptions: listRebuttals(answeredCase),
  };
}

export const caseChatRoutes: FastifyPluginAsyncZod = async (server) => {
  const { database, services } = server;

  server.post(
    '/ai/case-chat',
    { schema: { body: caseQuestionSchema }, preHandler: createAiRateLimitHook(database) },
    async ({ userId, body: { date, question, previousQuestions } }): Promise<CaseChatReply> => {
      const answeredCase = await findAnsweredCase(database, userId, date);
      if (!answeredCase) {
        throw new HttpError(403, 'case_unanswered', 'Answer the case first, then ask about it.');
      }
      const answerQuestion = await loadCaseAnswerer(services.contentDirectory);
      const { text, links } = answerQuestion(answeredCase, question);
      const libraryAnswer = text === CANNOT_ANSWER_TEXT ? '' : text;

      const prompt = {
        case: describeCase(answeredCase),
        previousQuestions,
        question,
        libraryAnswer,
      };
      const modelReply = await generateReply(server, modelReplySchema, [
        { role: 'system', content: SYSTEM_PROMPT },
        { role: 'user', content: JSON.stringify(prompt) },
      ]);
      if (!modelReply?.explanation) return { text, links, source: 'library', notice: AI_NOTICE };

      // The model's text is appended, so it cannot remove urgent advice from the library's answer.
      const combinedText = joinParagraphs(libraryAnswer, modelReply.explanation);
      return { text: combinedText, links, source: 'language-model', notice: AI_NOTICE };
    },
  );
};
