import { setTimeout as delay } from 'node:timers/promises';
import type { TestServer } from './test-server';

const TIMEOUT_MS = 20_000;

/** Waits for a mail or SMS to `recipient`, removes it from the inbox and returns its code. */
export async function takeCode(
  { messages }: Pick<TestServer, 'messages'>,
  recipient: string,
): Promise<string> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    const index = messages.findIndex(({ to }) => to === recipient);
    if (index >= 0) return messages.splice(index, 1)[0].text.match(/\d{8}/)[0];
    await delay(20);
  }
  throw new Error(`No message to ${recipient} arrived within ${TIMEOUT_MS} ms`);
}
