import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Root } from '@/Root';
import { devServices } from './services';

registerRootComponent(() => <Root services={devServices} />);
