import { pickPoint, sliceLandmark } from '../../model/landmark';
import type { Band } from '../../model/types';
import { humerus, radialShaft, ulna } from '../bones/arm';
import { getHandPoint, hamate, lunate, pisiform, scaphoid, thumb, trapezium } from '../bones/hand';
import { clavicle, scapula } from '../bones/shoulder-girdle';
import { softTissue } from '../soft-tissue-sites';

export const UPPER_LIMB_LIGAMENTS: Band[] = [
  {
    id: 'coracoacromial-ligament',
    view: 'anterolateral',
    layers: ['deep', 'skeleton'],
    bundles: [
      { origin: scapula.coracoidLateralBorder, insertion: scapula.acromionTip, tendonRadius: 0.15 },
    ],
  },
  {
    id: 'coracoclavicular-ligament',
    view: 'anterior',
    bundles: [
      { origin: pickPoint(scapula.coracoidBase, 0), insertion: clavicle.conoidTubercle },
      { origin: sliceLandmark(scapula.coracoidBase, 0.5, 1), insertion: clavicle.trapezoidLine },
    ],
  },
  {
    id: 'glenohumeral-ligaments',
    view: 'anterior',
    bundles: [0, 0.36, 0.72].map((start) => ({
      origin: sliceLandmark(scapula.anteriorGlenoidRim, start, start + 0.26),
      insertion: sliceLandmark(humerus.anatomicalNeck, start, start + 0.26),
      tendonRadius: 0.15,
    })),
  },
  {
    id: 'ulnar-collateral-ligament-of-the-elbow',
    view: 'medial',
    bundles: [
      { origin: pickPoint(humerus.medialEpicondyle, 0.4), insertion: ulna.coronoidProcess },
      {
        origin: pickPoint(humerus.medialEpicondyle, 1),
        insertion: ulna.medialOlecranon,
        tendonRadius: 0.15,
      },
    ],
  },
  {
    id: 'radial-collateral-ligament-of-the-elbow',
    view: 'lateral',
    bundles: [
      {
        origin: pickPoint(humerus.lateralEpicondyle, 0.3),
        insertion: softTissue.annularLigament,
        tendonRadius: 0.16,
      },
      {
        origin: pickPoint(humerus.lateralEpicondyle, 0.7),
        insertion: pickPoint(ulna.supinatorCrest, 0.2),
        via: [[26, 110.4, -3.6]],
      },
    ],
  },
  {
    id: 'annular-ligament',
    view: 'anterolateral',
    bundles: [
      {
        origin: ulna.radialNotchFront,
        insertion: ulna.radialNotchBack,
        tendonRadius: 0.12,
        isFlat: true,
        via: [-20, 40, 100, 165].map((angle) =>
          radialShaft.getCurve(0.65, [110.5, angle], [109.6, angle]),
        ),
      },
    ],
  },
  {
    id: 'transverse-carpal-ligament',
    view: 'anterior',
    layers: ['superficial', 'deep', 'skeleton'],
    bundles: [
      {
        origin: [scaphoid.tubercle, trapezium.tubercle],
        insertion: [pisiform.palmarSurface, hamate.hook],
        tendonRadius: 0.13,
        isFlat: true,
        via: [[getHandPoint(0, 1, 1.7), getHandPoint(0.2, 3, 1.7)]],
      },
    ],
  },
  {
    id: 'scapholunate-ligament',
    view: 'posterior',
    bundles: [
      {
        origin: scaphoid.dorsalPole,
        insertion: lunate.dorsalHorn,
        tendonRadius: 0.12,
        isFlat: true,
      },
    ],
  },
  {
    id: 'ulnar-collateral-ligament-of-the-thumb',
    view: 'posterior',
    bundles: [
      {
        origin: thumb.getSite('medial', 0.84),
        insertion: thumb.getSite('medial', 1.22),
        via: [thumb.getPoint(1, 'medial')],
      },
    ],
  },
];
