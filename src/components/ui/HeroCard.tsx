import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren } from 'react';
import { RADII } from '@/constants/theme';
import { usePalette } from '@/lib/theme/ThemeScope';

/** A gradient card. Text on it uses the colours `onHero` and `onHeroMuted`. */
export function HeroCard({ children }: PropsWithChildren) {
  const { heroStart, heroEnd } = usePalette();
  return (
    <LinearGradient
      colors={[heroStart, heroEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ borderRadius: RADII.lg, padding: 18, gap: 14 }}
    >
      {children}
    </LinearGradient>
  );
}
