import { Envelope } from '../../geometry/envelope';
import {
  createBox,
  createCylinder,
  createEllipsoid,
  createSphere,
  createTube,
  subtractShape,
} from '../../geometry/shapes';
import { defineLandmarks } from '../../model/landmark';
import type { SolidStructure } from '../../model/types';

const FEMUR_SHAPES = {
  head: createSphere([9, 93, 0], 2.2),
  neck: createTube([1.3, 1.2, 1.7], [9.4, 92.7, 0], [12.9, 89.4, -0.9]),
  greaterTrochanter: createEllipsoid([14.1, 90.8, -1.4], [1.4, 2.3, 1.7]),
  lesserTrochanter: createTube([0.9, 0.6], [12.2, 86.6, -1.5], [10.9, 86.6, -2.1]),
  intertrochantericCrest: createTube(
    [0.5],
    [13.8, 91.6, -2.6],
    [13, 88.6, -2.6],
    [11.6, 86.8, -2.2],
  ),
  shaft: createTube(
    [1.7, 1.35, 1.3, 1.35, 1.5, 2],
    [13.2, 89, -1],
    [11.2, 72, 0.6],
    [9.2, 55, -0.4],
  ),
  medialFlare: createTube([0.8, 1.4], [9.1, 59, -0.3], [6.9, 53.2, -0.9]),
  lateralFlare: createTube([0.8, 1.4], [10.1, 59, -0.3], [11.2, 53.2, -0.7]),
  medialCondyle: createEllipsoid([6.8, 51.7, -1.3], [1.55, 2.2, 3]),
  lateralCondyle: createEllipsoid([11.2, 51.7, -1], [1.55, 2.2, 3.1]),
  trochlea: createTube([1.4, 1.15, 1.5], [8, 52.2, 0.5], [10.2, 52.4, 0.6]),
  epicondyles: createTube([0.7], [5.7, 52.8, -1.3], [12.4, 52.6, -1.3]),
  intercondylarNotch: subtractShape(createEllipsoid([9, 50.6, -2.4], [1, 2.3, 3])),
};

const TIBIA_SHAPES = {
  medialCondyle: createCylinder([7.2, 48.1, -1.1], [1.95, 0.65, 2.4], { waist: -0.04 }),
  lateralCondyle: createCylinder([10.9, 48.1, -1.1], [1.95, 0.65, 2.3], { waist: -0.04 }),
  medialFlare: createTube([1.6, 1, 0.8], [7.3, 46.9, -1.1], [8.6, 41, -0.7]),
  lateralFlare: createTube([1.6, 1, 0.8], [10.7, 46.9, -1.1], [9.1, 41, -0.7]),
  shaft: createTube(
    [2, 1.45, 1.25, 1.15, 1.15, 1.6],
    [9, 46, -0.7],
    [8.7, 34, -0.7],
    [8.8, 21, -1.9],
    [9.2, 10, -3],
  ),
  metaphysis: createEllipsoid([9, 47.2, -1.1], [3.6, 1.4, 2.4]),
  fibularFacet: createSphere([11.6, 46.5, -2.2], 1),
  intercondylarEminence: createEllipsoid([9, 48.8, -1.2], [0.6, 0.6, 0.7]),
  tuberosity: createEllipsoid([9.3, 43.6, 1.1], [0.9, 1.6, 0.8]),
  anteriorBorder: createTube([0.3, 0.15], [9.2, 42, 1.1], [8.9, 32, 0.5], [8.8, 18, -1.2]),
  plafond: createBox([9.3, 9, -3], [2, 1.15, 1.7]),
  medialMalleolus: createEllipsoid([7.2, 7.6, -2.7], [0.65, 1.6, 1.1]),
};

const FIBULA_SHAPES = {
  head: createEllipsoid([12.7, 45.3, -2.8], [1, 1.25, 1]),
  shaft: createTube([0.5, 0.58, 0.5], [12.6, 45, -2.9], [12.1, 27, -3.6], [11.7, 9.5, -3.9]),
  lateralMalleolus: createEllipsoid([12, 6.9, -3.9], [0.75, 1.9, 1.05]),
};

export const LEG_BONES: SolidStructure[] = [
  {
    id: 'femur',
    view: 'anterior',
    solids: [{ shapes: Object.values(FEMUR_SHAPES), blendRadius: 0.8 }],
  },
  {
    id: 'patella',
    view: 'anterolateral',
    solids: [
      {
        blendRadius: 0.8,
        voxelSize: 0.12,
        shapes: [
          createEllipsoid([9.1, 52.8, 2.9], [2.1, 1.8, 0.9]),
          createEllipsoid([9.1, 51.3, 2.8], [0.8, 1.1, 0.5]),
        ],
      },
    ],
  },
  {
    id: 'tibia',
    view: 'anterior',
    solids: [{ shapes: Object.values(TIBIA_SHAPES), blendRadius: 0.8 }],
  },
  {
    id: 'fibula',
    view: 'anterolateral',
    solids: [{ shapes: Object.values(FIBULA_SHAPES), blendRadius: 0.8, voxelSize: 0.15 }],
  },
];

export const femoralShaft = new Envelope([
  [55, 9.2, -0.4, 3, 2.1],
  [62, 10, 0.1, 1.5, 1.5],
  [72, 11.2, 0.6, 1.3, 1.3],
  [89, 13.2, -1, 1.7, 1.7],
]);
const tibialShaft = new Envelope([
  [10, 9.2, -3, 1.6, 1.6],
  [21, 8.8, -1.9, 1.15, 1.15],
  [34, 8.7, -0.7, 1.3, 1.3],
  [41, 8.9, -0.7, 1.7, 1.7],
  [46, 9, -0.8, 3.2, 2.1],
]);
const fibularShaft = new Envelope([
  [9.5, 11.7, -3.9, 0.5, 0.5],
  [27, 12.1, -3.6, 0.6, 0.6],
  [45, 12.6, -2.9, 0.6, 0.6],
]);

export const femur = defineLandmarks('femur', {
  greaterTrochanterLateral: [
    [15.2, 91.6, -0.4],
    [15.3, 91.9, -1.6],
    [14.6, 92.3, -2.6],
  ],
  greaterTrochanterFront: [
    [14.2, 90.8, 0.4],
    [14.6, 92.2, -0.4],
  ],
  greaterTrochanterTip: [13.9, 93.1, -1.7],
  greaterTrochanterMedial: [13.2, 92.3, -2.3],
  trochantericFossa: [12.8, 91.2, -2.3],
  quadrateTubercle: [
    [13.7, 90, -3.2],
    [12.9, 87.6, -2.9],
  ],
  lesserTrochanter: [10.5, 86.7, -1.7],
  intertrochantericLine: [
    [13.7, 91, 0.4],
    [12.7, 89.2, 0.9],
    [11.6, 87.6, 0.1],
  ],
  glutealTuberosity: femoralShaft.getLine(86.5, 78, 130),
  pectinealLine: femoralShaft.getLine(85, 81.5, 230),
  upperLineaAspera: femoralShaft.getLine(82, 75, 210),
  middleLineaAspera: femoralShaft.getLine(76, 66, 220),
  lineaAspera: femoralShaft.getLine(83, 61, 195),
  lowerLateralLip: femoralShaft.getLine(73, 61, 155),
  upperLateralLip: femoralShaft.getCurve(0, [89, 20], [88, 90], [85, 150]),
  spiralLine: femoralShaft.getCurve(0, [86, -30], [82, -100]),
  anteriorShaft: femoralShaft.getArc(85, -40, 100),
  adductorTubercle: [5.6, 54.4, -1.5],
  medialEpicondyle: [
    [5, 52.9, -0.7],
    [5, 52.9, -1.8],
  ],
  lateralEpicondyle: [13.1, 52.7, -1.5],
  poplitealGroove: [12.8, 51.2, -1.9],
  aboveMedialCondyle: [
    [7.8, 54.6, -2.7],
    [6, 54, -2.7],
  ],
  aboveLateralCondyle: [
    [12.2, 53.8, -2.5],
    [10.4, 54.4, -2.6],
  ],
  lateralSupracondylarLine: [10.9, 56, -2],
  notchLateralWall: [
    [10, 52, -2.2],
    [10, 51.3, -2.9],
  ],
  notchMedialWall: [
    [8.1, 51.2, -0.8],
    [8.1, 51.9, -1.7],
  ],
});

export const patella = defineLandmarks('patella', {
  base: [
    [7.9, 54.2, 3.5],
    [9.1, 54.5, 3.7],
    [10.3, 54.2, 3.5],
  ],
  lateralBorder: [
    [9.9, 54.4, 3.3],
    [10.9, 53.7, 3.2],
    [11.2, 52.4, 3.1],
  ],
  medialBorder: [
    [8.4, 54.4, 3.3],
    [7.3, 53.7, 3.2],
    [7, 52.3, 3.1],
  ],
  apex: [
    [7.7, 51.4, 3],
    [9.1, 50.6, 3.2],
    [10.5, 51.4, 3],
  ],
});

export const tibia = defineLandmarks('tibia', {
  tuberosity: [
    [8.5, 43.8, 1.8],
    [9.3, 43.4, 2.1],
    [10.1, 43.8, 1.8],
  ],
  gerdyTubercle: [
    [11.2, 46.8, 0.8],
    [12.4, 47, -0.2],
  ],
  pesAnserinus: tibialShaft.getLine(43.4, 39.6, -40),
  medialSurface: tibialShaft.getArc(42.5, -65, -105),
  backOfMedialCondyle: [
    [7.2, 47.2, -3.2],
    [6, 47.4, -2.7],
  ],
  aboveSolealLine: tibialShaft.getCurve(0, [44.6, 225], [38.5, 225]),
  solealLine: tibialShaft.getCurve(0, [41, 170], [36, 245]),
  upperLateralSurface: [
    [10.1, 44, 0.9],
    [11.8, 45.6, -0.3],
  ],
  posteriorSurface: tibialShaft.getArc(36, 180, 240),
  posterolateralSurface: tibialShaft.getPoint(39.5, 160),
  anteriorIntercondylarArea: [
    [8.2, 49, 0.3],
    [9.1, 49, 0.1],
  ],
  posteriorIntercondylarArea: [
    [8.7, 47.6, -3],
    [9.6, 47.6, -3],
  ],
  medialMalleolus: [
    [6.8, 6.9, -1.9],
    [6.6, 6.5, -2.7],
    [6.8, 6.9, -3.5],
  ],
  anteriorTubercle: [
    [10.2, 10.4, -1.6],
    [10.2, 8.8, -1.3],
  ],
});

export const fibula = defineLandmarks('fibula', {
  head: [
    [13.4, 46, -2.4],
    [13.1, 46.2, -3.3],
  ],
  backOfHead: [12.8, 44, -3.8],
  upperLateralSurface: fibularShaft.getArc(44, 40, 140, 0.3),
  lowerLateralSurface: fibularShaft.getArc(31, 40, 140),
  upperAnteriorSurface: fibularShaft.getArc(44, -40, 30, 0.3),
  middleAnteriorSurface: fibularShaft.getLine(34, 29, -30),
  lowerAnteriorSurface: fibularShaft.getLine(20, 15, 0),
  upperPosteriorSurface: fibularShaft.getPoint(39.5, 240),
  lowerPosteriorSurface: fibularShaft.getArc(32, 140, 240),
  malleolusFront: [
    [12.1, 7, -2.8],
    [12.1, 6.1, -3],
  ],
  aboveMalleolus: [
    [12, 9, -3.2],
    [12.2, 7.7, -2.9],
  ],
  malleolusTip: [
    [12.3, 5.5, -3.5],
    [12.3, 5.4, -4.1],
  ],
});
