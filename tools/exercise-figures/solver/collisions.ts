import { getLandmarks, type Landmark } from '../body/landmarks';
import {
  AXES,
  getLength,
  normalise,
  scale,
  subtract,
  toLocalPoint,
  toWorldDirection,
  Y_AXIS,
  type Box,
  type Vector,
} from '../geometry';
import type { Contact } from '../pose/types';
import type { PlacedProp } from '../props/placement';
import type { Posture } from './contacts';
import type { Residual } from './least-squares';
import { addPointDerivatives, addPropDerivatives, createResidual } from './residuals';

export interface Penetration {
  landmark: Landmark;
  depth: number;
  /** The direction that leads out of the obstacle. */
  normal: Vector;
  /** Undefined for the floor. */
  prop?: PlacedProp;
}

const COLLIDERS = getLandmarks(
  'occiput forehead chest upperBack sacrum hip shoulder elbow wrist handBack middleTip knee shin ankle heel forefoot toes',
);
const TRUNK_SPHERES = getLandmarks('crown chest belly pelvis ribs waist hip');
const ARM_SPHERES = getLandmarks('elbow forearm wrist');
const COLLISION_WEIGHT = 1.5;
const SELF_COLLISION_WEIGHT = 0.6;
/** Soft tissue compresses by this many centimetres. */
const ALLOWED_DEPTH = 0.4;

function measureBoxDistance(
  point: Vector,
  { centre, halfSize }: Box,
): { distance: number; normal: Vector } {
  const relative = subtract(point, centre);
  const excesses = relative.map((value, axis) => Math.abs(value) - halfSize[axis]!);
  const largest = Math.max(...excesses);
  if (largest <= 0) {
    const axis = excesses.indexOf(largest);
    return { distance: largest, normal: scale(AXES[axis]!, Math.sign(relative[axis]!)) };
  }
  const outside = excesses.map(
    (excess, axis) => Math.max(excess, 0) * Math.sign(relative[axis]!),
  ) as Vector;
  return { distance: getLength(outside), normal: normalise(outside) };
}

export function findPenetrations({ skeleton, props }: Posture): Penetration[] {
  const penetrations: Penetration[] = [];
  for (const landmark of COLLIDERS) {
    const position = skeleton.getCentre(landmark);
    const radius = landmark.radius - ALLOWED_DEPTH;
    if (position[1] < radius)
      penetrations.push({ landmark, depth: radius - position[1], normal: Y_AXIS });
    for (const prop of props) {
      const solid = prop.definition.getSolid?.(prop.height);
      if (!solid) continue;
      const { distance, normal } = measureBoxDistance(toLocalPoint(prop.frame, position), solid);
      if (distance >= radius) continue;
      penetrations.push({
        landmark,
        depth: radius - distance,
        normal: toWorldDirection(prop.frame, normal),
        prop,
      });
    }
  }
  return penetrations;
}

export function getCollisionResiduals(posture: Posture): Residual[] {
  return findPenetrations(posture).map(({ landmark, depth, normal, prop }) => {
    const residual = createResidual(-COLLISION_WEIGHT * depth);
    const point = { bone: landmark.bone, position: posture.skeleton.getCentre(landmark) };
    addPointDerivatives(residual, posture.skeleton, point, normal, COLLISION_WEIGHT);
    if (prop) addPropDerivatives(residual, prop, normal, -COLLISION_WEIGHT);
    return residual;
  });
}

/** Keeps the arms that the solver positions (those with a contact) outside the trunk and head. */
export function getSelfCollisionResiduals({ skeleton }: Posture, contacts: Contact[]): Residual[] {
  const residuals: Residual[] = [];
  const armSpheres = ARM_SPHERES.filter(({ limb }) =>
    contacts.some(({ landmark }) => landmark.limb === limb),
  );
  const armPoints = armSpheres.map((sphere) => ({
    bone: sphere.bone,
    position: skeleton.getCentre(sphere),
  }));
  for (const trunkSphere of TRUNK_SPHERES) {
    const trunkPoint = { bone: trunkSphere.bone, position: skeleton.getCentre(trunkSphere) };
    armPoints.forEach((armPoint, index) => {
      const separation = subtract(armPoint.position, trunkPoint.position);
      const clearance = getLength(separation) - armSpheres[index]!.radius - trunkSphere.radius;
      if (clearance >= 0) return;
      const residual = createResidual(SELF_COLLISION_WEIGHT * clearance);
      addPointDerivatives(
        residual,
        skeleton,
        armPoint,
        normalise(separation),
        SELF_COLLISION_WEIGHT,
      );
      addPointDerivatives(
        residual,
        skeleton,
        trunkPoint,
        normalise(separation),
        -SELF_COLLISION_WEIGHT,
      );
      residuals.push(residual);
    });
  }
  return residuals;
}
