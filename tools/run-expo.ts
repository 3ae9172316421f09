import { execa } from 'execa';

/** Runs the Expo CLI in `projectDirectory`. EXPO_OFFLINE stops it from calling Expo's servers. */
export function runExpo(
  projectDirectory: string,
  args: string[],
  env: Record<string, string> = {},
) {
  return execa('expo', args, {
    cwd: projectDirectory,
    preferLocal: true,
    stdio: 'inherit',
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_TYPESCRIPT_SETUP: '1', ...env },
  });
}
