/** The structure under each cell of a grid, for every frame of one anatomy layer. */
export interface HitMap {
  width: number;
  height: number;
  /** Entry ids. Code 0 is the background and code n is `ids[n - 1]`. */
  ids: string[];
  /** Per frame, row-major runs as pairs of variable-length integers: code, then run length. */
  frames: string[];
}

/** Row-major entry ids; null is the background. */
export type HitMapCells = (string | null)[];

/** How far from a structure a tap on the background still selects it, as a share of the height. */
const DEFAULT_TOLERANCE = 0.012;

// An integer is any number of leading digits followed by one final digit, most significant first.
// The two alphabets are disjoint and need no escaping in JSON.
const FINAL_DIGITS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789+-*=_.,:;!?@';
const LEADING_DIGITS = '#$%&()[]{}^|~';

function encodeInteger(value: number): string {
  let text = FINAL_DIGITS.charAt(value % FINAL_DIGITS.length);
  let quotient = Math.floor(value / FINAL_DIGITS.length);
  while (quotient > 0) {
    text = LEADING_DIGITS.charAt(quotient % LEADING_DIGITS.length) + text;
    quotient = Math.floor(quotient / LEADING_DIGITS.length);
  }
  return text;
}

function decodeIntegers(text: string): number[] {
  const values: number[] = [];
  let quotient = 0;
  for (const character of text) {
    const finalDigit = FINAL_DIGITS.indexOf(character);
    if (finalDigit === -1) {
      quotient = quotient * LEADING_DIGITS.length + LEADING_DIGITS.indexOf(character);
    } else {
      values.push(quotient * FINAL_DIGITS.length + finalDigit);
      quotient = 0;
    }
  }
  return values;
}

interface Run {
  id: string | null;
  length: number;
}

function listRuns(cells: HitMapCells): Run[] {
  const runs: Run[] = [];
  for (const id of cells) {
    const lastRun = runs[runs.length - 1];
    if (lastRun?.id === id) lastRun.length++;
    else runs.push({ id, length: 1 });
  }
  return runs;
}

/** Orders ids by descending run count, so that the commonest get one-character codes. */
function listIdsByFrequency(runs: Run[]): string[] {
  const runCounts = new Map<string, number>();
  for (const { id } of runs) {
    if (id !== null) runCounts.set(id, (runCounts.get(id) ?? 0) + 1);
  }
  return [...runCounts].sort((a, b) => b[1] - a[1]).map(([id]) => id);
}

export function encodeHitMap(
  { width, height }: Pick<HitMap, 'width' | 'height'>,
  frames: HitMapCells[],
): HitMap {
  frames.forEach((cells, index) => {
    if (cells.length !== width * height) {
      throw new RangeError(
        `frames[${index}] has ${cells.length} cells; expected ${width * height}`,
      );
    }
  });
  const runsByFrame = frames.map(listRuns);
  const ids = listIdsByFrequency(runsByFrame.flat());
  const encodeRun = ({ id, length }: Run) =>
    encodeInteger(id === null ? 0 : ids.indexOf(id) + 1) + encodeInteger(length);
  return { width, height, ids, frames: runsByFrame.map((runs) => runs.map(encodeRun).join('')) };
}

export function decodeFrame(hitMap: HitMap, frameIndex: number): HitMapCells {
  const text = hitMap.frames[frameIndex];
  if (text === undefined) {
    throw new RangeError(
      `frameIndex must be an integer from 0 to ${hitMap.frames.length - 1}; received ${frameIndex}`,
    );
  }
  const idsByCode = [null, ...hitMap.ids];
  const values = decodeIntegers(text);
  const cells: HitMapCells = new Array(hitMap.width * hitMap.height);
  let start = 0;
  for (let index = 0; index < values.length; index += 2) {
    const [code = 0, length = 0] = values.slice(index, index + 2);
    cells.fill(idsByCode[code] ?? null, start, start + length);
    start += length;
  }
  return cells;
}

/**
 * Returns the entry id at a point of a frame, or of the nearest structure within `tolerance`.
 * `x` and `y` run from 0 to 1 from the frame's top left corner; a point outside gives null.
 */
export function findStructureAt(
  hitMap: HitMap,
  frameIndex: number,
  x: number,
  y: number,
  tolerance = DEFAULT_TOLERANCE,
): string | null {
  const isInsideFrame = x >= 0 && x <= 1 && y >= 0 && y <= 1;
  if (!isInsideFrame) return null;
  const { width, height } = hitMap;
  const cells = decodeFrame(hitMap, frameIndex);
  const tapColumn = Math.min(width - 1, Math.floor(x * width));
  const tapRow = Math.min(height - 1, Math.floor(y * height));
  const radius = Math.round(tolerance * height);
  const lastColumn = Math.min(width - 1, tapColumn + radius);
  const lastRow = Math.min(height - 1, tapRow + radius);

  let nearestId: string | null = null;
  let nearestDistance = Infinity;
  for (let row = Math.max(0, tapRow - radius); row <= lastRow; row++) {
    for (let column = Math.max(0, tapColumn - radius); column <= lastColumn; column++) {
      const id = cells[row * width + column];
      const distance = Math.hypot(column - tapColumn, row - tapRow);
      if (id && distance <= radius && distance < nearestDistance) {
        nearestId = id;
        nearestDistance = distance;
      }
    }
  }
  return nearestId;
}
