import { getJointIndex } from '../body/joints';
import { getLandmarks } from '../body/landmarks';
import type { Skeleton } from '../body/skeleton';
import { clamp, dot, X_AXIS, Z_AXIS } from '../geometry';
import type { Phase } from '../pose/types';
import type { Residual } from './least-squares';
import { addPointDerivatives, createResidual } from './residuals';

/** Fractions of body mass; a paired landmark carries its fraction on each side. */
const MASS_FRACTIONS = {
  crown: 0.08,
  chest: 0.24,
  pelvis: 0.26,
  elbow: 0.05,
  thigh: 0.1,
  calf: 0.06,
};
const MASSES = Object.entries(MASS_FRACTIONS).flatMap(([name, fraction]) =>
  getLandmarks(name).map((landmark) => ({ landmark, fraction })),
);
const BALANCE_AXES = [
  { axis: Z_AXIS, leanIndex: getJointIndex('leanForward') },
  { axis: X_AXIS, leanIndex: getJointIndex('leanLeft') },
];
const SOLE_LANDMARKS = ['foot', 'forefoot', 'heel', 'toes'];
/** Surfaces that a standing figure can touch with its arms without leaning on them. */
const HANDHOLDS = [
  'rail',
  'bars',
  'walker',
  'chairBack',
  'table',
  'wall',
  'door',
  'doorInside',
  'cone',
];
const BALANCE_WEIGHT = 0.5;
// Centimetres that the centre of mass may lie from the centre of the feet.
const UPRIGHT_TOLERANCE = 3.5;
const LEANING_TOLERANCE = 9;

/** Keeps a standing figure's centre of mass over its feet, unless it leans on its arms. */
export function getBalanceResiduals({ contacts, targets }: Phase, skeleton: Skeleton): Residual[] {
  const supports = contacts
    .filter(
      ({ landmark, target }) =>
        target.kind === 'surface' &&
        !(landmark.limb.startsWith('arm') && HANDHOLDS.includes(target.name)),
    )
    .map(({ landmark }) => landmark);
  const isStanding =
    supports.length > 0 && supports.every(({ stem }) => SOLE_LANDMARKS.includes(stem));
  if (!isStanding) return [];

  const hasArmSupport = contacts.some(
    ({ landmark, target }) => target.kind === 'surface' && landmark.limb.startsWith('arm'),
  );
  const terms = [
    ...MASSES,
    ...supports.map((landmark) => ({ landmark, fraction: -1 / supports.length })),
  ].map(({ landmark, fraction }) => ({
    point: { bone: landmark.bone, position: skeleton.getCentre(landmark) },
    fraction,
  }));
  return BALANCE_AXES.flatMap(({ axis, leanIndex }) => {
    const isLeaning = (targets.get(leanIndex)?.priority ?? 'hint') !== 'hint';
    if (isLeaning && hasArmSupport) return [];
    const coordinates = supports.map((landmark) => dot(skeleton.getCentre(landmark), axis));
    const tolerance =
      (isLeaning ? LEANING_TOLERANCE : UPRIGHT_TOLERANCE) +
      0.45 * (Math.max(...coordinates) - Math.min(...coordinates));
    const offset = terms.reduce(
      (sum, { point, fraction }) => sum + fraction * dot(point.position, axis),
      0,
    );
    const excess = offset - clamp(offset, -tolerance, tolerance);
    if (excess === 0) return [];

    const residual = createResidual(BALANCE_WEIGHT * excess);
    for (const { point, fraction } of terms) {
      addPointDerivatives(residual, skeleton, point, axis, BALANCE_WEIGHT * fraction);
    }
    return residual;
  });
}
