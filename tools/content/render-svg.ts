import { createRequire } from 'node:module';
import { Resvg } from '@resvg/resvg-js';

const require = createRequire(import.meta.url);

// System fonts are not loaded, so the output is identical on every machine.
const FONT_FILES = ['400Regular', '700Bold'].map((weight) =>
  require.resolve(`@expo-google-fonts/plus-jakarta-sans/${weight}/PlusJakartaSans_${weight}.ttf`),
);

/** Rasterises `svg` to a PNG of `width` pixels, transparent unless `background` is given. */
export function renderSvg(svg: string, width: number, background?: string): Buffer {
  const renderer = new Resvg(svg, {
    background,
    fitTo: { mode: 'width', value: width },
    font: { fontFiles: FONT_FILES, loadSystemFonts: false, defaultFontFamily: 'Plus Jakarta Sans' },
  });
  return renderer.render().asPng();
}
