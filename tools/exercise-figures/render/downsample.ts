import type { Canvas } from './canvas';

export interface Picture extends Pick<Canvas, 'dirtyStarts' | 'dirtyEnds'> {
  /** Red, green and blue bytes of each pixel. */
  pixels: Uint8Array;
  /** How many of each pixel's four samples are foreground. */
  coverage: Uint8Array;
}

const GHOST = { red: 112, green: 138, blue: 160, opacity: 0.22 };

function downsampleRow(
  canvas: Canvas,
  row: number,
  { pixels, coverage }: Picture,
  ghostCoverage: Uint8Array,
): void {
  const { colours, width, dirtyStarts, dirtyEnds } = canvas;
  const startColumn = Math.min(dirtyStarts[2 * row]!, dirtyStarts[2 * row + 1]!) >> 1;
  const endColumn = (Math.max(dirtyEnds[2 * row]!, dirtyEnds[2 * row + 1]!) + 1) >> 1;
  const rowStart = row * (width >> 1);
  let sample = 2 * (row * width + startColumn);
  for (let pixel = rowStart + startColumn; pixel < rowStart + endColumn; pixel++, sample += 2) {
    const a = colours[sample]!;
    const b = colours[sample + 1]!;
    const c = colours[sample + width]!;
    const d = colours[sample + width + 1]!;
    // Alternate bytes are summed together, so that a sum cannot carry into another channel.
    const redAndBlue = (a & 0xff00ff) + (b & 0xff00ff) + (c & 0xff00ff) + (d & 0xff00ff);
    const flagAndGreen = a + b + c + d - redAndBlue;
    const sampleCount = flagAndGreen >> 24;
    let red = redAndBlue >> 18;
    let green = (flagAndGreen >> 10) & 255;
    let blue = (redAndBlue >> 2) & 255;
    if (ghostCoverage[pixel]! > sampleCount) {
      const opacity = (GHOST.opacity * (ghostCoverage[pixel]! - sampleCount)) / 4;
      red += ((GHOST.red - red) * opacity) | 0;
      green += ((GHOST.green - green) * opacity) | 0;
      blue += ((GHOST.blue - blue) * opacity) | 0;
    }
    coverage[pixel] = sampleCount;
    pixels[3 * pixel] = red;
    pixels[3 * pixel + 1] = green;
    pixels[3 * pixel + 2] = blue;
  }
}

/** Averages each 2 × 2 block of samples, and shades the pixels that only `ghost` covers. */
export function downsampleCanvas(canvas: Canvas, ghost?: Picture): Picture {
  const { width, height, background } = canvas;
  const pixelCount = (width * height) / 4;
  const picture = {
    pixels: Buffer.alloc(
      3 * pixelCount,
      Uint8Array.of(background >> 16, background >> 8, background),
    ),
    coverage: new Uint8Array(pixelCount),
    dirtyStarts: canvas.dirtyStarts.slice(),
    dirtyEnds: canvas.dirtyEnds.slice(),
  };
  ghost?.dirtyStarts.forEach((start, row) => canvas.markDirty(row, start, ghost.dirtyEnds[row]!));
  const ghostCoverage = ghost?.coverage ?? new Uint8Array(pixelCount);
  for (let row = 0; row < height / 2; row++) downsampleRow(canvas, row, picture, ghostCoverage);
  return picture;
}
