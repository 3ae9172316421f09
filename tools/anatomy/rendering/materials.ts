import { smoothstep } from '../geometry/interpolation';

export type Colour = [red: number, green: number, blue: number];

export const MATERIAL_COLOURS = {
  bone: [240, 229, 203],
  cavity: [128, 110, 90],
  enamel: [252, 249, 240],
  cartilage: [214, 224, 224],
  joint: [150, 200, 230],
  muscle: [200, 78, 68],
  tendon: [234, 228, 222],
  ligament: [150, 200, 176],
  highlight: [36, 156, 232],
  highlightedTendon: [178, 176, 218],
  nerve: [246, 190, 48],
  brain: [238, 164, 150],
  artery: [216, 54, 54],
  vein: [62, 112, 204],
  lung: [234, 134, 140],
  lymph: [58, 170, 92],
} satisfies Record<string, Colour>;
export type Material = keyof typeof MATERIAL_COLOURS;

function hashCell(column: number, row: number): number {
  const seed = Math.imul(column, 374761393) + Math.imul(row, 668265263);
  const mixed = Math.imul(seed ^ (seed >>> 13), 1274126177);
  return ((mixed ^ (mixed >>> 16)) >>> 0) / 2 ** 32;
}

function getValueNoise(x: number, y: number): number {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const weightX = smoothstep(0, 1, x - column);
  const weightY = smoothstep(0, 1, y - row);
  const top = hashCell(column, row) * (1 - weightX) + hashCell(column + 1, row) * weightX;
  const bottom =
    hashCell(column, row + 1) * (1 - weightX) + hashCell(column + 1, row + 1) * weightX;
  return top * (1 - weightY) + bottom * weightY;
}

/** Noise from 0 to 1, stretched along the fibres. Both coordinates are in centimetres. */
export function getFibreNoise(across: number, along: number): number {
  return (
    0.55 * getValueNoise(across * 3.2, along / 8) + 0.45 * getValueNoise(across * 8.5, along / 3.5)
  );
}
