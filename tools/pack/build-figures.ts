import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { FigureImage } from '@plinth/domain/reader/document';
import sharp from 'sharp';
import type { Content } from '../content/load-content';
import { renderSvg } from '../content/render-svg';
import { listAttributeValues } from '../content/split-blocks';
import { computeSha256, type OutputFile } from './output-file';

const FIGURE_WIDTH_PX = 1440;

export type FigureFile = OutputFile & FigureImage;

async function renderFigure(svgFile: string, cacheDirectory: string): Promise<Buffer> {
  const svg = await readFile(svgFile, 'utf8');
  const cacheFile = path.join(cacheDirectory, `${computeSha256(svg)}-${FIGURE_WIDTH_PX}.webp`);
  if (existsSync(cacheFile)) return readFile(cacheFile);
  const body = await sharp(renderSvg(svg, FIGURE_WIDTH_PX))
    .webp({ lossless: true, effort: 1 })
    .toBuffer();
  await writeFile(cacheFile, body);
  return body;
}

/** Returns the figures by their Markdown `src`. A figure is free when a free sample uses it. */
export async function buildFigures(content: Content, cacheDirectory: string) {
  await mkdir(cacheDirectory, { recursive: true });
  const accessBySource = new Map<string, OutputFile['access']>();
  for (const { entry: topic } of content.topics) {
    for (const source of listAttributeValues(topic.body, 'src')) {
      const isFree = topic.isSample || accessBySource.get(source) === 'free';
      accessBySource.set(source, isFree ? 'free' : 'paid');
    }
  }

  const figures = [...accessBySource].map(
    async ([source, access]): Promise<[string, FigureFile]> => {
      const body = await renderFigure(path.join(content.directory, source), cacheDirectory);
      const { width, height } = await sharp(body).metadata();
      return [
        source,
        { path: source.replace(/\.svg$/, '.webp'), body, access, aspectRatio: width / height },
      ];
    },
  );
  return new Map(await Promise.all(figures));
}
