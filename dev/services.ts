import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { phoneFiles } from '@/lib/services/phone-files';
import { phoneSecrets } from '@/lib/services/phone-secrets';
import type { Services } from '@/lib/services/types';
import { blankAds } from './stand-ins/blank-ads';
import { browserFiles } from './stand-ins/browser-files';
import { browserSecrets } from './stand-ins/browser-secrets';
import { localBilling } from './stand-ins/local-billing';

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
  billing: localBilling,
  ads: blankAds,
};
