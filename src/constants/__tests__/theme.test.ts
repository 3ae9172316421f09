import { PALETTES } from '../theme';

const TONES = ['accent', 'info', 'success', 'warning', 'danger'];
const GROUNDS = ['page', 'surface', 'surfaceMuted'];

const BACKGROUNDS_BY_TEXT_COLOR = {
  ink: [...GROUNDS, ...TONES.map((tone) => `${tone}Soft`), 'highlight', 'match', 'activeMatch'],
  muted: [...GROUNDS, 'accentSoft'],
  onAccent: ['accent'],
  onHero: ['heroStart', 'heroEnd'],
  onHeroMuted: ['heroStart', 'heroEnd'],
  ...Object.fromEntries(TONES.map((tone) => [tone, [...GROUNDS, `${tone}Soft`]])),
};

/** WCAG 2 relative luminance. */
function computeLuminance(hexColor: string): number {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((channel) => {
    const value = parseInt(channel, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...hexColors: string[]): number {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(Object.entries(PALETTES))(
  'text in the %s palette has a contrast of 4.5',
  (_name, palette) => {
    const lowContrastPairs = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(
      ([textColor, backgrounds]) =>
        backgrounds
          .filter((background) => computeContrast(palette[textColor], palette[background]) < 4.5)
          .map((background) => `${textColor} on ${background}`),
    );

    expect(lowContrastPairs).toEqual([]);
  },
);
