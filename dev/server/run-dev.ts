import { networkInterfaces } from 'node:os';
import { runExpo } from '../../tools/run-expo';
import { API_PORT, APP_PORT } from './settings';
import { startApi } from './start-api';
import { DEV_PROJECT_DIRECTORY } from './web-build';

const lanInterface = Object.values(networkInterfaces())
  .flat()
  .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);

await startApi();
console.log(`Browser:     http://localhost:${APP_PORT}`);
console.log(`Phone:       exp://${lanInterface?.address ?? 'localhost'}:${APP_PORT} in Expo Go`);
const { exitCode } = await runExpo(DEV_PROJECT_DIRECTORY, ['start', '--port', String(APP_PORT)], {
  EXPO_PUBLIC_API_PORT: String(API_PORT),
  // A lazy chunk's URL cannot reach src/, which is outside dev/, so import() would fail on a phone.
  EXPO_NO_METRO_LAZY: '1',
});
process.exit(exitCode);
