import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { CONTACT_SHEET_DIRECTORY, getPicturePath } from './paths';

const COLUMN_COUNT = 6;
const TILES_PER_SHEET = 36;
const TILE_WIDTH = 320;

function createTile(entryId: string): Promise<Buffer> {
  const label = `<svg xmlns="http://www.w3.org/2000/svg" width="${TILE_WIDTH}" height="20">
    <rect width="100%" height="100%" fill="white" opacity="0.8"/>
    <text x="4" y="15" font-family="sans-serif" font-size="15">${entryId}</text></svg>`;
  return sharp(getPicturePath(entryId))
    .resize(TILE_WIDTH)
    .composite([{ input: Buffer.from(label), gravity: 'north' }])
    .png()
    .toBuffer();
}

/** Tiles the existing pictures of `entryIds` into labelled sheets for review. */
export async function writeContactSheets(entryIds: string[]): Promise<string[]> {
  await mkdir(CONTACT_SHEET_DIRECTORY, { recursive: true });
  const sheetPaths: string[] = [];
  for (let start = 0; start < entryIds.length; start += TILES_PER_SHEET) {
    const tiles = await Promise.all(entryIds.slice(start, start + TILES_PER_SHEET).map(createTile));
    const sheetPath = path.join(CONTACT_SHEET_DIRECTORY, `sheet-${sheetPaths.length}.png`);
    const sheet =
      tiles.length > 1
        ? sharp(tiles, { join: { across: COLUMN_COUNT, shim: 3 } })
        : sharp(tiles[0]);
    await sheet.toFile(sheetPath);
    sheetPaths.push(sheetPath);
  }
  return sheetPaths;
}
