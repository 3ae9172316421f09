import path from 'node:path';
import { BUILD_DIRECTORY, ROOT_DIRECTORY } from '../directories';
import { runExpo } from '../run-expo';

export const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, 'native');

export function getBundleDirectory(platform: string): string {
  return path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
}

/** Exports the production bundles of both platforms. `flags` are passed to `expo export`. */
export async function exportNativeBundles(flags: string[]): Promise<void> {
  const platformFlags = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  await runExpo(
    ROOT_DIRECTORY,
    ['export', ...platformFlags, ...flags, '--output-dir', OUTPUT_DIRECTORY],
    {
      EXPO_PUBLIC_API_URL: 'https://api.plinth.example',
    },
  );
}
