import { Y_AXIS, type Vector } from '../geometry';
import {
  defineBox,
  defineLegs,
  defineRod,
  defineSlab,
  defineSphere,
  defineTop,
  PROP_COLOURS,
  RADIAL_HEADINGS,
  SIDE_HEADINGS,
  type FixedProp,
  type Shape,
} from './prop-shapes';

const { wood, metal, upholstery, mattress, wall, ball } = PROP_COLOURS;
const TOWARDS_FIGURE: Vector = [0, 0, -1];
/** A bar's surface lies this far below its axis, so that the `hand` landmark encloses the bar. */
const GRIP_DEPTH = 2.5;

function defineCouch(
  name: string,
  height: number,
  halfWidth: number,
  thickness: number,
  colour: string,
): FixedProp {
  return {
    height,
    distance: halfWidth + 25,
    getSurfaces: (top) => ({ [name]: defineTop(top, halfWidth, 98, 4) }),
    getSolid: (top) => defineSlab(top, 24, halfWidth, 98, 4),
    getShapes: (top) => [
      defineBox(defineSlab(top, thickness, halfWidth, 98, 4), colour, 3.5),
      defineBox(defineSlab(top - thickness, 4, halfWidth - 4, 90, 4), metal),
      ...defineLegs(top - thickness, halfWidth - 7, 82, metal, 4),
    ],
  };
}

function defineHandrail(
  [fromX, height, fromZ]: Vector,
  [toX, , toZ]: Vector,
  colour: string,
): Shape[] {
  return [
    defineRod([fromX, height, fromZ], [toX, height, toZ], 1.8, colour),
    defineRod([fromX, 0, fromZ], [fromX, height + 1, fromZ], 1.6, metal),
    defineRod([toX, 0, toZ], [toX, height + 1, toZ], 1.6, metal),
  ];
}

export const FURNITURE: Record<string, FixedProp> = {
  plinth: defineCouch('plinth', 65, 33, 8, upholstery),
  bed: defineCouch('bed', 45, 48, 16, mattress),
  chair: {
    height: 43,
    distance: 55,
    headings: SIDE_HEADINGS,
    getSurfaces: (height) => ({
      chair: defineTop(height, 20, 17, 5),
      chairBack: defineTop(height + 45 - GRIP_DEPTH, 17, 0, -16),
    }),
    getSolid: (height) => defineSlab(height, 4, 21, 20, 3),
    getShapes: (height) => [
      defineBox(defineSlab(height, 3.5, 22, 20, 3), wood),
      defineBox(defineSlab(height + 46, 15, 21, 1.6, -16), wood),
      ...[-19, 19].map((x) => defineRod([x, height - 2, -14], [x, height + 40, -16], 1.6, wood)),
      ...defineLegs(height - 2, 19, 17, wood, 3),
    ],
  },
  stool: {
    height: 43,
    distance: 55,
    getSurfaces: (height) => ({ stool: defineTop(height, 14, 12) }),
    getSolid: (height) => defineSlab(height, 5, 19, 19),
    getShapes: (height) => [
      defineBox(defineSlab(height, 5, 20, 19), upholstery, 2.5),
      ...defineLegs(height - 3, 16, 15, metal),
    ],
  },
  table: {
    height: 74,
    isAdjustable: true,
    distance: 55,
    defaultDirection: 'front',
    headings: SIDE_HEADINGS,
    getSurfaces: (height) => ({ table: defineTop(height, 40, 25) }),
    getSolid: (height) => defineSlab(height, 4, 42, 30),
    getShapes: (height) => [
      defineBox(defineSlab(height, 3.5, 42, 30), wood),
      ...defineLegs(height - 2, 37, 25, wood),
    ],
  },
  wall: {
    height: 235,
    distance: 50,
    defaultDirection: 'front',
    headings: RADIAL_HEADINGS,
    getSurfaces: () => ({
      wall: { centre: [0, 118, 0], halfSize: [52, 118, 0], normal: TOWARDS_FIGURE },
    }),
    getSolid: () => defineSlab(400, 600, 300, 100, 100),
    getShapes: () => [],
    backdrop: [defineBox(defineSlab(235, 235, 60, 3, 3), wall, 0.4)],
  },
  wallBall: {
    height: 100,
    isAdjustable: true,
    mobility: 'vertical',
    distance: 12,
    defaultDirection: 'behind',
    headings: RADIAL_HEADINGS,
    getSurfaces: (height) => ({
      wallBall: { centre: [0, height, 1], halfSize: [9, 14, 0], normal: TOWARDS_FIGURE },
    }),
    getShapes: (height) => [defineSphere([0, height, 23], 25, ball)],
    backdrop: [defineBox(defineSlab(235, 235, 60, 3, 50), wall, 0.4)],
  },
  door: {
    height: 205,
    distance: 10,
    defaultDirection: 'front',
    getSurfaces: () => ({
      door: {
        centre: [45, 100, -5],
        halfSize: [3, 100, 0],
        normal: TOWARDS_FIGURE,
        isPaired: true,
      },
      doorInside: {
        centre: [40, 100, 0],
        halfSize: [0, 100, 2],
        normal: [-1, 0, 0],
        isPaired: true,
      },
    }),
    getShapes: () => [],
    backdrop: [
      ...[-45, 45].map((x) => defineBox({ centre: [x, 100, 0], halfSize: [5, 100, 5] }, wall)),
      defineBox(defineSlab(208, 10, 50, 5), wall),
    ],
  },
  rail: {
    height: 95,
    distance: 40,
    defaultDirection: 'front',
    headings: SIDE_HEADINGS,
    getSurfaces: (height) => ({ rail: defineTop(height - GRIP_DEPTH, 52, 0) }),
    getShapes: (height) => defineHandrail([-58, height, 0], [58, height, 0], wood),
  },
  bars: {
    height: 88,
    distance: 0,
    getSurfaces: (height) => ({
      bars: {
        centre: [31, height - GRIP_DEPTH, 15],
        halfSize: [0, 0, 75],
        normal: Y_AXIS,
        isPaired: true,
      },
    }),
    getShapes: (height) =>
      [-31, 31].flatMap((x) => defineHandrail([x, height, -65], [x, height, 95], wood)),
  },
  walker: {
    height: 86,
    mobility: 'horizontal',
    distance: 30,
    defaultDirection: 'front',
    getSurfaces: (height) => ({
      walker: {
        centre: [26, height - GRIP_DEPTH, -4],
        halfSize: [0, 0, 2],
        normal: Y_AXIS,
        isPaired: true,
      },
    }),
    getShapes: (height) => [
      ...[-26, 26].flatMap((x) => defineHandrail([x, height, -17], [x, height, 19], metal)),
      ...[-26, 26].map((x) => defineRod([x, 38, -17], [x, 38, 19], 1.2, metal)),
      ...[height - 6, 62].map((y) => defineRod([-26, y, 19], [26, y, 19], 1.3, metal)),
    ],
  },
};
