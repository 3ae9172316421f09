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

const HUMERUS_SHAPES = {
  head: createSphere([17.9, 142.7, -1.8], 2.3),
  greaterTubercle: createEllipsoid([19.6, 142.8, -1.6], [1.1, 1.5, 1.4]),
  lesserTubercle: createEllipsoid([18.1, 142, 0.1], [0.7, 1, 0.7]),
  shaft: createTube(
    [1.5, 1.1, 1.1, 0.95, 1.05],
    [18.7, 141, -1.7],
    [21, 127, -2.3],
    [23.2, 115, -2.9],
  ),
  medialColumn: createTube([0.6, 0.65], [22.6, 117, -2.8], [22, 114, -3], [20.9, 112.5, -3.1]),
  lateralColumn: createTube([0.6, 0.65], [23.2, 118, -2.8], [24.6, 114.8, -2.9], [25.8, 113, -2.9]),
  metaphysis: createEllipsoid([23.4, 113.4, -2.8], [1.7, 1.6, 0.7]),
  trochlea: createTube([1.15, 0.8, 0.95], [22.6, 111.7, -2.6], [23.9, 111.9, -2.6]),
  capitulum: createSphere([25.2, 112, -2.3], 1),
  intertubercularGroove: subtractShape(
    createTube([0.3], [19, 144.2, 0.3], [19.2, 142, 0.5], [19.4, 139, -0.2]),
  ),
  olecranonFossa: subtractShape(createEllipsoid([23.3, 113.7, -4.3], [0.8, 0.9, 0.7])),
};

const ULNA_SHAPES = {
  olecranon: createTube([0.85, 1], [23.2, 112.5, -4.5], [23.3, 110.2, -4.1]),
  coronoidProcess: createTube([0.9, 0.5], [23.4, 109.2, -3.3], [23.2, 110.1, -1.9]),
  shaft: createTube([1, 0.7, 0.58, 0.48], [23.4, 109.5, -3.5], [25.7, 99, -1.7], [28.6, 87.8, 0.3]),
  head: createSphere([28.7, 86.9, 0.4], 0.85),
  styloidProcess: createTube([0.35, 0.25], [28.2, 86.6, 0], [28.3, 85.5, 0.1]),
};

const RADIUS_SHAPES = {
  head: createCylinder([25.5, 110.4, -2.3], [1.05, 0.52, 1.05], { waist: -0.05 }),
  shaft: createTube(
    [0.6, 0.6, 0.65, 0.7, 0.95],
    [25.6, 109.8, -2.3],
    [28.7, 99, -0.8],
    [30.9, 88.5, 0.8],
  ),
  tuberosity: createEllipsoid([25.9, 107, -1.6], [0.6, 0.9, 0.55]),
  distalEnd: createBox([31, 87.3, 0.85], [1.45, 0.9, 0.95]),
  styloidProcess: createTube([0.6, 0.3], [32, 87.4, 0.9], [32.6, 86.1, 0.9]),
};

export const ARM_BONES: SolidStructure[] = [
  {
    id: 'humerus',
    view: 'anterior',
    solids: [{ shapes: Object.values(HUMERUS_SHAPES), blendRadius: 0.7, voxelSize: 0.15 }],
  },
  {
    id: 'ulna',
    view: 'anterior',
    solids: [{ shapes: Object.values(ULNA_SHAPES), voxelSize: 0.13 }],
  },
  {
    id: 'radius',
    view: 'anterior',
    solids: [{ shapes: Object.values(RADIUS_SHAPES), blendRadius: 0.7, voxelSize: 0.13 }],
  },
];

const humeralShaft = new Envelope([
  [115, 23.2, -2.9, 1.9, 1.1],
  [120, 22.3, -2.7, 1.1, 1],
  [127, 21, -2.3, 1.1, 1.1],
  [141, 18.7, -1.7, 1.5, 1.5],
]);
const ulnarShaft = new Envelope([
  [87.8, 28.6, 0.3, 0.5, 0.5],
  [99, 25.7, -1.7, 0.65, 0.65],
  [109.5, 23.4, -3.5, 1, 1],
]);
export const radialShaft = new Envelope([
  [88.5, 30.9, 0.8, 1.1, 1],
  [99, 28.7, -0.8, 0.65, 0.65],
  [109.8, 25.6, -2.3, 0.6, 0.6],
]);

export const humerus = defineLandmarks('humerus', {
  superiorFacet: [
    [20, 144.2, -0.8],
    [20, 144.3, -2],
  ],
  middleFacet: [
    [20.2, 144, -2.3],
    [20.4, 142.8, -2.8],
  ],
  inferiorFacet: [
    [20.3, 142.4, -2.9],
    [20.1, 141, -2.8],
  ],
  lesserTubercle: [
    [18.2, 143.1, 0.8],
    [18.3, 141, 0.6],
  ],
  anatomicalNeck: [
    [18.2, 144.2, 0],
    [17.6, 142.2, 0.7],
    [17.5, 140, -0.9],
  ],
  lateralLipOfGroove: humeralShaft.getLine(138.5, 133.5, 30),
  floorOfGroove: humeralShaft.getLine(139, 136.5, -15),
  medialLipOfGroove: humeralShaft.getLine(138, 134.5, -55),
  deltoidTuberosity: humeralShaft.getCurve(0, [129.5, 20], [127.5, 90], [129.5, 160]),
  medialShaft: humeralShaft.getLine(130, 126, -80),
  anteriorShaft: humeralShaft.getCurve(0, [129, 80], [127, 0], [128, -80]),
  aboveRadialGroove: humeralShaft.getCurve(0, [137, 120], [139, 180]),
  belowRadialGroove: humeralShaft.getCurve(0, [126, 120], [130, 180], [133, 240]),
  upperSupracondylarRidge: humeralShaft.getLine(122, 117.5, 85),
  lowerSupracondylarRidge: [
    [24.3, 117.2, -2.7],
    [25.6, 114.6, -2.8],
  ],
  medialSupracondylarRidge: [
    [21.5, 114.8, -2.5],
    [20.8, 113.2, -2.5],
  ],
  lateralEpicondyle: [
    [26.4, 113, -2.5],
    [26.2, 112.8, -3.4],
  ],
  backOfLateralEpicondyle: [25.6, 112.9, -3.6],
  medialEpicondyle: [
    [20.8, 112.4, -2.4],
    [20.3, 112.2, -3.2],
  ],
});

export const ulna = defineLandmarks('ulna', {
  olecranon: [
    [24, 112.4, -5.1],
    [23.2, 112.2, -5.4],
    [22.4, 112.4, -5.1],
  ],
  medialOlecranon: [
    [22.3, 111.6, -4.4],
    [22.4, 109.6, -4.2],
  ],
  lateralOlecranon: [
    [24.2, 111.4, -4.7],
    [24.7, 105.5, -3.6],
  ],
  tuberosity: [
    [23.9, 108.4, -2.2],
    [23.1, 108.4, -2.2],
  ],
  coronoidProcess: [
    [22.7, 109.9, -2],
    [22.5, 109.4, -2.8],
  ],
  supinatorCrest: ulnarShaft.getLine(109, 106, 130),
  radialNotchFront: [
    [24, 110.3, -2],
    [24.1, 109.6, -2.1],
  ],
  radialNotchBack: [
    [24.3, 110.4, -3.8],
    [24.4, 109.6, -3.7],
  ],
  anteriorSurface: ulnarShaft.getCurve(0, [106, 50], [107, -70]),
  distalAnteriorSurface: ulnarShaft.getLine(92.5, 88.3, -50),
  upperPosteriorSurface: ulnarShaft.getPoint(103, 130),
  middlePosteriorSurface: ulnarShaft.getLine(101, 97, 140),
  distalPosteriorSurface: ulnarShaft.getLine(96, 93, 140),
});

export const radius = defineLandmarks('radius', {
  tuberosity: [25.5, 107, -1.1],
  upperLateralSurface: radialShaft.getCurve(0, [108, 20], [105, 25], [101.5, 50]),
  midLateralSurface: radialShaft.getLine(100.5, 98, 60),
  anteriorBorder: radialShaft.getCurve(0, [105, -10], [101, 30]),
  anteriorSurface: radialShaft.getCurve(0, [104, -50], [102, 30]),
  distalAnteriorSurface: radialShaft.getLine(93.2, 89, 40),
  middlePosteriorSurface: radialShaft.getPoint(101, 190),
  distalPosteriorSurface: radialShaft.getLine(97, 94.5, 215),
  styloidProcess: [32.4, 88, 1],
});
