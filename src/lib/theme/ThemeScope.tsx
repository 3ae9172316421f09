import { vars } from 'nativewind';
import { createContext, use, useMemo, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { getColorVariable, PALETTES, type Palette, type ThemeName } from '@/constants/theme';

const ThemeContext = createContext<ThemeName>('light');

export function useThemeName(): ThemeName {
  return use(ThemeContext);
}

/** For props that take a colour value. Views use classes such as `bg-surface` instead. */
export function usePalette(): Palette {
  return PALETTES[useThemeName()];
}

/** Applies the palette `name` to the colour classes and to `usePalette` in `children`. */
export function ThemeScope({ name, children }: PropsWithChildren<{ name: ThemeName }>) {
  const variables = useMemo(() => {
    const entries = Object.entries(PALETTES[name]);
    return vars(Object.fromEntries(entries.map(([key, color]) => [getColorVariable(key), color])));
  }, [name]);

  return (
    <ThemeContext value={name}>
      <View className="flex-1" style={variables}>
        {children}
      </View>
    </ThemeContext>
  );
}
