import { readFileSync } from 'node:fs';
import path from 'node:path';
import axios from 'axios';

export const PACK_DIRECTORY = path.join(__dirname, '../../../build/content/pack');

export const PROFILE = {
  id: 'test-user',
  email: 'student@example.com',
  displayName: 'Student',
  role: 'student',
  interests: ['biomechanics'],
  isPro: false,
  streak: 0,
  bestStreak: 0,
  lastCaseDate: null,
};

function readPackResponse(url: string) {
  if (url === '/pack/manifest')
    return JSON.parse(readFileSync(path.join(PACK_DIRECTORY, 'manifest.json'), 'utf8'));
  return new Uint8Array(readFileSync(path.join(PACK_DIRECTORY, url.replace('/pack/files/', ''))))
    .buffer;
}

/**
 * Answers the app's requests with the built pack and with `responses`, keyed like "GET /profile".
 * Any other request fails as it would offline.
 */
export function installInMemoryApi(responses: Record<string, unknown>) {
  axios.defaults.adapter = async (config) => {
    const key = `${config.method.toUpperCase()} ${config.url}`;
    const data = config.url.startsWith('/pack/') ? readPackResponse(config.url) : responses[key];
    if (data === undefined) throw new Error(`No response is defined for "${key}"`);
    return { data, status: 200, statusText: 'OK', headers: {}, config };
  };
}
