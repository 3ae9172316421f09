/** Like `Promise.all`, except that it rejects only after every promise has settled. */
export async function waitForAll(promises: Promise<unknown>[]): Promise<void> {
  await Promise.allSettled(promises);
  await Promise.all(promises);
}
