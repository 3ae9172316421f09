import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

/** A refusal. The app shows `message` to the user and branches on `code`. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const { statusCode = 500, message } = error;
  if (error instanceof HttpError) return reply.code(statusCode).send({ code: error.code, message });
  if (statusCode < 500) return reply.code(statusCode).send({ code: 'invalid_request', message });

  request.log.error({ err: error }, 'Request failed');
  return reply
    .code(500)
    .send({ code: 'internal_error', message: 'Something went wrong on our side. Try again.' });
}
