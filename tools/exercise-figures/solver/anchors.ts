import type { Landmark } from '../body/landmarks';
import { splitSide } from '../body/sides';
import type { Skeleton } from '../body/skeleton';
import { add, AXES, dot, getLength, subtract, Y_AXIS, ZERO, type Vector } from '../geometry';
import type { Contact } from '../pose/types';
import { measureContact, type Posture } from './contacts';
import type { Residual } from './least-squares';
import { addPointDerivatives, createResidual } from './residuals';

/** Friction: holds a landmark at `position` along the tangents of the surface that it touches. */
export interface Anchor {
  landmark: Landmark;
  position: Vector;
  tangents: Vector[];
  weight: number;
}

const WEIGHTS_BY_LIMB: Record<string, number> = { leg: 1.5, arm: 0.8, pelvis: 0.4 };
const OFFSET_WEIGHT = 2;
const LIGHT_WEIGHT = 0.06;
/** Too weak to bend a joint, but enough to keep the whole figure from drifting. */
const SLIDING_WEIGHT = 0.008;
const TOUCH_DISTANCE = 2.5;

function getAnchorWeight({ landmark, isResting }: Contact, isSliding: boolean): number {
  if (isSliding) return isResting ? 0 : SLIDING_WEIGHT;
  return isResting
    ? LIGHT_WEIGHT
    : (WEIGHTS_BY_LIMB[splitSide(landmark.limb).stem] ?? LIGHT_WEIGHT);
}

/** Anchors each contact that has an offset or that already touched its surface in `previous`. */
export function createAnchors(
  contacts: Contact[],
  previous: Posture,
  canLimbsSlide: boolean,
): Anchor[] {
  return contacts.flatMap((contact) => {
    const { landmark, target, offset } = contact;
    if (target.kind !== 'surface') return [];
    const { position, gap, normal = Y_AXIS, prop } = measureContact(contact, previous, previous);
    if (!offset && getLength(gap) > TOUCH_DISTANCE) return [];

    const isSliding =
      contact.isSliding ||
      prop?.definition.mobility !== undefined ||
      (canLimbsSlide && landmark.limb !== 'pelvis');
    return {
      landmark,
      position: add(position, offset ?? ZERO),
      tangents: AXES.filter((axis) => Math.abs(dot(axis, normal)) < 0.5),
      weight: offset ? OFFSET_WEIGHT : getAnchorWeight(contact, isSliding),
    };
  });
}

export function getAnchorResiduals(
  { landmark, position, tangents, weight }: Anchor,
  skeleton: Skeleton,
): Residual[] {
  const point = { bone: landmark.bone, position: skeleton.getCentre(landmark) };
  return tangents.map((tangent) => {
    const residual = createResidual(weight * dot(subtract(point.position, position), tangent));
    addPointDerivatives(residual, skeleton, point, tangent, weight);
    return residual;
  });
}
