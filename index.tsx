import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { runBackgroundSync } from '@/lib/account/background-sync';
import { phoneBackgroundSync } from '@/lib/services/phone-background-sync';
import { phoneFiles } from '@/lib/services/phone-files';
import { phonePrinter } from '@/lib/services/phone-printer';
import { phoneSecrets } from '@/lib/services/phone-secrets';
import { phoneSharing } from '@/lib/services/phone-sharing';
import { phoneTemporaryFiles } from '@/lib/services/phone-temporary-files';
import type { Services } from '@/lib/services/types';
import { Root } from '@/Root';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled');

const services: Services = {
  apiUrl,
  secrets: phoneSecrets,
  files: phoneFiles,
  backgroundSync: phoneBackgroundSync,
  sharing: phoneSharing,
  temporaryFiles: phoneTemporaryFiles,
  printer: phonePrinter,
};

services.backgroundSync.defineTask(() => runBackgroundSync(services));
registerRootComponent(() => <Root services={services} />);
