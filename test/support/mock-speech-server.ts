import multipart from '@fastify/multipart';
import Fastify from 'fastify';

/** Starts a transcription server on a free loopback port. It records every request. */
export async function startMockSpeechServer() {
  const requests: { headers: Record<string, unknown>; body: any }[] = [];
  let response: { status: number; body: unknown } | null = null;

  const server = Fastify({ forceCloseConnections: true });
  await server.register(multipart, { attachFieldsToBody: 'keyValues' });
  server.post('/v1/audio/transcriptions', ({ headers, body }, reply) => {
    requests.push({ headers, body });
    if (response) reply.code(response.status).send(response.body);
  });

  /** Also clears `requests`. With null, the server stops responding. */
  function setResponse(nextResponse: typeof response) {
    requests.length = 0;
    response = nextResponse;
  }

  return {
    baseUrl: `${await server.listen({ host: '127.0.0.1', port: 0 })}/v1`,
    requests,
    setResponse,
    setText: (text: string) => setResponse({ status: 200, body: { text } }),
    close: () => server.close(),
  };
}
