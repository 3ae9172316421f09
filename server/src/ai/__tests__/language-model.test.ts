import { afterAll, describe, expect, test, vi } from 'vitest';
import { z } from 'zod';
import { createCompletion, startMockChatServer } from '../../../../test/support/mock-chat-server';
import { createChatCompletionsClient } from '../chat-completions-client';
import { generateReply, type ChatMessage } from '../language-model';

const chatServer = await startMockChatServer();
afterAll(chatServer.close);

const languageModel = createChatCompletionsClient({
  baseUrl: `${chatServer.baseUrl}/`,
  model: 'test-model',
  apiKey: 'test-key',
});
const messages: ChatMessage[] = [{ role: 'user', content: 'Knee pain' }];
const CONTENT = '{"text":"Rest"}';

describe('the chat-completions client', () => {
  const completeChat = (signal = new AbortController().signal) =>
    languageModel.completeChat({ messages, jsonSchema: { type: 'object' }, signal });

  test('sends the model, the messages, the reply schema and the key', async () => {
    chatServer.setReply({});
    await completeChat();
    expect(chatServer.requests.at(-1)).toMatchObject({
      headers: { authorization: 'Bearer test-key' },
      body: {
        model: 'test-model',
        messages,
        stream: false,
        response_format: { type: 'json_schema', json_schema: { schema: { type: 'object' } } },
      },
    });
  });

  test.each([
    ['llama.cpp', { ...createCompletion(CONTENT), timings: { predicted_n: 9 } }],
    [
      'Ollama',
      {
        system_fingerprint: 'fp_ollama',
        choices: [{ message: { content: CONTENT }, finish_reason: null }],
      },
    ],
    [
      'vLLM',
      {
        choices: [
          {
            message: { content: CONTENT, tool_calls: [] },
            logprobs: null,
            finish_reason: 'stop',
            stop_reason: null,
          },
        ],
      },
    ],
  ])('reads a reply in the format of %s', async (_serverName, body) => {
    chatServer.setResponse(200, body);
    expect(await completeChat()).toBe(CONTENT);
  });

  test.each([
    [
      'llama.cpp while loading',
      503,
      { error: { code: 503, message: 'Loading model', type: 'unavailable_error' } },
    ],
    [
      'Ollama without the model',
      404,
      { error: { message: 'model not found', type: 'not_found_error', param: null, code: null } },
    ],
    [
      'vLLM with a long prompt',
      400,
      {
        object: 'error',
        message: 'Too long: Knee pain',
        type: 'BadRequestError',
        param: null,
        code: 400,
      },
    ],
  ])('reports only the status of an error from %s', async (_title, status, body) => {
    chatServer.setResponse(status, body);
    await expect(completeChat()).rejects.toThrow(
      new Error(`Chat completion failed with status ${status}`),
    );
  });

  test('rejects a truncated reply', async () => {
    chatServer.setResponse(200, createCompletion('{"text":"Re', 'length'));
    await expect(completeChat()).rejects.toThrow('truncated');
  });

  test('rejects a reply without content', async () => {
    chatServer.setResponse(200, createCompletion(null));
    await expect(completeChat()).rejects.toThrow('no message content');
  });

  test('rejects when the signal aborts', async () => {
    chatServer.stopResponding();
    await expect(completeChat(AbortSignal.timeout(50))).rejects.toThrow('timeout');
  });
});

describe('generateReply', () => {
  const schema = z.object({ text: z.string() });
  const log = { warn: vi.fn() };
  const server: any = { services: { languageModel }, log };

  test('returns a reply that matches the schema', async () => {
    chatServer.setReply({ text: 'Rest' });
    expect(await generateReply(server, schema, messages)).toEqual({ text: 'Rest' });
  });

  test('returns null for a reply that does not match the schema', async () => {
    chatServer.setReply({ text: 7 });
    expect(await generateReply(server, schema, messages)).toBeNull();
  });

  test('returns null when no model is configured', async () => {
    expect(await generateReply({ ...server, services: {} }, schema, messages)).toBeNull();
  });

  test('keeps the text of an unparsable reply out of the log', async () => {
    chatServer.setResponse(200, createCompletion('Knee pain is common'));
    await generateReply(server, schema, messages);
    expect(log.warn).toHaveBeenLastCalledWith({ reason: 'Invalid reply' }, expect.any(String));
  });
});
