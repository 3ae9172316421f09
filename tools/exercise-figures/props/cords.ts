import {
  addScaled,
  cross,
  getDistance,
  normalise,
  subtract,
  toWorldDirection,
  WORLD_FRAME,
  Y_AXIS,
  Z_AXIS,
} from '../geometry';
import type { Mesh } from '../mesh/mesh';
import { createRoundedBox, createTube, FLAT_ENDS } from '../mesh/primitives';
import { getOrigins, type Attachment, type HeldProp, type HeldPropContext } from './attachment';
import { PROP_COLOURS } from './prop-shapes';

const { metal, iron, band } = PROP_COLOURS;

export function createCuff(
  attachment: Attachment,
  halfWidth: number,
  thickness: number,
  colour: string,
): Mesh {
  const isSole = getDistance(attachment.normal, toWorldDirection(attachment, [0, -1, 0])) < 0.1;
  const axis = toWorldDirection(attachment, isSole ? Z_AXIS : Y_AXIS);
  const ends = [-halfWidth, halfWidth].map((distance) =>
    addScaled(attachment.origin, axis, distance),
  );
  return createTube(ends, (isSole ? 4.2 : attachment.radius) + thickness, colour, FLAT_ENDS);
}

/** A cord runs from each attachment to the anchor or, without one, through the attachments. */
export function defineCord(colour: string, radius: number): HeldProp {
  return ({ attachments, anchor }) => {
    const points = getOrigins(attachments);
    const cuffs = attachments
      .filter(({ isGrip }) => !isGrip)
      .map((attachment) =>
        createCuff(attachment, Math.min(1.5, attachment.radius / 2), 0.5, colour),
      );
    if (!anchor) {
      return [
        ...cuffs,
        ...points
          .slice(1)
          .map((point, index) => createTube([points[index]!, point], radius, colour)),
      ];
    }
    const post = createTube(
      [[anchor[0], 0, anchor[2]], addScaled(anchor, Y_AXIS, 10)],
      2,
      metal,
      FLAT_ENDS,
    );
    const bracket = createRoundedBox(
      WORLD_FRAME,
      { centre: anchor, halfSize: [3.5, 3, 3.5] },
      1.5,
      iron,
    );
    const isOverhead = anchor[1] > 175;
    return [
      ...cuffs,
      bracket,
      ...(isOverhead ? [] : [post]),
      ...points.map((point) => createTube([point, anchor], radius, colour)),
    ];
  };
}

export function createLoop({ attachments }: HeldPropContext): Mesh[] {
  const [first, last = first] = attachments;
  const across = normalise(
    cross(subtract(last.origin, first.origin), toWorldDirection(first, Y_AXIS)),
  );
  const width = Math.min(1.6, first.radius / 2);
  const strands = [-first.radius, first.radius].map((distance) =>
    createTube(
      [addScaled(first.origin, across, distance), addScaled(last.origin, across, distance)],
      width * 0.7,
      band,
    ),
  );
  return [
    ...strands,
    ...attachments.map((attachment) => createCuff(attachment, width, width / 2, band)),
  ];
}
