import { addPoints, type Point } from '../../geometry/point';
import { pickPoint } from '../../model/landmark';
import type { Band } from '../../model/types';
import { skull } from '../bones/head';
import { ilium, ischium, pubis } from '../bones/pelvis';
import { atlas, axis, coccyx, sacrum } from '../bones/spine';
import {
  listSites,
  listVertebrae,
  listVertebraPairs,
  type Vertebra,
} from '../bones/vertebra-levels';

/** A cross-section centred on the midline, with its edges `setback` behind its middle. */
function createMidlineSection([, y, z]: Point, halfWidth: number, setback = 0): Point[] {
  return [
    [-halfWidth, y, z - setback],
    [0, y, z],
    [halfWidth, y, z - setback],
  ];
}

function getLaminaEdge({ level, boneId, sites }: Vertebra) {
  return {
    name: `${level} lamina`,
    boneId,
    points: [addPoints(sites.lamina, [-0.5, 0, 0.1]), addPoints(sites.lamina, [0.6, 0, 0.6])],
  };
}

const LUMBAR_CLOSE_UP: Band['closeUp'] = { centre: [0, 112, -3], radius: 12 };

export const AXIAL_LIGAMENTS: Band[] = [
  {
    id: 'ligamentum-nuchae',
    view: 'lateral',
    isUnpaired: true,
    layers: ['superficial', 'deep', 'skeleton'],
    bundles: [
      {
        origin: skull.occipitalProtuberance,
        insertion: listSites('spinousProcess', 'C7'),
        isFlat: true,
        via: [
          [
            [0, 160.5, -6.7],
            [0, 160.5, -4.3],
          ],
          [
            [0, 155, -6.5],
            [0, 155.5, -4.1],
          ],
        ],
      },
    ],
  },
  {
    id: 'transverse-ligament-of-the-atlas',
    view: 'posterosuperior',
    isUnpaired: true,
    hiddenBones: ['skull', 'mandible', 'hyoid-bone'],
    closeUp: { centre: [0, 161.5, -1], radius: 3.6 },
    bundles: [
      {
        origin: atlas.leftLateralMass,
        insertion: atlas.rightLateralMass,
        tendonRadius: 0.13,
        via: [
          [
            [0, 162.35, -0.85],
            [0, 161.6, -0.85],
          ],
        ],
      },
    ],
  },
  {
    id: 'alar-ligaments',
    view: 'posterior',
    isShownBilaterally: true,
    hiddenBones: ['atlas', 'mandible'],
    closeUp: { centre: [0, 162, -1], radius: 3.6 },
    bundles: [{ origin: axis.dens, insertion: skull.occipitalCondyle }],
  },
  {
    id: 'anterior-longitudinal-ligament',
    view: 'anterolateral',
    isUnpaired: true,
    hiddenBones: ['ribs', 'sternum'],
    closeUp: LUMBAR_CLOSE_UP,
    bundles: [
      {
        origin: listSites('bodyFront', 'C1'),
        insertion: sacrum.promontory,
        tendonRadius: 0.12,
        isFlat: true,
        via: [
          ...listVertebrae('C2', 'L5').map(({ sites, radii }) =>
            createMidlineSection(addPoints(sites.bodyFront, [0, 0, 0.25]), radii[0] * 0.38, 0.12),
          ),
          createMidlineSection([0, 101.9, 0.3], 0.95, 0.12),
        ],
      },
    ],
  },
  {
    id: 'posterior-longitudinal-ligament',
    view: 'lateral',
    isUnpaired: true,
    hiddenBones: ['ribs', 'ilium'],
    closeUp: LUMBAR_CLOSE_UP,
    bundles: [
      {
        origin: listSites('bodyBack', 'C2'),
        insertion: listSites('bodyBack', 'L5'),
        via: listVertebrae('C3', 'L4').map(({ sites }) =>
          createMidlineSection(addPoints(sites.bodyBack, [0, 0, -0.25]), 0.5),
        ),
      },
    ],
  },
  {
    id: 'ligamentum-flavum',
    view: 'posterior',
    isShownBilaterally: true,
    closeUp: LUMBAR_CLOSE_UP,
    bundles: listVertebraPairs('C2').map(([upper, lower]) => ({
      origin: getLaminaEdge(upper),
      insertion: getLaminaEdge(lower),
      tendonRadius: 0.16,
      isFlat: true,
    })),
  },
  {
    id: 'supraspinous-ligament',
    view: 'lateral',
    isUnpaired: true,
    layers: ['superficial', 'deep', 'skeleton'],
    hiddenBones: ['ribs'],
    closeUp: LUMBAR_CLOSE_UP,
    bundles: [
      {
        origin: listSites('spinousProcess', 'C7'),
        insertion: listSites('spinousProcess', 'L5'),
        tendonRadius: 0.25,
        via: listVertebrae('T1', 'L4').map(({ sites }) =>
          createMidlineSection(addPoints(sites.spinousProcess, [0, 0, -0.2]), 0.25),
        ),
      },
    ],
  },
  {
    id: 'iliolumbar-ligament',
    view: 'anterior',
    isShownBilaterally: true,
    bundles: [
      {
        origin: listSites('transverseProcess', 'L5'),
        insertion: ilium.innerCrest,
        tendonRadius: 0.3,
      },
    ],
  },
  {
    id: 'sacrotuberous-ligament',
    view: 'posterior',
    layers: ['deep', 'skeleton'],
    bundles: [
      {
        origin: sacrum.lateralBorder,
        insertion: ischium.tuberosity,
        via: [
          [
            [5, 90.4, -6.6],
            [3.9, 89.4, -6.6],
          ],
        ],
      },
    ],
  },
  {
    id: 'sacrospinous-ligament',
    view: 'posterior',
    bundles: [
      {
        origin: [pickPoint(sacrum.lateralBorder, 0.5), pickPoint(coccyx.lateralBorder, 0.1)],
        insertion: ischium.spine,
      },
    ],
  },
  {
    id: 'inguinal-ligament',
    view: 'anterior',
    layers: ['superficial', 'deep', 'skeleton'],
    bundles: [
      {
        origin: ilium.anteriorSuperiorSpine,
        insertion: pubis.tubercle,
        tendonRadius: 0.32,
        via: [[7.2, 94.8, 6.2]],
      },
    ],
  },
];
