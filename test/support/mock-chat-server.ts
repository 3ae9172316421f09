import Fastify from 'fastify';

/** A minimal successful reply of the chat-completions protocol. */
export function createCompletion(content: string | null, finishReason = 'stop') {
  return {
    object: 'chat.completion',
    choices: [{ index: 0, message: { role: 'assistant', content }, finish_reason: finishReason }],
  };
}

/** Starts a chat-completions server on a free loopback port. It records every request. */
export async function startMockChatServer() {
  const requests: { headers: Record<string, unknown>; body: any }[] = [];
  let response: { status: number; body: unknown } | null = null;

  const server = Fastify({ forceCloseConnections: true });
  server.post('/v1/chat/completions', ({ headers, body }, reply) => {
    requests.push({ headers, body });
    if (response) reply.code(response.status).send(response.body);
  });

  return {
    baseUrl: `${await server.listen({ host: '127.0.0.1', port: 0 })}/v1`,
    requests,
    setResponse(status: number, body: unknown) {
      response = { status, body };
    },
    /** Answers with a completion whose content is `reply` as JSON. */
    setReply(reply: object) {
      response = { status: 200, body: createCompletion(JSON.stringify(reply)) };
    },
    stopResponding() {
      response = null;
    },
    close: () => server.close(),
  };
}
