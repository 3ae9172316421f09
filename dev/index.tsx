import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { runBackgroundSync } from '@/lib/account/background-sync';
import { Root } from '@/Root';
import { devServices } from './services';

devServices.backgroundSync.defineTask(() => runBackgroundSync(devServices));
registerRootComponent(() => <Root services={devServices} />);
