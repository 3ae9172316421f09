import { CANNOT_ANSWER_TEXT } from '@plinth/domain/case-chat/answer-question';
import { gradeAnswer, listRebuttals } from '@plinth/domain/daily-case/daily-case';
import { afterAll, describe, expect, test } from 'vitest';
import { createChatCompletionsClient } from '../../server/src/ai/chat-completions-client';
import { loadCaseAnswerer } from '../../server/src/case-chat/load-answerer';
import { CONTENT_OUTPUT_DIRECTORY } from '../../tools/directories';
import { getDate, ROTATION } from '../support/daily-case';
import { startFileServer } from '../support/file-server';
import { startMockChatServer } from '../support/mock-chat-server';

const chatServer = await startMockChatServer();
afterAll(chatServer.close);
const server = await startFileServer({ languageModel: createChatCompletionsClient(chatServer) });
const answerQuestion = await loadCaseAnswerer(CONTENT_OUTPUT_DIRECTORY);

/** Every case, answered with its first incorrect option. */
const cases = ROTATION.map((version) =>
  gradeAnswer(version, getDate(), version.correctIndex === 0 ? 1 : 0),
);
const kneeCase = cases.find(({ id }) => id === 'judo-knee-will-not-straighten');

describe('for every case', () => {
  test('"why not" with an option gives the rebuttal of that option', () => {
    for (const answeredCase of cases) {
      for (const { option, rebuttal } of listRebuttals(answeredCase)) {
        const { text } = answerQuestion(answeredCase, `why not ${option.toLowerCase()}?`);
        expect(text).toBe(`Why not “${option}”: ${rebuttal}`);
      }
    }
  });

  test('"why not this option" gives the rebuttal of the chosen option', () => {
    for (const answeredCase of cases) {
      expect(answerQuestion(answeredCase, 'why not this option').text).toContain(
        answeredCase.rebuttals[0],
      );
    }
  });

  test('"which test" links the tests of the case', () => {
    for (const answeredCase of cases) {
      const { links } = answerQuestion(answeredCase, 'which test should I use here');
      const testIds = links.filter(({ type }) => type === 'test').map(({ id }) => id);
      expect(testIds).toEqual(answeredCase.testIds.slice(0, 3));
    }
  });

  test('"what treatment" gives the management of the case', () => {
    for (const answeredCase of cases) {
      expect(answerQuestion(answeredCase, 'what treatment would you give').text).toContain(
        answeredCase.management,
      );
    }
  });
});

test.each([
  ['part of an option', 'why wouldnt you just manipulate it', 'Why not “Manipulation of the knee'],
  ['the position of an option', "what's wrong with the third option", 'Why not “Twelve weeks'],
  ['the correct option', 'why a surgeon?', 'is the correct answer'],
  ['an option, without "why"', 'could it not just need stretching', 'Why not “Prolonged'],
  ['a test', 'how do you do the Lachman test', 'Positive result:'],
  ['a term', 'what does haemarthrosis mean', 'Haemarthrosis:'],
  ['another pathology', 'what are the symptoms of gout', 'Gout, symptoms'],
  ['a diagnosis that is not an option', 'why not gout', 'not one of the options'],
])('a question that names %s gets a fitting answer', (_name, question, expectedText) => {
  expect(answerQuestion(kneeCase, question).text).toContain(expectedText);
});

test.each([
  'what dose of morphine is safe',
  'what is the capital of Peru',
  'what is a zorblax',
  'how long until he is back at judo',
  'qwerty',
])('"%s" is admitted to be unanswerable', (question) => {
  expect(answerQuestion(kneeCase, question).text).toBe(CANNOT_ANSWER_TEXT);
});

test('a question about tests quotes the investigations of the case', () => {
  const shoulderCase = cases.find(({ id }) => id === 'both-shoulders-in-a-fortnight');

  expect(answerQuestion(shoulderCase, 'what bloods would you order').text).toContain(
    'for blood tests',
  );
});

describe('POST /ai/case-chat', () => {
  const askAboutTreatment = (user) =>
    user.request('POST', '/ai/case-chat', { date: getDate(), question: 'What treatment?' });

  async function createUserWithAnswer() {
    const user = await server.createUser();
    const { body } = await user.request('POST', '/case/answer', {
      date: getDate(),
      chosenIndex: 0,
    });
    return { user, libraryAnswer: answerQuestion(body, 'What treatment?') };
  }

  test('is refused before the case is answered', async () => {
    expect((await askAboutTreatment(await server.createUser())).body.code).toBe('case_unanswered');
  });

  test("appends a language model's explanation to the library's answer", async () => {
    const { user, libraryAnswer } = await createUserWithAnswer();
    chatServer.setReply({ explanation: 'In short, act on the findings.' });

    expect((await askAboutTreatment(user)).body).toMatchObject({
      text: `${libraryAnswer.text}\n\nIn short, act on the findings.`,
      source: 'language-model',
    });
  });

  test("returns the library's answer when the language model fails", async () => {
    const { user, libraryAnswer } = await createUserWithAnswer();
    chatServer.setResponse(503, { error: { message: 'Loading model' } });

    expect((await askAboutTreatment(user)).body).toMatchObject({
      ...libraryAnswer,
      source: 'library',
    });
  });
});
