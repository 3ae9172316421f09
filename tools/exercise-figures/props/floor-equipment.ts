import {
  defineBox,
  defineRod,
  defineSlab,
  defineSphere,
  defineTop,
  PROP_COLOURS,
  SIDE_HEADINGS,
  type FixedProp,
} from './prop-shapes';

const { wood, metal, iron, linen, foam, ball, towel, marker } = PROP_COLOURS;

function defineBlock(
  name: string,
  height: number,
  halfWidth: number,
  halfDepth: number,
  colour: string,
): FixedProp {
  return {
    height,
    distance: 42,
    getSurfaces: (top) => ({
      [name]: defineTop(top, halfWidth - 6, halfDepth - 12, 5),
      [`${name}Edge`]: defineTop(top, halfWidth - 6, 0, 8 - halfDepth),
    }),
    getSolid: (top) => defineSlab(top, top + 40, halfWidth, halfDepth + 2, 5),
    getShapes: (top) => [defineBox(defineSlab(top, top, halfWidth, halfDepth, 5), colour, 2)],
  };
}

function defineCylinder(
  name: string,
  diameter: number,
  halfLength: number,
  colour: string,
): FixedProp {
  return {
    height: diameter,
    isPortable: true,
    distance: 40,
    getSurfaces: (top) => ({ [name]: defineTop(top - 0.5, halfLength - 4, 0) }),
    getShapes: (top) => [
      defineRod([-halfLength, top / 2, 0], [halfLength, top / 2, 0], top / 2, colour),
    ],
  };
}

export const FLOOR_EQUIPMENT: Record<string, FixedProp> = {
  step: defineBlock('step', 18, 30, 18, metal),
  box: defineBlock('box', 40, 28, 22, wood),
  pad: defineBlock('pad', 6, 25, 20, foam),
  roller: { ...defineCylinder('roller', 15, 24, foam), mobility: 'horizontal' },
  longRoller: defineCylinder('longRoller', 15, 46, foam),
  roll: { ...defineCylinder('roll', 12, 15, towel), isAdjustable: true },
  pillow: {
    height: 9,
    isAdjustable: true,
    isPortable: true,
    distance: 40,
    getSurfaces: (height) => ({ pillow: defineTop(height - 1.5, 10, 0) }),
    getShapes: (height) => [defineBox(defineSlab(height, height, 25, 15), linen, 7)],
  },
  ball: {
    height: 55,
    mobility: 'horizontal',
    isPortable: true,
    distance: 60,
    getSurfaces: (height) => ({ ball: defineTop(height - 2.5, 10, 1) }),
    getShapes: (height) => [defineSphere([0, height / 2, 0], height / 2, ball)],
  },
  board: {
    height: 9,
    distance: 42,
    getSurfaces: (height) => ({ board: defineTop(height, 14, 3, 5) }),
    getShapes: (height) => [
      defineBox(defineSlab(height, 2.4, 25, 21, 5), wood),
      defineRod([0, 0.6, 5], [0, height - 3, 5], [3.5, 10], iron),
    ],
  },
  cone: {
    height: 23,
    distance: 55,
    getSurfaces: (height) => ({ cone: defineTop(height, 0, 0) }),
    getShapes: (height) => [
      defineRod([0, 1, 0], [0, height, 0], [6.5, 1.4], marker),
      defineBox(defineSlab(1.5, 1.5, 9, 9), marker),
    ],
  },
  hurdle: {
    height: 18,
    distance: 34,
    defaultDirection: 'front',
    headings: SIDE_HEADINGS,
    getSurfaces: () => ({}),
    getShapes: (height) => [
      defineRod([-25, height, 0], [25, height, 0], 1.2, marker),
      ...[-25, 25].map((x) => defineRod([x, 1, 0], [x, height + 1, 0], 1.2, marker)),
      ...[-25, 25].map((x) => defineRod([x, 1, -8], [x, 1, 8], 1.2, marker)),
    ],
  },
  line: {
    height: 0.3,
    distance: 30,
    getSurfaces: () => ({}),
    getShapes: (height) => [defineBox(defineSlab(height, height, 2.5, 75), marker)],
  },
  cloth: {
    height: 0.8,
    mobility: 'horizontal',
    isPortable: true,
    distance: 40,
    getSurfaces: (height) => ({ cloth: defineTop(height, 10, 0) }),
    getShapes: (height) => [defineBox(defineSlab(height, height, 17, 20, 5), towel)],
  },
};
