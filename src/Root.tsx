import { ExpoRoot } from 'expo-router';
import { ServicesContext } from './lib/account/context';
import type { Services } from './lib/services/types';

const routes = require.context('./app');

export function Root({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}
