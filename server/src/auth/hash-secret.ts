import { createHash } from 'node:crypto';

/** For random tokens and short-lived codes. Passwords use Argon2. */
export function hashSecret(secret: string): Buffer {
  return createHash('sha256').update(secret).digest();
}
