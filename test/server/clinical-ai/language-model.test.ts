import { afterAll, expect, test } from 'vitest';
import { createChatCompletionsClient } from '../../../server/src/ai/chat-completions-client';
import { startFileServer } from '../../support/file-server';
import { startMockChatServer } from '../../support/mock-chat-server';

const chatServer = await startMockChatServer();
afterAll(chatServer.close);
const server = await startFileServer({
  languageModel: createChatCompletionsClient({ baseUrl: chatServer.baseUrl }),
});
const user = await server.createUser();

async function getAnswer(findings = '45M outer elbow pain on gripping for 6/52') {
  return (await user.request('POST', '/ai/consult', { findings })).body;
}

test('adds the reasoning of the model and labels the answer', async () => {
  chatServer.setReply({ reasoning: 'Gripping loads the extensors.', additionalPathologyIds: [] });
  expect(await getAnswer()).toMatchObject({
    reasoning: 'Gripping loads the extensors.',
    source: 'language-model',
  });
});

test('adds only pathologies that exist', async () => {
  chatServer.setReply({
    reasoning: 'Consider more.',
    additionalPathologyIds: ['gout', 'invented'],
  });
  const { hypotheses } = await getAnswer();
  expect(hypotheses.filter(({ source }) => source === 'language-model')).toMatchObject([
    { pathologyId: 'gout' },
  ]);
});

test.each([
  ['an all-clear', 'There are no red flags here.'],
  ['a link', 'See https://example.com'],
])('discards a reply that contains %s', async (_title, reasoning) => {
  chatServer.setReply({ reasoning, additionalPathologyIds: [] });
  expect(await getAnswer()).toMatchObject({ reasoning: null, source: 'library' });
});

test('does not let the model change an answer with a red flag', async () => {
  chatServer.setReply({ reasoning: 'A simple strain.', additionalPathologyIds: [], redFlags: [] });
  expect(await getAnswer('LBP with saddle numbness')).toMatchObject({
    redFlags: [{ id: 'cauda-equina' }],
    reasoning: null,
  });
});

test('answers from the library when the model fails', async () => {
  chatServer.setResponse(503, { error: { message: 'Loading model' } });
  expect((await getAnswer()).source).toBe('library');
});

test('answers from the library when the model times out', async () => {
  chatServer.stopResponding();
  expect((await getAnswer()).source).toBe('library');
});
