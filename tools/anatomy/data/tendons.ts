import { sliceLandmark } from '../model/landmark';
import type { Band, Structure } from '../model/types';
import { patella, tibia } from './bones/leg';
import { ilium, pubis } from './bones/pelvis';
import { sternum } from './bones/thorax';
import { leg, trunk } from './envelopes';

/** Tendons with their own geometry. */
export const TENDON_BANDS: Band[] = [
  {
    id: 'linea-alba',
    view: 'anterior',
    isUnpaired: true,
    layers: ['superficial'],
    bundles: [
      {
        origin: sternum.xiphoidTip,
        insertion: pubis.symphysis,
        via: [trunk.getArc(118, -4, 4), trunk.getArc(107, -5, 5), trunk.getArc(97, -2.5, 2.5)],
      },
    ],
  },
  {
    id: 'iliotibial-band',
    view: 'lateral',
    layers: ['superficial'],
    bundles: [
      {
        origin: sliceLandmark(ilium.crest, 0.22, 0.34),
        insertion: tibia.gerdyTubercle,
        tendonRadius: 0.16,
        isFlat: true,
        via: [
          [
            [15.3, 99, 1.6],
            [15.8, 99, -0.8],
          ],
          leg.getArc(89, 78, 110, 0.6),
          leg.getArc(78, 80, 112, 1.1),
          leg.getArc(64, 82, 110, 1.15),
          leg.getArc(53, 76, 100, -0.1),
        ],
      },
    ],
  },
  {
    id: 'patellar-tendon',
    view: 'anterolateral',
    layers: ['superficial', 'deep', 'skeleton'],
    bundles: [
      { origin: patella.apex, insertion: tibia.tuberosity, tendonRadius: 0.3, isFlat: true },
    ],
  },
];

/** Tendons that are the ends of muscle bundles, named by `originTendonId` or `insertionTendonId`. */
export const MUSCLE_TENDONS: Structure[] = [
  { id: 'supraspinatus-tendon', view: 'anterolateral' },
  { id: 'long-head-of-biceps-tendon', view: 'anterior' },
  { id: 'distal-biceps-tendon', view: 'anterior' },
  { id: 'common-extensor-tendon', view: 'posterolateral' },
  { id: 'common-flexor-tendon', view: 'anteromedial' },
  { id: 'gluteus-medius-tendon', view: 'lateral' },
  { id: 'proximal-hamstring-tendon', view: 'posterior' },
  { id: 'quadriceps-tendon', view: 'anterior' },
  { id: 'pes-anserinus', view: 'anteromedial' },
  { id: 'tibialis-posterior-tendon', view: 'medial' },
  { id: 'achilles-tendon', view: 'posterolateral' },
];
