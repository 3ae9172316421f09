import type { FastifyRequest } from 'fastify';
import { HttpError } from './errors';

// PostgreSQL cannot store NUL in `text`, or an unpaired surrogate in `jsonb`.
const INVALID_CHARACTER = /[\0\p{Surrogate}]/u;

function containsInvalidText(value: unknown): boolean {
  if (typeof value === 'string') return INVALID_CHARACTER.test(value);
  if (typeof value !== 'object' || value === null || ArrayBuffer.isView(value)) return false;
  return Object.entries(value).some(
    ([key, child]) => INVALID_CHARACTER.test(key) || containsInvalidText(child),
  );
}

/** Runs after validation and checks only the parts with a schema, whose depth is bounded. */
export async function rejectInvalidText(request: FastifyRequest): Promise<void> {
  const body = request.routeOptions.schema?.body && request.body;
  if (containsInvalidText([body, request.query, request.params])) {
    throw new HttpError(400, 'invalid_text', 'The text contains a character that cannot be saved.');
  }
}
