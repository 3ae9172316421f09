import type { Exercise } from '@plinth/domain/content/exercise';
import { formatJointValue, JOINTS } from './body/joints';
import { getLength } from './geometry';
import { PoseError } from './lookup';
import { parsePose } from './pose/parse-pose';
import type { Contact, Phase } from './pose/types';
import { findPenetrations } from './solver/collisions';
import { measureContact, type Posture } from './solver/contacts';
import { solvePose, type SolvedPose } from './solver/solve-pose';

const MAX_ANGLE_DEVIATION = 8;
const MAX_LIMIT_EXCESS = 3;
const MAX_CONTACT_GAP = 2;
const MAX_RESTING_GAP = 5;
const MAX_PENETRATION = 2;

function formatContact({ landmark, target }: Contact): string {
  if (target.kind === 'previous') return `${landmark.name} moves`;
  return `${landmark.name} on ${target.kind === 'body' ? target.landmark.name : target.name}`;
}

function findJointErrors({ targets }: Phase, { skeleton }: Posture): string[] {
  return JOINTS.flatMap(({ minimum, maximum }, index) => {
    const target = targets.get(index);
    const solvedValue = skeleton.values[index]!;
    const isExact = target?.priority === 'exact';
    const value = isExact ? target.value : solvedValue;
    const tolerance = isExact ? 0 : MAX_LIMIT_EXCESS;
    if (value < minimum - tolerance || value > maximum + tolerance) {
      return `${formatJointValue(index, value)} exceeds the limit of ${value < 0 ? -minimum : maximum}`;
    }
    if (Math.abs(solvedValue - value) <= MAX_ANGLE_DEVIATION) return [];
    return `${formatJointValue(index, value)} conflicts with a contact or obstacle (solved as ${formatJointValue(index, solvedValue)})`;
  });
}

function findPhaseErrors(phase: Phase, posture: Posture, previous: Posture): string[] {
  const contactErrors = phase.contacts.flatMap((contact) => {
    const gap = getLength(measureContact(contact, posture, previous).gap);
    const isMet = gap <= (contact.isResting ? MAX_RESTING_GAP : MAX_CONTACT_GAP);
    return isMet ? [] : `contact "${formatContact(contact)}" is unmet by ${gap.toFixed(0)} cm`;
  });
  const penetrationErrors = findPenetrations(posture)
    .filter(({ depth }) => depth > MAX_PENETRATION)
    .map(
      ({ landmark, depth, prop }) =>
        `${landmark.name} penetrates the ${prop?.clause.name ?? 'floor'} by ${depth.toFixed(0)} cm`,
    );
  return [...findJointErrors(phase, posture), ...contactErrors, ...penetrationErrors];
}

function hasMovement({ start, end }: SolvedPose): boolean {
  return JOINTS.some(({ minimum, maximum }, index) => {
    const threshold = Math.min(3, (maximum - minimum) / 10);
    return Math.abs(end.skeleton.values[index]! - start.skeleton.values[index]!) >= threshold;
  });
}

/** Returns one message per defect of the exercise's pose; an empty list means that it is valid. */
export function findPoseErrors(exercise: Pick<Exercise, 'pose'>): string[] {
  try {
    const solved = solvePose(parsePose(exercise.pose));
    const { pose, base, start, end } = solved;
    const errors = [
      ...findPhaseErrors(pose.start, start, base).map((error) => `start: ${error}`),
      ...findPhaseErrors(pose.end, end, start).map((error) => `end: ${error}`),
    ];
    if (!hasMovement(solved) && pose.efforts.length === 0)
      errors.push('start equals end and there is no effort arrow');
    return errors;
  } catch (error) {
    if (error instanceof PoseError) return [error.message];
    throw error;
  }
}
