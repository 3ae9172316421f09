import type { Landmark } from '../body/landmarks';
import type { Vector } from '../geometry';

export type PhaseName = 'start' | 'end';

export interface JointTarget {
  value: number;
  /** `exact` is written in this phase, `held` is exact in an earlier one, `hint` has a `~`. */
  priority: 'exact' | 'held' | 'hint';
}

export type ContactTarget =
  | { kind: 'surface'; name: string }
  /** A shared landmark is touched by both sides, which then lie next to each other. */
  | { kind: 'body'; landmark: Landmark; isShared: boolean }
  /** The landmark's own position in the previous phase. */
  | { kind: 'previous' };

export interface Contact {
  landmark: Landmark;
  target: ContactTarget;
  /** World-space displacement from the previous position, or from a target on the body. */
  offset?: Vector;
  isSliding: boolean;
  /** A resting contact is released by an exact angle of its limb. */
  isResting: boolean;
}

export interface Phase {
  /** Keyed by joint index. */
  targets: Map<number, JointTarget>;
  contacts: Contact[];
}

export interface PropClause {
  name: string;
  landmarks: Landmark[];
  directions: { name: string; distance?: number }[];
  size?: number;
  turn?: number;
  onlyIn?: PhaseName;
}

export interface Effort {
  landmark: Landmark;
  direction: string;
}

export interface Pose {
  base: Phase;
  start: Phase;
  end: Phase;
  /** The surface under the base position: `floor` or a prop. */
  support: string;
  hasMat: boolean;
  fixedProps: PropClause[];
  heldProps: PropClause[];
  tints: string[];
  /** Undefined selects the landmark automatically. */
  arrows?: Landmark[];
  efforts: Effort[];
  view: { azimuth: number; elevation: number };
  zoom?: string;
}
