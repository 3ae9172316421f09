import { BONES } from '../body/bones';
import { applySide, mirrorVector, SIDES, type Side } from '../body/sides';
import type { Skeleton } from '../body/skeleton';
import { toWorldDirection, toWorldPoint, type Vector } from '../geometry';
import { createLoft, type Ring } from '../mesh/loft';
import type { Mesh } from '../mesh/mesh';
import { createTube } from '../mesh/primitives';
import type { Appearance, Material } from './appearance';
import { BODY_SHAPES, type BodyShape, type BodyShapeName } from './body-shapes';
import { createFingers, createToes } from './digits';
import { createHeadFeatures } from './head';
import { applyTints, type Tint } from './tints';

export interface FigureStyle {
  appearance: Appearance;
  tints: Tint[];
  isBarefoot: boolean;
  hasScapulaOutlines: boolean;
  /** When set, only these limbs are drawn, in more detail. */
  isolatedLimbs?: string[];
}

/** How much of the belly's and the chest's breathing movement each trunk bone shows. */
const BREATHING_FACTORS: Record<string, [belly: number, chest: number]> = {
  lowerLumbar: [0.7, 0],
  upperLumbar: [1, 0.2],
  lowerThorax: [0.25, 1],
  upperThorax: [0, 0.6],
};

function createShape(
  skeleton: Skeleton,
  shape: BodyShape,
  { colours }: Appearance,
  side?: Side,
): Mesh {
  let material: Material = 'skin';
  const rings = shape.sections.map(
    ([bone, position, halfWidth, halfDepth, offset, nextMaterial]): Ring => {
      material = nextMaterial ?? material;
      const frame = skeleton.getFrame(applySide(BONES, bone, side));
      const [bellyFactor, chestFactor] = BREATHING_FACTORS[bone] ?? [0, 0];
      const widening = chestFactor * skeleton.getValue('chestOut');
      const deepening = (bellyFactor * skeleton.getValue('bellyOut') + widening) / 2;
      const isVertical = shape.longAxis !== 'z';
      return {
        centre: toWorldPoint(
          frame,
          isVertical ? [0, position, offset + deepening] : [0, offset, position],
        ),
        axisU: toWorldDirection(frame, [halfWidth + 0.7 * widening, 0, 0]),
        axisV: toWorldDirection(
          frame,
          isVertical ? [0, 0, halfDepth + deepening] : [0, halfDepth, 0],
        ),
        colour: colours[material],
      };
    },
  );
  return createLoft(rings, shape);
}

function createShoulderSlope(skeleton: Skeleton, side: Side, colour: string): Mesh {
  const neckEnd = toWorldPoint(skeleton.getFrame('upperThorax'), mirrorVector([4.6, 12, -1], side));
  return createTube([neckEnd, skeleton.getFrame(`scapula.${side}`).origin], [4.6, 4.9], colour, {
    segmentCount: 16,
    spacing: 2.5,
  });
}

function createCollar(skeleton: Skeleton, colour: string): Mesh {
  const stepCount = 20;
  const points = Array.from({ length: stepCount + 1 }, (_, step) => {
    const angle = (2 * Math.PI * step) / stepCount;
    const frontness = (1 - Math.cos(angle)) / 2;
    const point: Vector = [
      5.9 * Math.sin(angle),
      16.5 - 3.6 * frontness ** 2.5,
      -4.8 + 11.8 * frontness,
    ];
    return toWorldPoint(skeleton.getFrame('upperThorax'), point);
  });
  return { ...createTube(points, 0.9, colour, { segmentCount: 8 }), hasOutline: false };
}

/** Draws the spine and medial border of the scapula on the back of the shirt. */
function createScapulaOutline(skeleton: Skeleton, side: Side, colour: string): Mesh {
  const x = 6 + 0.8 * skeleton.getValue(`scapulaProtract.${side}`);
  const y = 0.6 * skeleton.getValue(`scapulaUp.${side}`);
  const corners: [x: number, y: number][] = [
    [x + 5, y + 6.5],
    [x + 0.4, y + 6],
    [x, y + 2],
    [x + 1.5, y - 4],
    [x + 4.5, y - 0.5],
  ];
  const points = corners.map(([cornerX, cornerY]) => {
    const backZ = 2 - 10.8 * Math.sqrt(Math.max(0, 1 - (cornerX / 15.6) ** 2));
    const point: Vector = [cornerX, cornerY, backZ];
    return toWorldPoint(skeleton.getFrame('upperThorax'), mirrorVector(point, side));
  });
  return {
    ...createTube(points, 0.32, colour, { segmentCount: 6, spacing: 1.5 }),
    hasOutline: false,
  };
}

export function createFigure(skeleton: Skeleton, style: FigureStyle): Mesh[] {
  const { appearance, isolatedLimbs } = style;
  const { skin, top, shoe } = appearance.colours;
  const isCloseUp = isolatedLimbs !== undefined;
  const tintMesh = (mesh: Mesh, name: BodyShapeName, side?: Side) => {
    const tints = style.tints.filter(
      (tint) => tint.shapes.includes(name) && (!side || !tint.side || tint.side === side),
    );
    return applyTints(mesh, tints, skeleton);
  };
  const createParts = (names: BodyShapeName[], side?: Side) =>
    names.map((name) => ({
      ...tintMesh(createShape(skeleton, BODY_SHAPES[name], appearance, side), name, side),
      hasShadow: true,
    }));
  const getVisibleSides = (limb: string) =>
    SIDES.filter((side) => isolatedLimbs?.includes(`${limb}.${side}`) ?? true);

  const arms = getVisibleSides('arm').flatMap((side) => [
    ...createParts(['upperArm', 'forearm', 'hand'], side),
    ...createFingers(skeleton, side, skin, isCloseUp).map((mesh) => tintMesh(mesh, 'hand', side)),
  ]);
  const legs = getVisibleSides('leg').flatMap((side) =>
    style.isBarefoot
      ? [
          ...createParts(['thigh', 'shank', 'foot'], side),
          ...createToes(skeleton, side, skin, isCloseUp),
        ]
      : createParts(['thigh', 'shank', 'shoe', 'sole'], side),
  );
  if (isCloseUp) return [...arms, ...legs];
  return [
    ...arms,
    ...legs,
    ...createParts(['trunk', 'neck', 'skull']),
    ...SIDES.map((side) => tintMesh(createShoulderSlope(skeleton, side, top), 'trunk')),
    ...(style.hasScapulaOutlines
      ? SIDES.map((side) => createScapulaOutline(skeleton, side, shoe))
      : []),
    createCollar(skeleton, top),
    ...createHeadFeatures(skeleton, appearance),
  ];
}
