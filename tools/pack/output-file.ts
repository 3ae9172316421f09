import { createHash } from 'node:crypto';

export interface OutputFile {
  path: string;
  body: Buffer;
  /** `server` files are written outside the pack and are never served. */
  access: 'free' | 'paid' | 'server';
}

export function createJsonFile(
  path: string,
  value: unknown,
  access: OutputFile['access'],
): OutputFile {
  return { path, body: Buffer.from(JSON.stringify(value)), access };
}

export function computeSha256(data: Buffer | string): string {
  return createHash('sha256').update(data).digest('hex');
}
