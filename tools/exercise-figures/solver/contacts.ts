import { mirrorVector } from '../body/sides';
import type { Skeleton } from '../body/skeleton';
import {
  add,
  addScaled,
  AXES,
  clamp,
  dot,
  subtract,
  toLocalPoint,
  toWorldDirection,
  toWorldPoint,
  X_AXIS,
  Y_AXIS,
  ZERO,
  type Vector,
} from '../geometry';
import type { Contact } from '../pose/types';
import { isContactWithProp, type PlacedProp } from '../props/placement';
import type { Residual } from './least-squares';
import { addPointDerivatives, addPropDerivatives, createResidual } from './residuals';

/** The body and the fixed props for one set of solver values. */
export interface Posture {
  skeleton: Skeleton;
  props: PlacedProp[];
}

interface ContactMeasurement {
  position: Vector;
  /** The vector from the required position of the landmark's centre to `position`. */
  gap: Vector;
  /** Outward normal of the target. */
  normal?: Vector;
  prop?: PlacedProp;
}

const CONTACT_WEIGHT = 3;
const RESTING_WEIGHT = 0.7;
const SURFACE_ALIGNMENT_WEIGHT = 50;
const BODY_ALIGNMENT_WEIGHT = 5;
/** Half the distance between two hands that touch the same landmark. */
const SHARED_TARGET_OFFSET = 4;

function measureSurfaceContact(
  contact: Contact,
  surfaceName: string,
  position: Vector,
  props: PlacedProp[],
): ContactMeasurement {
  const { radius, side } = contact.landmark;
  const prop = props.find(({ clause }) => isContactWithProp(contact, clause.name));
  if (!prop) return { position, gap: [0, position[1] - radius, 0], normal: Y_AXIS };

  const surface = prop.definition.getSurfaces(prop.height)[surfaceName]!;
  const surfaceSide = surface.isPaired ? side : undefined;
  const centre = mirrorVector(surface.centre, surfaceSide);
  const normal = toWorldDirection(prop.frame, mirrorVector(surface.normal, surfaceSide));
  const nearest = toLocalPoint(prop.frame, position).map((value, axis) =>
    clamp(value, centre[axis]! - surface.halfSize[axis]!, centre[axis]! + surface.halfSize[axis]!),
  ) as Vector;
  const required = addScaled(toWorldPoint(prop.frame, nearest), normal, radius);
  return { position, gap: subtract(position, required), normal, prop };
}

export function measureContact(
  contact: Contact,
  { skeleton, props }: Posture,
  previous: Posture,
): ContactMeasurement {
  const { landmark, target, offset = ZERO } = contact;
  const position = skeleton.getCentre(landmark);
  if (target.kind === 'surface')
    return measureSurfaceContact(contact, target.name, position, props);
  if (target.kind === 'previous') {
    return {
      position,
      gap: subtract(position, add(previous.skeleton.getCentre(landmark), offset)),
    };
  }
  const normal = skeleton.getNormal(target.landmark);
  // The centre of a gripping hand lies on the skin that it holds.
  const distance = target.landmark.radius + (landmark.stem === 'hand' ? 0 : landmark.radius);
  let required = addScaled(add(skeleton.getCentre(target.landmark), offset), normal, distance);
  if (target.isShared) {
    const lateral = toWorldDirection(
      skeleton.getFrame(target.landmark.bone),
      mirrorVector(X_AXIS, landmark.side),
    );
    required = addScaled(required, lateral, SHARED_TARGET_OFFSET);
  }
  return { position, gap: subtract(position, required), normal };
}

/** Residuals that turn a flat landmark's normal opposite to `targetNormal`. */
function getAlignmentResiduals(
  { landmark, target, isResting }: Contact,
  skeleton: Skeleton,
  targetNormal: Vector,
): Residual[] {
  const weight =
    target.kind === 'surface' && !isResting ? SURFACE_ALIGNMENT_WEIGHT : BODY_ALIGNMENT_WEIGHT;
  const normal = skeleton.getNormal(landmark);
  const normals = [{ bone: landmark.bone, position: normal }];
  if (target.kind === 'body') normals.push({ bone: target.landmark.bone, position: targetNormal });
  return AXES.map((axis) => {
    const residual = createResidual(weight * dot(add(normal, targetNormal), axis));
    // A direction is the difference of two points that move with the same bone.
    for (const tip of normals) {
      addPointDerivatives(residual, skeleton, tip, axis, weight);
      addPointDerivatives(residual, skeleton, { bone: tip.bone, position: ZERO }, axis, -weight);
    }
    return residual;
  });
}

export function getContactResiduals(
  contact: Contact,
  posture: Posture,
  previous: Posture,
): Residual[] {
  const { landmark, target } = contact;
  const { skeleton } = posture;
  const { position, gap, normal, prop } = measureContact(contact, posture, previous);
  const weight = contact.isResting ? RESTING_WEIGHT : CONTACT_WEIGHT;
  const isConstrained = (axis: Vector) =>
    target.kind !== 'surface' ||
    Math.abs(dot(gap, axis)) + Math.abs(dot(normal ?? ZERO, axis)) > 1e-6;

  const residuals = AXES.filter(isConstrained).map((axis) => {
    const residual = createResidual(weight * dot(gap, axis));
    addPointDerivatives(residual, skeleton, { bone: landmark.bone, position }, axis, weight);
    if (prop) addPropDerivatives(residual, prop, axis, -weight);
    if (target.kind === 'body') {
      const targetPoint = {
        bone: target.landmark.bone,
        position: subtract(position, add(gap, contact.offset ?? ZERO)),
      };
      addPointDerivatives(residual, skeleton, targetPoint, axis, -weight);
    }
    return residual;
  });
  return landmark.isFlat && normal
    ? [...residuals, ...getAlignmentResiduals(contact, skeleton, normal)]
    : residuals;
}
