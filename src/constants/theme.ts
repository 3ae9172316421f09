const light = {
  page: '#e9f6fe',
  surface: '#ffffff',
  surfaceMuted: '#f1f7fb',
  line: '#cfd9df',
  lineStrong: '#7d8c98',
  ink: '#021526',
  muted: '#566370',
  accent: '#004060',
  accentSoft: '#d7f2ff',
  onAccent: '#ffffff',
  info: '#00657d',
  infoSoft: '#dff7f7',
  success: '#166b35',
  successSoft: '#e0f7e9',
  warning: '#754f00',
  warningSoft: '#fff4d9',
  danger: '#b02a20',
  dangerSoft: '#fdecea',
  highlight: '#d9f5e3',
  match: '#ffe58f',
  activeMatch: '#ffb347',
  heroStart: '#003554',
  heroEnd: '#006a8a',
  onHero: '#ffffff',
  onHeroMuted: '#d7f2ff',
  scrim: 'rgba(2, 21, 38, 0.45)',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  ...light,
  page: '#06141f',
  surface: '#0f2231',
  surfaceMuted: '#172e40',
  line: '#274154',
  lineStrong: '#6c8799',
  ink: '#e6f0f6',
  muted: '#a1b5c3',
  accent: '#86d3f7',
  accentSoft: '#12384f',
  onAccent: '#03202f',
  info: '#6fd6e3',
  infoSoft: '#0e3640',
  success: '#7fdca0',
  successSoft: '#113726',
  warning: '#f5c96b',
  warningSoft: '#332b16',
  danger: '#ff9d94',
  dangerSoft: '#3f1f21',
  highlight: '#16402f',
  match: '#574710',
  activeMatch: '#8a4a00',
  heroStart: '#0a3a58',
  heroEnd: '#08617c',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

/** Used by the Reader only. */
const sepia: Palette = {
  ...light,
  page: '#efe4cd',
  surface: '#f9f1e0',
  surfaceMuted: '#f1e7d1',
  line: '#dbcca9',
  lineStrong: '#8d7c5d',
  ink: '#33271a',
  muted: '#66573f',
  accentSoft: '#e9dcbd',
  warningSoft: '#f6e2b0',
  dangerSoft: '#f7ddcf',
  highlight: '#dfe9c4',
};

export const PALETTES = { light, sepia, dark };
export type ThemeName = keyof typeof PALETTES;

/** A tone is a colour with a matching `<tone>Soft` background. */
export type Tone = 'accent' | 'info' | 'success' | 'warning' | 'danger';

// One family per weight and style: Android does not select bundled fonts by `fontWeight`.
export const FONTS = {
  regular: 'PlusJakartaSans_500Medium',
  bold: 'PlusJakartaSans_700Bold',
  heavy: 'PlusJakartaSans_800ExtraBold',
  reading: 'Literata_400Regular',
  readingItalic: 'Literata_400Regular_Italic',
  readingBold: 'Literata_700Bold',
} as const;

export const TYPE_SCALE = {
  display: { fontFamily: FONTS.heavy, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  title: { fontFamily: FONTS.heavy, fontSize: 21, lineHeight: 27, letterSpacing: -0.3 },
  heading: { fontFamily: FONTS.heavy, fontSize: 17, lineHeight: 23 },
  strong: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16, letterSpacing: 0.25 },
  overline: {
    fontFamily: FONTS.heavy,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const;

export const RADII = { sm: 8, md: 12, lg: 18 };
export const GUTTER = 14;
export const MAX_PAGE_WIDTH = 680;
export const CARD_SHADOW = { boxShadow: '0px 2px 8px rgba(0, 53, 84, 0.07)' };
export const FLOATING_SHADOW = { boxShadow: '0px 8px 24px rgba(0, 30, 50, 0.22)' };

export function toKebabCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

export function getColorVariable(name: string): string {
  return `--color-${toKebabCase(name)}`;
}
