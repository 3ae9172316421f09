import AsyncStorage from '@react-native-async-storage/async-storage';
import axios from 'axios';
import { installInMemoryApi, PROFILE } from '../../../../test/native/support/in-memory-api';
import { createInMemoryServices } from '../../../../test/native/support/in-memory-services';
import { getSharedSession } from '../session';

/** Signs a Pro user in without rendering, and records the requests that the app sends. */
export async function createSignedInDevice(responses = {}) {
  const profile = { ...PROFILE, isPro: true };
  await AsyncStorage.clear();
  installInMemoryApi({
    'GET /profile': profile,
    'POST /patients/sync': { changes: [], cursor: 0, hasMore: false },
    ...responses,
  });
  const adapter = jest.spyOn(axios.defaults, 'adapter');
  const listRequests = (url: string) =>
    adapter.mock.calls.map(([config]) => config).filter((config) => config.url === url);

  const services = createInMemoryServices();
  const session = await getSharedSession(services);
  await session.signIn({ token: 'test-token', profile });
  return { services, session, account: session.getState().account, listRequests };
}
