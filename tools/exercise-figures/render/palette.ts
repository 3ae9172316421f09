import { clamp, interpolate, type Vector } from '../geometry';

export const SHADE_COUNT = 64;
/** Set in a packed colour that belongs to the figure or an arrow, which the ghost never covers. */
export const FOREGROUND_FLAG = 1 << 24;

/** Packed colours of one material: SHADE_COUNT plain shades, then as many tinted shades. */
export interface Ramp {
  shades: Int32Array;
  /** A single shade. */
  outline: Int32Array;
}

const TINT_COLOUR = '#ff7654';
const SHADOW_FACTORS: Vector = [0.79, 0.76, 0.8];
const OUTLINE_FACTORS: Vector = [0.56, 0.52, 0.56];
const foregroundRamps = new Map<string, Ramp>();
const backgroundRamps = new Map<string, Ramp>();

function parseColour(hex: string): Vector {
  const value = parseInt(hex.slice(1), 16);
  return [value >> 16, (value >> 8) & 255, value & 255];
}

function packColour([red, green, blue]: Vector): number {
  const toByte = (channel: number) => clamp(Math.round(channel), 0, 255);
  return (toByte(red) << 16) | (toByte(green) << 8) | toByte(blue);
}

function multiplyColour(colour: Vector, factors: Vector): Vector {
  return [colour[0] * factors[0], colour[1] * factors[1], colour[2] * factors[2]];
}

function computeSmoothStep(from: number, to: number, value: number): number {
  const fraction = clamp((value - from) / (to - from), 0, 1);
  return fraction * fraction * (3 - 2 * fraction);
}

function shadeColour(colour: Vector, illumination: number): Vector {
  const lit = interpolate(
    multiplyColour(colour, SHADOW_FACTORS),
    colour,
    computeSmoothStep(0.42, 0.76, illumination),
  );
  return interpolate(lit, [255, 252, 245], 0.07 * computeSmoothStep(0.86, 1, illumination));
}

export function getRamp(hex: string, isForeground: boolean): Ramp {
  const ramps = isForeground ? foregroundRamps : backgroundRamps;
  const flags = isForeground ? FOREGROUND_FLAG : 0;
  const cached = ramps.get(hex);
  if (cached) return cached;
  const shades = Int32Array.from({ length: 2 * SHADE_COUNT }, (_, index) => {
    const colour = parseColour(index < SHADE_COUNT ? hex : TINT_COLOUR);
    return packColour(shadeColour(colour, (index % SHADE_COUNT) / (SHADE_COUNT - 1))) | flags;
  });
  const ramp = {
    shades,
    outline: Int32Array.of(packColour(multiplyColour(parseColour(hex), OUTLINE_FACTORS)) | flags),
  };
  ramps.set(hex, ramp);
  return ramp;
}
