import type { Frame, Vector } from '../geometry';
import type { Mesh } from '../mesh/mesh';

/** A posed landmark that carries a prop. The frame has its bone's rotation. */
export interface Attachment extends Frame {
  normal: Vector;
  radius: number;
  isGrip: boolean;
}

export type Attachments = [Attachment, ...Attachment[]];

export interface HeldPropContext {
  attachments: Attachments;
  /** The sum of the clause's directions. */
  offset?: Vector;
  /** The attachments' centroid in the start pose, plus `offset`. */
  anchor?: Vector;
  size?: number;
}

export type HeldProp = (context: HeldPropContext) => Mesh[];

export function getOrigins(attachments: Attachment[]): Vector[] {
  return attachments.map(({ origin }) => origin);
}
