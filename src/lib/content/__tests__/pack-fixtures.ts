import { AppError } from '../../api/errors';
import { createPackHarness } from './pack-harness';

export const FIRST_PACK = {
  'catalogue.json': 'catalogue 1',
  'free.json': 'free 1',
  'old.json': 'old 1',
  'paid.json': 'paid 1',
};
export const SECOND_PACK = {
  'catalogue.json': 'catalogue 2',
  'free.json': 'free 1',
  'new.json': 'new 2',
  'paid.json': 'paid 2',
};
export const LARGE_PACK = Object.fromEntries(
  Array.from({ length: 50 }, (_, index) => [`${index}.json`, `file ${index}`]),
);

export function failRequestsFor(server, failingPath: string | null) {
  server.interceptFile = (path) => {
    if (path === failingPath) throw new AppError('offline', 'offline');
  };
}

export async function setUpPack(valuesByPath: Record<string, string> = FIRST_PACK) {
  const harness = createPackHarness(valuesByPath);
  return { ...harness, ...(await harness.launchApp()) };
}

export async function setUpWithReadyPack() {
  const context = await setUpPack();
  await context.pack.startDownload();
  context.server.requestedPaths = [];
  return context;
}

export async function setUpWithPausedDownload() {
  const context = await setUpPack(LARGE_PACK);
  context.server.interceptFile = (path) => {
    if (path === '10.json') void context.pack.pauseDownload();
  };
  await context.pack.startDownload();
  return context;
}
