import { randomUUID } from 'node:crypto';
import { MAX_USER_MESSAGES } from '@plinth/domain/simulator/session';
import { afterAll, expect, test } from 'vitest';
import { createChatCompletionsClient } from '../../../server/src/ai/chat-completions-client';
import { AI_RATE_LIMIT } from '../../../server/src/ai/rate-limit';
import { loadSimulator } from '../../../server/src/simulator/load-simulator';
import { CONTENT_OUTPUT_DIRECTORY } from '../../../tools/directories';
import { readPackJson, readPackText } from '../../support/built-pack';
import { startFileServer } from '../../support/file-server';
import { startMockChatServer } from '../../support/mock-chat-server';

const PUBLIC_FIELDS = ['id', 'title', 'area', 'difficulty', 'setting', 'openingLine'];

const chatServer = await startMockChatServer();
afterAll(chatServer.close);
const server = await startFileServer({ languageModel: createChatCompletionsClient(chatServer) });
const { scenarios } = await loadSimulator(CONTENT_OUTPUT_DIRECTORY);
const scenario = scenarios.find(({ id }) => id === 'old-back-trouble-flaring');

async function startInterview() {
  const user = await server.createUser();
  const startSession = () => user.request('POST', '/ai/simulator', { scenarioId: scenario.id });
  const { body: session } = await startSession();
  const url = `/ai/simulator/${session.id}`;
  return {
    user,
    session,
    url,
    startSession,
    sendMessage: (text: string, id = randomUUID()) =>
      user.request('POST', `${url}/messages`, { id, text }),
    finishSession: () => user.request('POST', `${url}/finish`, {}),
  };
}

test('the scenario list holds only public fields and progress', async () => {
  const user = await server.createUser();

  const { body } = await user.request('GET', '/ai/scenarios');

  expect(new Set(body.scenarios.flatMap(Object.keys))).toEqual(
    new Set([...PUBLIC_FIELDS, 'activeSessionId', 'lastFinishedSessionId', 'bestScore']),
  );
});

test('an active session holds only public fields and the answers asked for', async () => {
  const { sendMessage } = await startInterview();

  const { body } = await sendMessage('Do you smoke?');

  expect(body).toEqual({
    id: expect.any(String),
    scenario: Object.fromEntries(PUBLIC_FIELDS.map((field) => [field, scenario[field]])),
    status: 'active',
    messages: [
      { role: 'patient', text: scenario.openingLine },
      { role: 'user', text: 'Do you smoke?' },
      { role: 'patient', text: scenario.answers.smoking },
    ],
    remainingMessageCount: 39,
    assessment: null,
    notice: 'Educational support, not a diagnosis',
  });
});

test('a finished session omits the hidden profile', async () => {
  const { finishSession } = await startInterview();

  expect(JSON.stringify((await finishSession()).body)).not.toContain(scenario.hiddenProfile);
});

test('no pack file holds a hidden profile', () => {
  const jsonFiles = readPackJson('manifest.json').files.filter((file) =>
    file.path.endsWith('.json'),
  );

  expect(
    jsonFiles.filter((file) => readPackText(file.path).includes(scenario.hiddenProfile)),
  ).toEqual([]);
});

test('starting a scenario again resumes its active session', async () => {
  const { sendMessage, startSession } = await startInterview();
  const { body: session } = await sendMessage('Where is it?');

  expect((await startSession()).body).toEqual(session);
});

test('the scenario list reports the best score and the new session', async () => {
  const { user, sendMessage, finishSession, startSession } = await startInterview();
  await sendMessage('Does it spread?');
  const { body: finishedSession } = await finishSession();
  const { body: activeSession } = await startSession();

  const { body } = await user.request('GET', '/ai/scenarios');

  expect(body.scenarios.find(({ id }) => id === scenario.id)).toMatchObject({
    activeSessionId: activeSession.id,
    lastFinishedSessionId: finishedSession.id,
    bestScore: finishedSession.assessment.score,
  });
});

test('a retried message is stored once', async () => {
  const { sendMessage } = await startInterview();
  const messageId = randomUUID();
  await sendMessage('Where is it?', messageId);

  expect((await sendMessage('Where is it?', messageId)).body.messages).toHaveLength(3);
});

test('a session finishes at 40 messages, even when more arrive concurrently', async () => {
  const { user, url, sendMessage } = await startInterview();

  await Promise.all(Array.from({ length: MAX_USER_MESSAGES + 3 }, () => sendMessage('Age?')));

  expect((await user.request('GET', url)).body).toMatchObject({
    status: 'finished',
    remainingMessageCount: 0,
  });
});

test('a finished session refuses messages', async () => {
  const { sendMessage, finishSession } = await startInterview();
  await finishSession();

  expect((await sendMessage('Age?')).body.code).toBe('session_finished');
});

test("another user's session is not found", async () => {
  const { url } = await startInterview();
  const otherUser = await server.createUser();

  const responses = await Promise.all([
    otherUser.request('GET', url),
    otherUser.request('POST', `${url}/messages`, { id: randomUUID(), text: 'Age?' }),
    otherUser.request('POST', `${url}/finish`, {}),
  ]);

  expect(responses.map(({ status }) => status)).toEqual([404, 404, 404]);
});

test.each([
  ['blank', '  ', 'Type a question first'],
  ['over-limit', 'a'.repeat(501), '500 characters or fewer'],
  ['NUL', 'Age\0', 'cannot be saved'],
])('a %s message is refused with its cause', async (_name, text, expectedMessage) => {
  const { sendMessage } = await startInterview();

  expect(await sendMessage(text)).toMatchObject({
    status: 400,
    body: { message: expect.stringContaining(expectedMessage) },
  });
});

test('messages count towards the AI rate limit', async () => {
  const { sendMessage } = await startInterview();
  await Promise.all(Array.from({ length: AI_RATE_LIMIT.maxCount }, () => sendMessage('Age?')));

  expect((await sendMessage('Age?')).status).toBe(429);
});

test('a language model labels a message that the classifier did not understand', async () => {
  const { sendMessage } = await startInterview();
  chatServer.setReply({ ids: ['smoking'] });

  const { body } = await sendMessage('Rauchen Sie');

  expect(body.messages.at(-1).text).toBe(scenario.answers.smoking);
});

test('an unknown label from a language model is discarded', async () => {
  const { sendMessage } = await startInterview();
  chatServer.setReply({ ids: ['hiddenProfile'] });

  const { body } = await sendMessage('Rauchen Sie');

  expect(body.messages.at(-1).text).toContain('not sure what you mean');
});
