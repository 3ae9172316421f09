import { JOINTS } from '../body/joints';
import {
  addScaled,
  rotateFrame,
  translateFrame,
  WORLD_FRAME,
  Y_AXIS,
  type Frame,
  type Vector,
} from '../geometry';
import { getEntry } from '../lookup';
import { DIRECTIONS } from '../pose/syntax';
import type { Contact, Pose, PropClause } from '../pose/types';
import { FIXED_PROPS, SURFACE_OWNERS } from './fixed-props';
import type { FixedProp } from './prop-shapes';

export interface PlacedProp {
  clause: PropClause;
  definition: FixedProp;
  frame: Frame;
  height: number;
  /** Index of the first of the prop's solver variables: x, height and z. */
  variableIndex: number;
}

function getDirections(
  clause: PropClause,
  { defaultDirection }: FixedProp,
): PropClause['directions'] {
  return clause.directions.length === 0 && defaultDirection
    ? [{ name: defaultDirection }]
    : clause.directions;
}

/** Returns the prop's x, height and z before solving. */
export function getInitialPlacement(clause: PropClause): Vector {
  const definition = getEntry(FIXED_PROPS, clause.name, 'prop');
  return getDirections(clause, definition).reduce<Vector>(
    (sum, { name, distance }) =>
      addScaled(sum, getEntry(DIRECTIONS, name, 'direction'), distance ?? definition.distance),
    [0, clause.size ?? definition.height, 0],
  );
}

/** Returns whether the clause gives a number for x, height and z. */
export function getExplicitAxes({ directions, size }: PropClause): boolean[] {
  const hasDistance = (...names: string[]) =>
    directions.some(({ name, distance }) => names.includes(name) && distance !== undefined);
  return [hasDistance('left', 'right'), size !== undefined, hasDistance('front', 'behind')];
}

export function isContactWithProp({ target }: Contact, propName: string): boolean {
  return target.kind === 'surface' && SURFACE_OWNERS.get(target.name) === propName;
}

/** Reads the props' placements from `values`, where they follow the joint values. */
export function placeProps(pose: Pose, values: readonly number[]): PlacedProp[] {
  const getVariableIndex = (propIndex: number) => JOINTS.length + 3 * propIndex;
  const supportIndex = pose.fixedProps.findIndex(({ name }) => name === pose.support);
  const supportHeight = supportIndex < 0 ? 0 : values[getVariableIndex(supportIndex) + 1]!;
  return pose.fixedProps.map((clause, propIndex) => {
    const definition = getEntry(FIXED_PROPS, clause.name, 'prop');
    const variableIndex = getVariableIndex(propIndex);
    const [x, height, z] = values.slice(variableIndex, variableIndex + 3) as Vector;
    const elevation = definition.isPortable && propIndex !== supportIndex ? supportHeight : 0;
    const heading =
      definition.headings?.[getDirections(clause, definition)[0]?.name ?? 'front'] ?? 0;
    const frame = rotateFrame(
      translateFrame(WORLD_FRAME, [x, elevation, z]),
      Y_AXIS,
      heading + (clause.turn ?? 0),
    );
    return { clause, definition, frame, height, variableIndex };
  });
}
