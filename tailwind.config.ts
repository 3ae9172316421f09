import type { Config } from 'tailwindcss';
import {
  getColorVariable,
  GUTTER,
  MAX_PAGE_WIDTH,
  PALETTES,
  RADII,
  toKebabCase,
} from './src/constants/theme';

const colors = Object.fromEntries(
  Object.keys(PALETTES.light).map((name) => [toKebabCase(name), `var(${getColorVariable(name)})`]),
);

export default {
  // Absolute, because the dev project runs Tailwind from dev/.
  content: [`${__dirname}/src/**/*.{ts,tsx}`],
  darkMode: 'class',
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset has no module typings
  presets: [require('nativewind/preset')],
  theme: {
    extend: {
      colors,
      borderRadius: { sm: `${RADII.sm}px`, md: `${RADII.md}px`, lg: `${RADII.lg}px` },
      spacing: { gutter: `${GUTTER}px` },
      maxWidth: { page: `${MAX_PAGE_WIDTH}px` },
    },
  },
} satisfies Config;
