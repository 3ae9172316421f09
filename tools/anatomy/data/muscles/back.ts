import { addPoints, lerpPoints } from '../../geometry/point';
import { pickPoint, sliceLandmark } from '../../model/landmark';
import type { Bundle, Muscle } from '../../model/types';
import { ilium } from '../bones/pelvis';
import { sacrum } from '../bones/spine';
import { getRibPoint, getRibSite } from '../bones/thorax';
import { listSites, listVertebrae, listVertebraPairs } from '../bones/vertebra-levels';
import { trunk } from '../envelopes';

/** Where each slip of serratus posterior inferior meets ribs 9 to 12. */
const SERRATUS_RIB_POSITIONS = [0.35, 0.39, 0.55, 0.88];

export const BACK_MUSCLES: Muscle[] = [
  {
    id: 'iliocostalis',
    layer: 'deep',
    view: 'posterior',
    bundles: [
      {
        origin: sliceLandmark(ilium.crest, 0.95, 0.72),
        insertion: getRibSite(7, 0.2, 0.28),
        bulk: 0.65,
        belly: [0.12, 0.9],
        skew: 0.7,
        via: [trunk.getArc(112, 154, 134, -1.3), trunk.getArc(123, 156, 140, -1.1)],
      },
      {
        origin: getRibSite(10, 0.16, 0.25),
        insertion: getRibSite(2, 0.18, 0.25),
        bulk: 0.3,
        belly: [0.08, 0.88],
        via: [trunk.getArc(133, 159, 148, -1.2), trunk.getArc(140, 157, 146, -1.3)],
      },
      {
        origin: getRibSite(5, 0.15),
        insertion: listSites('transverseProcess', 'C4', 'C6'),
        bulk: 0.2,
        belly: [0.1, 0.85],
        via: [trunk.getPoint(146, 148, -1.4), trunk.getPoint(151, 125, -1.5)],
      },
    ],
  },
  {
    id: 'longissimus',
    layer: 'deep',
    view: 'posterior',
    bundles: [
      {
        origin: [pickPoint(sacrum.medianCrest, 0.8), ilium.posteriorSuperiorSpine],
        insertion: listSites('transverseProcess', 'T1', 'T2'),
        bulk: 0.6,
        belly: [0.2, 0.96],
        skew: 0.6,
        via: [
          trunk.getArc(107, 176, 150, -0.8),
          trunk.getArc(117, 173, 151, -0.9),
          trunk.getArc(130, 172, 157, -1.2),
          trunk.getArc(141, 170, 157, -1.4),
        ],
      },
    ],
  },
  {
    id: 'spinalis',
    layer: 'deep',
    view: 'posterior',
    bundles: [
      {
        origin: listSites('spinousProcess', 'T11', 'L2'),
        insertion: listSites('spinousProcess', 'T2', 'T5'),
        bulk: 0.3,
        belly: [0.15, 0.85],
        via: [
          trunk.getCurve(-0.9, [126, 177], [124, 170]),
          trunk.getCurve(-1, [134, 177], [136, 170]),
        ],
      },
    ],
  },
  {
    id: 'multifidus',
    layer: 'deep',
    view: 'posterior',
    closeUp: { centre: [0, 110, -7], radius: 20 },
    bundles: [
      {
        origin: sacrum.dorsalSurface,
        insertion: listSites('spinousProcess', 'L4', 'L5'),
        bulk: 0.4,
        via: [
          [
            [0.6, 100, -8.2],
            [3, 101, -7.7],
          ],
        ],
      },
      {
        origin: ilium.posteriorSuperiorSpine,
        insertion: listSites('spinousProcess', 'L3'),
        bulk: 0.55,
        via: [[2.2, 105.6, -6.9]],
      },
      ...listVertebraPairs('C2', 3).map(([upper, lower]): Bundle => {
        const site = lower.level.startsWith('T') ? 'transverseProcess' : 'articularProcess';
        const midpoint = lerpPoints(lower.sites[site], upper.sites.spinousProcess, 0.5);
        return {
          origin: listSites(site, lower.level),
          insertion: listSites('spinousProcess', upper.level),
          bulk: lower.radii[1] * 0.42,
          via: [addPoints(midpoint, [0.4, 0, 0])],
        };
      }),
    ],
  },
  {
    id: 'quadratus-lumborum',
    layer: 'deep',
    view: 'posterior',
    bundles: [
      {
        origin: sliceLandmark(ilium.crest, 0.78, 0.58),
        insertion: getRibSite(12, 0.05, 0.65),
        bulk: 0.5,
        isFlat: true,
        via: [
          [
            [4.4, 112, -4],
            [8.4, 112, -4.6],
          ],
        ],
      },
      {
        origin: sliceLandmark(ilium.crest, 0.65, 0.8),
        insertion: listSites('transverseProcess', 'L1', 'L4'),
        bulk: 0.3,
        isFlat: true,
      },
    ],
  },
  {
    id: 'serratus-posterior-inferior',
    layer: 'deep',
    view: 'posterior',
    bundles: listVertebrae('T11', 'L2').map(({ level, sites }, index): Bundle => {
      const ribNumber = 9 + index;
      const position = SERRATUS_RIB_POSITIONS[index]!;
      const height = (sites.spinousProcess[1] + getRibPoint(ribNumber, position)[1]) / 2;
      return {
        origin: listSites('spinousProcess', level),
        insertion: getRibSite(ribNumber, position * 0.86, position * 1.12),
        bulk: 0.08,
        tendonRadius: 0.1,
        belly: [0.4, 1],
        isFlat: true,
        via: [trunk.getCurve(-0.15, [height + 1, 157], [height - 1.2, 153])],
      };
    }),
  },
];
