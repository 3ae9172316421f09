import type { Point } from '../../geometry/point';
import {
  createEllipsoid,
  createPlate,
  createSphere,
  createTube,
  subtractShape,
} from '../../geometry/shapes';
import { defineLandmarks } from '../../model/landmark';
import type { SolidStructure } from '../../model/types';

const MEDIAL_BORDER: Point[] = [
  [8, 146, -7.8],
  [7.2, 142, -10.2],
  [7.8, 135.5, -10.9],
  [9.6, 129.6, -10.2],
];
const LATERAL_BORDER: Point[] = [
  [14.8, 140.4, -4],
  [12.6, 135.4, -7.8],
  [9.8, 129.8, -10.1],
];
const SPINE_CREST: Point[] = [
  [7.5, 142.2, -10.5],
  [12, 144.2, -9.5],
  [16.4, 146.2, -6],
  [18.2, 146.8, -3.8],
];

const SCAPULA_SHAPES = {
  blade: createPlate(0.25, MEDIAL_BORDER, [
    [13.4, 144.2, -4],
    [14.4, 142, -4.2],
    [14, 138.6, -5.6],
    [10, 130, -10],
  ]),
  medialBorder: createTube([0.3], ...MEDIAL_BORDER),
  lateralBorder: createTube([0.7, 0.45, 0.45], ...LATERAL_BORDER),
  spine: createPlate(0.25, SPINE_CREST.slice(0, 3), [
    [7.5, 142, -10.1],
    [14, 142.8, -4.4],
  ]),
  spineCrest: createTube([0.35, 0.5, 0.55, 0.55], ...SPINE_CREST),
  acromion: createPlate(
    0.4,
    [
      [16.6, 146.6, -5],
      [17.4, 147.1, -0.8],
    ],
    [
      [18.6, 146.5, -4.2],
      [19.2, 146.6, -2.4],
      [18.5, 146.8, -0.4],
    ],
  ),
  glenoid: createEllipsoid([15.2, 142.3, -2.9], [1.2, 2, 1.5]),
  coracoidProcess: createTube(
    [0.7, 0.55, 0.5],
    [14, 144, -3],
    [14.1, 145.2, -0.8],
    [15.3, 144.2, 1.1],
  ),
  glenoidCavity: subtractShape(createSphere([17.9, 142.6, -1.8], 2.6)),
};

export const SHOULDER_GIRDLE_BONES: SolidStructure[] = [
  {
    id: 'clavicle',
    view: 'anterior',
    solids: [
      {
        shapes: [
          createTube(
            [0.95, 0.6, 0.55, 0.55, 0.6],
            [2.4, 146.2, 4.3],
            [7, 146.8, 4],
            [12.3, 147.5, 0.6],
            [16.4, 147.5, -1.3],
          ),
        ],
      },
    ],
  },
  {
    id: 'scapula',
    view: 'posterior',
    solids: [{ shapes: Object.values(SCAPULA_SHAPES), voxelSize: 0.15 }],
  },
];

export const clavicle = defineLandmarks('clavicle', {
  medialThird: [
    [3.4, 147.1, 4.3],
    [6.2, 147.3, 4.1],
  ],
  medialHalf: [
    [3, 146, 5.2],
    [7, 146.6, 4.6],
    [10.6, 147, 2.5],
  ],
  lateralThirdFront: [
    [10.9, 147.1, 2.2],
    [13.6, 147.5, 0.5],
    [16.6, 147.5, -0.7],
  ],
  lateralThirdBack: [
    [11.8, 147.9, 0.6],
    [16.2, 148, -1.7],
  ],
  subclavianGroove: [
    [8.4, 146.3, 3.2],
    [11.6, 146.8, 1.1],
  ],
  conoidTubercle: [
    [12, 146.9, 0.4],
    [13, 147, -0.2],
  ],
  trapezoidLine: [
    [13.8, 147, -0.1],
    [15, 147, -0.6],
  ],
});

export const scapula = defineLandmarks('scapula', {
  acromion: [
    [18, 147, 0],
    [19.6, 146.7, -2],
    [18.6, 146.5, -4.6],
  ],
  medialAcromion: [
    [17, 147.4, -2.2],
    [16.2, 146.8, -5.4],
  ],
  acromionTip: [
    [17.2, 146.8, -0.4],
    [18.3, 146.6, -0.1],
  ],
  spineUpperLip: [
    [16.2, 146.8, -5.8],
    [12.4, 144.9, -9.4],
    [9, 143.2, -10.6],
  ],
  spineLowerLip: [
    [18.5, 146.3, -4.6],
    [15, 145.2, -7.8],
    [10.2, 143, -10.5],
  ],
  upperMedialBorder: [
    [8, 146.3, -7.8],
    [7, 143.2, -9.8],
  ],
  rootOfSpine: [
    [7, 143.2, -9.9],
    [6.9, 141.2, -10.5],
  ],
  lowerMedialBorder: [
    [6.9, 141, -10.5],
    [7.5, 135.5, -11],
    [9.2, 129.8, -10.3],
  ],
  costalMedialBorder: [
    [8.2, 145.6, -7.5],
    [7.6, 141.5, -9.8],
    [8.1, 135.5, -10.4],
    [9.6, 130, -9.7],
  ],
  supraspinousFossa: [
    [8.6, 145.6, -8.2],
    [8, 143.2, -9.8],
  ],
  infraspinousFossa: [
    [8, 141, -10.5],
    [8.2, 136.5, -11],
    [9.6, 132.4, -10.6],
  ],
  subscapularFossa: [
    [8.8, 144.6, -7.7],
    [8.2, 138, -9.9],
    [9.8, 131.4, -9.6],
  ],
  lateralBorder: [
    [13.2, 137.6, -7.4],
    [11.8, 134, -9.2],
  ],
  inferiorAngle: [
    [10.8, 133, -10],
    [9.9, 129.8, -10.6],
  ],
  coracoidTip: [15.4, 143.9, 1.4],
  coracoidMedialBorder: [
    [13.8, 144.9, 0],
    [14.8, 144.1, 1.3],
  ],
  coracoidLateralBorder: [
    [14.7, 145.4, -0.8],
    [15.6, 144.6, 0.9],
  ],
  coracoidBase: [
    [13.7, 145.6, -1.4],
    [14.3, 145.7, -0.4],
  ],
  supraglenoidTubercle: [15.5, 144.4, -2.5],
  infraglenoidTubercle: [
    [15.4, 140.2, -3.8],
    [14.8, 139.6, -4],
  ],
  anteriorGlenoidRim: [
    [15.3, 144, -2],
    [15.1, 142.4, -1.3],
    [15.5, 140.4, -2.4],
  ],
});
