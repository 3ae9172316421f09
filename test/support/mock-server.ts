import multipart from '@fastify/multipart';
import Fastify from 'fastify';

/** Serves `POST /v1/<endpoint>` on a free loopback port, and records every request. */
export async function startMockServer(endpoint: string) {
  const requests: { headers: Record<string, unknown>; body: any }[] = [];
  let response: { status: number; body: unknown } | null = null;

  const server = Fastify({ forceCloseConnections: true });
  await server.register(multipart, { attachFieldsToBody: 'keyValues' });
  server.post(`/v1/${endpoint}`, ({ headers, body }, reply) => {
    requests.push({ headers, body });
    if (response) reply.code(response.status).send(response.body);
  });

  return {
    baseUrl: `${await server.listen({ host: '127.0.0.1', port: 0 })}/v1`,
    requests,
    setResponse(status: number, body: unknown) {
      response = { status, body };
    },
    stopResponding() {
      response = null;
    },
    close: () => server.close(),
  };
}
