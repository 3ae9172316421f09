import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { JOINTS } from '../body/joints';
import { LANDMARKS } from '../body/landmarks';
import { Skeleton } from '../body/skeleton';
import { getDistance, Y_AXIS } from '../geometry';
import { getEntry } from '../lookup';
import { findPoseErrors } from '../pose-errors';
import { parsePose } from '../pose/parse-pose';
import type { Posture } from '../solver/contacts';
import { addPointDerivatives, createResidual } from '../solver/residuals';
import { solvePose } from '../solver/solve-pose';

const SEEDED = { seed: 710, numRuns: 40 };

function getPosition({ skeleton }: Pick<Posture, 'skeleton'>, landmarkName: string) {
  return skeleton.getCentre(getEntry(LANDMARKS, landmarkName, 'landmark'));
}

const squats = fc
  .record({
    kneeAngle: fc.integer({ min: 10, max: 95 }),
    extraHipAngle: fc.integer({ min: 0, max: 20 }),
  })
  .map(({ kneeAngle, extraHipAngle }) => ({
    base: 'standing',
    end: `kneeFlex ${kneeAngle}, hipFlex ${kneeAngle + extraHipAngle}`,
  }));

describe('solvePose', () => {
  it('keeps the feet in position during any squat', () => {
    fc.assert(
      fc.property(squats, (pose) => {
        const { start, end } = solvePose(parsePose(pose));
        expect(getDistance(getPosition(start, 'heel.R'), getPosition(end, 'heel.R'))).toBeLessThan(
          1,
        );
      }),
      SEEDED,
    );
  });

  it('moves a stepping foot by the stated distance', () => {
    fc.assert(
      fc.property(fc.integer({ min: 10, max: 70 }), (distance) => {
        const { start, end } = solvePose(
          parsePose({ base: 'standing', end: `foot.R on floor front ${distance}` }),
        );
        expect(getPosition(end, 'foot.R')[2] - getPosition(start, 'foot.R')[2]).toBeCloseTo(
          distance,
          0,
        );
      }),
      SEEDED,
    );
  });

  it('keeps the hands on the hips during any trunk side flexion', () => {
    fc.assert(
      fc.property(fc.integer({ min: 5, max: 35 }), (angle) => {
        const pose = { base: 'standing', start: 'handsOnHips', end: `trunkSideLeft ${angle}` };
        expect(findPoseErrors({ pose })).toEqual([]);
      }),
      SEEDED,
    );
  });

  it('leaves the angle of a free limb as stated', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 180 }), (angle) => {
        const { end } = solvePose(parsePose({ base: 'sitting', end: `shoulderAbd.R ${angle}` }));
        expect(end.skeleton.getValue('shoulderAbd.R')).toBeCloseTo(angle, 0);
      }),
      SEEDED,
    );
  });

  it('moves the pelvis over the stance foot when the other leg lifts', () => {
    const { end } = solvePose(parsePose({ base: 'standing', end: 'leg.R free, kneeFlex.R 90' }));
    expect(Math.abs(getPosition(end, 'pelvis')[0] - getPosition(end, 'foot.L')[0])).toBeLessThan(5);
  });

  it('gives a prop that only the end touches the same position in both pictures', () => {
    const { start, end } = solvePose(
      parsePose({ base: 'standing', end: 'shoulderFlex 90, palm on wall' }),
    );
    expect(start.props[0]?.frame).toEqual(end.props[0]?.frame);
  });
});

describe('addPointDerivatives', () => {
  it('agrees with finite differences in any posture', () => {
    const jointValues = fc.array(fc.integer({ min: -40, max: 40 }), {
      minLength: JOINTS.length,
      maxLength: JOINTS.length,
    });
    fc.assert(
      fc.property(jointValues, fc.constantFrom(...LANDMARKS.values()), (values, landmark) => {
        const stepSize = 1e-4;
        const skeleton = new Skeleton(values);
        const position = skeleton.getCentre(landmark);
        const residual = createResidual(0);
        addPointDerivatives(residual, skeleton, { bone: landmark.bone, position }, Y_AXIS, 1);

        residual.indices.forEach((jointIndex, term) => {
          const stepped = new Skeleton(
            values.map((value, index) => (index === jointIndex ? value + stepSize : value)),
          );
          expect(residual.derivatives[term]).toBeCloseTo(
            (stepped.getCentre(landmark)[1] - position[1]) / stepSize,
            3,
          );
        });
      }),
      SEEDED,
    );
  });
});
