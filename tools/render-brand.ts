// Regenerates assets/brand from MARK_PATHS: npx tsx tools/render-brand.ts
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { MARK_PATHS } from '../src/constants/brand';
import { PALETTES } from '../src/constants/theme';
import { renderSvg } from './content/render-svg';
import { ROOT_DIRECTORY } from './directories';

const ICON_SIZE_PX = 1024;
const outputDirectory = path.join(ROOT_DIRECTORY, 'assets/brand');

function createMarkSvg(viewBox: string): string {
  const paths = MARK_PATHS.map(({ d, fill }) => `<path d="${d}" fill="${fill}"/>`).join('');
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${paths}</svg>`;
}

// The App Store rejects an icon with an alpha channel.
await sharp(renderSvg(createMarkSvg('0 0 100 100'), ICON_SIZE_PX, PALETTES.light.accent))
  .removeAlpha()
  .toFile(path.join(outputDirectory, 'icon.png'));
// Padded, because Android masks the outer third of an adaptive icon.
writeFileSync(
  path.join(outputDirectory, 'mark.png'),
  renderSvg(createMarkSvg('-20 -20 140 140'), ICON_SIZE_PX),
);
