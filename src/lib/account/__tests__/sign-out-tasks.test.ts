import { delay } from 'es-toolkit/promise';
import { SIGN_OUT_TASK_TIMEOUT_MS } from '../sign-out-tasks';
import { createSignedInDevice } from './signed-in-device';

/** Starts a sign-out that waits for `task`, and returns the session `elapsedMs` later. */
async function signOutWithTask(task: () => Promise<unknown>, elapsedMs: number) {
  const { session, account } = await createSignedInDevice();
  jest.useFakeTimers();
  account.signOutTasks.addTask(task);
  void session.signOut();
  await jest.advanceTimersByTimeAsync(elapsedMs);
  return session;
}

afterEach(() => jest.useRealTimers());

test('the account stays open while a task is running', async () => {
  const session = await signOutWithTask(() => delay(1000), 999);

  expect(session.getState().account).not.toBeNull();
});

test('a task that rejects does not prevent the sign-out', async () => {
  const session = await signOutWithTask(() => Promise.reject(new Error('Disk is full')), 0);

  expect(session.getState().account).toBeNull();
});

test('a task that never settles does not prevent the sign-out', async () => {
  const session = await signOutWithTask(() => new Promise(() => {}), SIGN_OUT_TASK_TIMEOUT_MS);

  expect(session.getState().account).toBeNull();
});
