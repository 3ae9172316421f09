import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { phoneBackgroundSync } from '@/lib/services/phone-background-sync';
import { phoneFiles } from '@/lib/services/phone-files';
import { phonePrinter } from '@/lib/services/phone-printer';
import { phoneSecrets } from '@/lib/services/phone-secrets';
import { phoneSharing } from '@/lib/services/phone-sharing';
import { phoneTemporaryFiles } from '@/lib/services/phone-temporary-files';
import type { Services } from '@/lib/services/types';
import { blankAds } from './stand-ins/blank-ads';
import { browserFiles } from './stand-ins/browser-files';
import { browserPrinter } from './stand-ins/browser-printer';
import { browserSecrets } from './stand-ins/browser-secrets';
import { browserSharing } from './stand-ins/browser-sharing';
import { browserTemporaryFiles } from './stand-ins/browser-temporary-files';
import { localBilling } from './stand-ins/local-billing';
import { timerBackgroundSync } from './stand-ins/timer-background-sync';

declare global {
  /** Set in the page by dev/server/web-build.ts. */
  var PLINTH_API_PORT: number | undefined;
}

const isBrowser = Platform.OS === 'web';
// The API runs on the machine that serves the bundle.
const apiHost = isBrowser ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
const apiPort = globalThis.PLINTH_API_PORT ?? process.env.EXPO_PUBLIC_API_PORT;

export const devServices: Services = {
  apiUrl: `http://${apiHost}:${apiPort}`,
  secrets: isBrowser ? browserSecrets : phoneSecrets,
  files: isBrowser ? browserFiles : phoneFiles,
  backgroundSync: isBrowser ? timerBackgroundSync : phoneBackgroundSync,
  sharing: isBrowser ? browserSharing : phoneSharing,
  temporaryFiles: isBrowser ? browserTemporaryFiles : phoneTemporaryFiles,
  printer: isBrowser ? browserPrinter : phonePrinter,
  billing: localBilling,
  ads: blankAds,
};
