import { startMockServer } from './mock-server';

/** A minimal successful reply of the chat-completions protocol. */
export function createCompletion(content: string | null, finishReason = 'stop') {
  return {
    object: 'chat.completion',
    choices: [{ index: 0, message: { role: 'assistant', content }, finish_reason: finishReason }],
  };
}

export async function startMockChatServer() {
  const server = await startMockServer('chat/completions');
  return {
    ...server,
    /** Answers with a completion whose content is `reply` as JSON. */
    setReply: (reply: object) => server.setResponse(200, createCompletion(JSON.stringify(reply))),
  };
}
