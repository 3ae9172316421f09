import { UNEXPECTED_ERROR_MESSAGE } from '@/constants/messages';

/** An error whose `message` is written for the user. `code` is the server's, or `offline`. */
export class AppError extends Error {
  constructor(
    readonly code: string,
    message: string,
    readonly httpStatus?: number,
  ) {
    super(message);
  }
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof AppError && error.code === code;
}

export function getErrorMessage(error: unknown): string {
  return error instanceof AppError ? error.message : UNEXPECTED_ERROR_MESSAGE;
}
