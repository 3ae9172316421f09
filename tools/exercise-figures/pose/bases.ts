export interface Base {
  /** Pose clauses. The target `support` stands for the pose field of that name. */
  clauses: string;
  props?: string;
  view: string;
  zoom?: string;
  hasMat?: boolean;
}

const HANGING_ARMS = 'shoulderAbd ~7, elbowFlex ~8';
const HANDS_ON_THIGHS =
  'shoulderFlex ~5, shoulderAbd ~8, shoulderIR ~20, elbowFlex ~60, pronation ~80, palm rests thigh';
const SEATED = 'rootUp ~52, leanForward 0, hipFlex ~85, kneeFlex ~85, hipAbd ~3';
const ON_CHAIR = `${SEATED}, ${HANDS_ON_THIGHS}, seat on chair, foot on support`;
const ON_BACK = `rootUp ~11, leanBack ~90, shoulderExt ~8, shoulderAbd ~12, elbowFlex ~6, pronation ~85,
  wristExt ~0, hipAbd ~2, sacrum on support, upperBack on support, occiput rests support, wrist rests support`;
const PRONE_LEGS = `rootUp ~10, hipFlex ~5, hipAbd ~2, kneeFlex ~3, plantarflex ~60,
  pelvis on support, knee rests support, toes rests support`;
const ON_LEFT_SIDE = 'turnRight 90, leanBack 90, rollLeft 90';
const KNEELING = 'plantarflex ~72, knee on support, toes on support';
const PLANK_LEGS =
  'hipFlex 0, kneeFlex 0, lumbarFlex 0, thoracicFlex 0, dorsiflex 5, toeExt ~70, forefoot on support';
const ON_FOREARMS = 'elbowFlex ~90, elbow on support, wrist on support';

function createMatBase(clauses: string, view = 'right 14'): Base {
  return { clauses, view, hasMat: true };
}

export const BASES = new Map<string, Base>(
  Object.entries({
    standing: {
      clauses: `rootUp ~90.5, hipAbd ~2, ${HANGING_ARMS}, foot on support`,
      view: 'right',
    },
    sitting: { clauses: ON_CHAIR, view: 'right' },
    sittingStool: {
      clauses: `${SEATED}, ${HANDS_ON_THIGHS}, seat on stool, foot on support`,
      view: 'right',
    },
    sittingPlinth: {
      clauses: `${SEATED}, ${HANDS_ON_THIGHS}, rootUp ~74, hipFlex 86, plantarflex ~12, seat on plinth`,
      props: 'plinth behind 4 turn 90',
      view: 'frontRight',
    },
    sittingBed: {
      clauses: `${SEATED}, ${HANDS_ON_THIGHS}, seat on bed, foot on support`,
      props: 'bed behind 22 turn 90',
      view: 'frontRight',
    },
    sittingBall: {
      clauses: `${SEATED}, ${HANDS_ON_THIGHS}, rootUp ~60, hipFlex ~75, kneeFlex ~75, hipAbd ~10, seat on ball, foot on support`,
      view: 'right',
    },
    forearmOnTable: {
      clauses: `${ON_CHAIR}, arm.R free, relaxedHand.R, shoulderFlex.R 20, shoulderAbd.R 20, shoulderER.R ~7,
        elbowFlex.R ~70, pronation.R ~72,
        elbow.R on table, forearm.R on table`,
      props: 'table right 46 behind 17',
      view: 'right 10',
      zoom: 'forearm.R',
    },
    handRaised: {
      clauses: `${ON_CHAIR}, arm.R free, shoulderFlex.R 90, shoulderAbd.R 0, shoulderIR.R 0, elbowFlex.R 90,
        pronation.R 90, flatHand.R`,
      view: 'front',
      zoom: 'hand.R',
    },
    longSitting:
      createMatBase(`rootUp ~10, leanBack 12, lumbarFlex ~10, hipFlex ~75, kneeFlex 0, hipAbd ~3,
      plantarflex ~12, ${HANDS_ON_THIGHS}, seat on support, heel rests support`),
    supine: createMatBase(
      `${ON_BACK}, hipExt ~3, kneeFlex ~0, plantarflex ~18, heel rests support`,
    ),
    crook: createMatBase(
      `${ON_BACK}, hipFlex ~52, kneeFlex ~108, plantarflex ~33, foot on support`,
    ),
    prone:
      createMatBase(`${PRONE_LEGS}, leanForward ~87, shoulderAbd ~130, shoulderER ~85, shoulderHorizAdd ~15,
      elbowFlex ~110, pronation ~85, flatHand, neckExt ~8, chest on support, elbow rests support, wrist rests support`),
    proneArmsDown:
      createMatBase(`${PRONE_LEGS}, leanForward ~87, shoulderFlex ~12, shoulderAbd ~10, pronation ~80,
      chest on support, forehead rests support, wrist rests support`),
    proneOnElbows:
      createMatBase(`${PRONE_LEGS}, leanForward ~76, hipExt ~8, lumbarExt ~22, thoracicExt ~8,
      shoulderFlex 50, pronation ~85, flatHand, ${ON_FOREARMS}`),
    sideLying: {
      ...createMatBase(
        `${ON_LEFT_SIDE}, rootUp ~17, leanRight ~5, hipFlex ~35, kneeFlex ~70, plantarflex ~15,
        hipAdd.R ~8, shoulderFlex.L ~65, elbowFlex.L ~80, supination.L ~20, shoulderFlex.R ~35, shoulderAdd.R ~20,
        shoulderIR.R ~60, elbowFlex.R ~55, pronation.R ~80, wristExt.R ~60, hip.L on support, shoulder.L on support,
        temple.L rests pillow, outerKnee.L on support, outerAnkle.L on support, elbow.L rests support,
        wrist.L rests support, palm.R rests support, innerKnee.R rests innerKnee.L, innerAnkle.R rests innerAnkle.L`,
        'front 20',
      ),
      props: 'pillow turn 90',
    },
    fourPoint:
      createMatBase(`rootUp ~47, leanForward ~79, hipFlex ~79, kneeFlex ~90, shoulderFlex ~82, elbowFlex 0,
      pronation ~90, wristExt ~88, ${KNEELING}, palm on support`),
    highKneeling: createMatBase(
      `rootUp ~47, leanForward 0, kneeFlex ~90, hipAbd ~2, ${HANGING_ARMS}, ${KNEELING}`,
    ),
    halfKneeling:
      createMatBase(`rootUp ~47, leanForward 0, kneeFlex ~90, hipFlex.L ~90, ${HANGING_ARMS},
      plantarflex.R ~72, knee.R on support, toes.R on support, foot.L on support`),
    heelSitting: createMatBase(
      `rootUp ~24, leanForward 0, hipFlex ~65, kneeFlex 155, ${HANDS_ON_THIGHS}, ${KNEELING}`,
    ),
    plank:
      createMatBase(`rootUp ~42, leanForward ~71, shoulderFlex ~72, elbowFlex 0, pronation ~90, wristExt ~88,
      ${PLANK_LEGS}, palm on support`),
    forearmPlank: createMatBase(
      `rootUp ~26, leanForward ~82, shoulderFlex ~82, fist, ${PLANK_LEGS}, ${ON_FOREARMS}`,
    ),
    sidePlank: createMatBase(
      `${ON_LEFT_SIDE}, rootUp ~35, leanRight ~16, hipFlex 0, kneeFlex 0, hipAbd.L 0, hipAdd.R ~6,
      shoulderAbd.L ~74, elbowFlex.L ~90, fist.L, shoulderAbd.R ~5, elbow.L on support, wrist.L on support,
      outerAnkle.L on support, innerAnkle.R rests innerAnkle.L`,
      'front 14',
    ),
  }),
);
