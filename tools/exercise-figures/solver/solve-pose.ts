import { JOINTS } from '../body/joints';
import { Skeleton } from '../body/skeleton';
import type { Contact, Phase, PhaseName, Pose } from '../pose/types';
import {
  getExplicitAxes,
  getInitialPlacement,
  isContactWithProp,
  placeProps,
  type PlacedProp,
} from '../props/placement';
import { createAnchors, getAnchorResiduals } from './anchors';
import { getBalanceResiduals } from './balance';
import { getCollisionResiduals, getSelfCollisionResiduals } from './collisions';
import { getContactResiduals, type Posture } from './contacts';
import { minimiseResiduals, type Variable } from './least-squares';

export interface SolvedPose {
  pose: Pose;
  base: Posture;
  start: Posture;
  end: Posture;
}

type SolverPhaseName = 'base' | PhaseName;

const EXTRA_WEIGHTS = { exact: 0.7, held: 0.14, hint: 0 };
const PROP_POSITION_WEIGHT = 0.003;
const PROP_HEIGHT_WEIGHT = 0.12;
const MINIMUM_FITTED_HEIGHT = 7;
const LOCKED_WEIGHT = 1000;

function createPosture(pose: Pose, values: number[]): Posture {
  return { skeleton: new Skeleton(values), props: placeProps(pose, values) };
}

function isTouchedIn({ contacts }: Phase, { clause }: PlacedProp): boolean {
  return contacts.some((contact) => isContactWithProp(contact, clause.name));
}

function isPlacedByEnd(pose: Pose, prop: PlacedProp): boolean {
  return isTouchedIn(pose.end, prop) && !isTouchedIn(pose.start, prop);
}

function createJointVariables({ targets }: Phase, previous: Posture): Variable[] {
  return JOINTS.map(({ stiffness, minimum, maximum }, index) => {
    const target = targets.get(index);
    const preferred = target?.value ?? previous.skeleton.values[index]!;
    return {
      preferred,
      weight: stiffness + EXTRA_WEIGHTS[target?.priority ?? 'hint'],
      minimum,
      maximum,
    };
  });
}

/** A prop is fitted to the body until a picture shows it touched; after that only a mobile one moves. */
function createPropVariables(
  pose: Pose,
  phaseName: SolverPhaseName,
  previous: Posture,
): Variable[] {
  return previous.props.flatMap((prop) => {
    const { clause, definition, variableIndex } = prop;
    const isTouched = isTouchedIn(pose[phaseName], prop);
    const isPlaced = phaseName === 'end' && isTouchedIn(pose.start, prop);
    return getExplicitAxes(clause).map((isExplicit, axis) => {
      const isHeight = axis === 1;
      const isFitted = !isPlaced && !isExplicit && (!isHeight || definition.isAdjustable);
      const isCarried = isPlaced && definition.mobility === (isHeight ? 'vertical' : 'horizontal');
      const freeWeight = isHeight && isFitted ? PROP_HEIGHT_WEIGHT : PROP_POSITION_WEIGHT;
      return {
        preferred: previous.skeleton.values[variableIndex + axis]!,
        weight: isTouched && (isFitted || isCarried) ? freeWeight : LOCKED_WEIGHT,
        minimum: isHeight && isFitted ? MINIMUM_FITTED_HEIGHT : -Infinity,
        maximum: Infinity,
      };
    });
  });
}

function solvePhase(pose: Pose, phaseName: SolverPhaseName, previous: Posture): Posture {
  const phase = pose[phaseName];
  const isReleasedByStart = ({ landmark, isResting }: Contact) =>
    phaseName === 'base' &&
    isResting &&
    !pose.start.contacts.some((contact) => contact.landmark === landmark);
  const contacts = phase.contacts.filter((contact) => !isReleasedByStart(contact));
  const variables = [
    ...createJointVariables(phase, previous),
    ...createPropVariables(pose, phaseName, previous),
  ];
  const hasOffsets = contacts.some(({ offset, target }) => offset && target.kind !== 'body');
  const anchors =
    phaseName === 'base'
      ? []
      : createAnchors(contacts, previous, phaseName === 'start' && !hasOffsets);

  const getSupportResiduals = (posture: Posture) => [
    ...contacts.flatMap((contact) => getContactResiduals(contact, posture, previous)),
    ...anchors.flatMap((anchor) => getAnchorResiduals(anchor, posture.skeleton)),
    ...getBalanceResiduals(phase, posture.skeleton),
    ...getSelfCollisionResiduals(posture, contacts),
  ];
  const isObstacle = (prop: PlacedProp) => phaseName === 'end' || !isPlacedByEnd(pose, prop);
  const getObstacleResiduals = ({ skeleton, props }: Posture) =>
    getCollisionResiduals({ skeleton, props: props.filter(isObstacle) });

  // Obstacles are added in a second pass, so that they cannot trap a limb on its way to a contact.
  const preferredValues = variables.map(({ preferred }) => preferred);
  const firstValues = minimiseResiduals(variables, preferredValues, (values) =>
    getSupportResiduals(createPosture(pose, values)),
  );
  const firstPosture = createPosture(pose, firstValues);
  if (phaseName === 'base' || getObstacleResiduals(firstPosture).length === 0) return firstPosture;

  const finalValues = minimiseResiduals(variables, firstValues, (values) => {
    const posture = createPosture(pose, values);
    return [...getSupportResiduals(posture), ...getObstacleResiduals(posture)];
  });
  return createPosture(pose, finalValues);
}

export function solvePose(pose: Pose): SolvedPose {
  const initialValues = [...JOINTS.map(() => 0), ...pose.fixedProps.flatMap(getInitialPlacement)];
  const base = solvePhase(pose, 'base', createPosture(pose, initialValues));
  const start = solvePhase(pose, 'start', base);
  const end = solvePhase(pose, 'end', start);
  const startProps = start.props.map((prop, index) =>
    isPlacedByEnd(pose, prop) ? end.props[index]! : prop,
  );
  return { pose, base, start: { ...start, props: startProps }, end };
}
