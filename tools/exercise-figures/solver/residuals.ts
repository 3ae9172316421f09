import type { Skeleton } from '../body/skeleton';
import { dot, RADIANS_PER_DEGREE, type Vector } from '../geometry';
import type { PlacedProp } from '../props/placement';
import type { Residual } from './least-squares';

/** A world-space point that moves with a bone. */
export interface BonePoint {
  bone: string;
  position: Vector;
}

export function createResidual(value: number): Residual {
  return { value, indices: [], derivatives: [] };
}

/** Adds the derivatives of `weight * dot(direction, position)` by each joint that moves the point. */
export function addPointDerivatives(
  residual: Residual,
  skeleton: Skeleton,
  { bone, position }: BonePoint,
  direction: Vector,
  weight: number,
): void {
  for (let link = skeleton.getChain(bone); link; link = link.previous) {
    const { motion, axis, pivot } = link;
    const x = position[0] - pivot[0];
    const y = position[1] - pivot[1];
    const z = position[2] - pivot[2];
    const tripleProduct =
      direction[0] * (axis[1] * z - axis[2] * y) +
      direction[1] * (axis[2] * x - axis[0] * z) +
      direction[2] * (axis[0] * y - axis[1] * x);
    const rate = motion.isTranslation ? dot(direction, axis) : tripleProduct * RADIANS_PER_DEGREE;
    addDerivative(residual, motion.jointIndex, rate * motion.factor * weight);
  }
}

/** Adds the derivatives of `weight * dot(direction, placement)` by the prop's x, height and z. */
export function addPropDerivatives(
  residual: Residual,
  prop: PlacedProp,
  direction: Vector,
  weight: number,
): void {
  direction.forEach((component, axis) =>
    addDerivative(residual, prop.variableIndex + axis, component * weight),
  );
}

function addDerivative(
  { indices, derivatives }: Residual,
  index: number,
  derivative: number,
): void {
  if (Math.abs(derivative) < 1e-9) return;
  const term = indices.indexOf(index);
  if (term >= 0) {
    derivatives[term]! += derivative;
  } else {
    indices.push(index);
    derivatives.push(derivative);
  }
}
