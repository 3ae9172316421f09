import type { FastifyServerOptions } from 'fastify';

/** Logs omit query strings and PostgreSQL's `detail` field, because both can hold user text. */
export function createLoggerOptions(level: string): FastifyServerOptions['logger'] {
  return {
    level,
    serializers: {
      req: (request) => ({ method: request.method, url: request.routeOptions.url }),
      err: ({ name, message, code, stack = '' }) => ({ type: name, message, code, stack }),
    },
  };
}
