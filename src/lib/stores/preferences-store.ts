import type { ThemeName } from '@/constants/theme';
import { openPersistedStore } from './persisted-store';

export const FONT_SIZE_RANGE = { min: 14, max: 24, step: 2 };

export interface Preferences {
  theme: 'system' | 'light' | 'dark';
  /** `app` follows `theme`. */
  readerTheme: 'app' | ThemeName;
  fontSize: number;
}

export function openPreferencesStore(prefix: string) {
  return openPersistedStore<Preferences>(
    { name: `${prefix}/preferences`, version: 1 },
    { theme: 'system', readerTheme: 'app', fontSize: 18 },
  );
}
