import type { Exercise } from '@plinth/domain/content/exercise';
import { splitClauses } from './pose/syntax';

/** Tint, arrow, view and zoom only change how a pose is shown. */
const IDENTIFYING_FIELDS = ['base', 'support', 'props', 'start', 'end', 'effort'];
const OPPOSITE_SIDES: Record<string, string> = {
  '.L': '.R',
  '.R': '.L',
  Left: 'Right',
  Right: 'Left',
  left: 'right',
  right: 'left',
};
/** In these bases the two sides have different roles, so a mirrored pose is another exercise. */
const ASYMMETRIC_BASES = ['sideLying', 'sidePlank', 'halfKneeling'];

function swapSides(text: string): string {
  return text.replace(/\.[LR]\b|[Ll]eft|[Rr]ight/g, (side) => OPPOSITE_SIDES[side]!);
}

function sortClauses(text: string): string {
  return splitClauses(text)
    .map((words) => words.join(' '))
    .sort()
    .join(',');
}

function getPoseSignature(pose: Exercise['pose']): string {
  const fields = IDENTIFYING_FIELDS.map((field) => String(pose[field] ?? '').replaceAll('~', ''));
  const variants = ASYMMETRIC_BASES.includes(String(pose.base))
    ? [fields]
    : [fields, fields.map(swapSides)];
  return variants.map((variant) => variant.map(sortClauses).join('|')).sort()[0]!;
}

/** Returns the id pairs whose poses differ only in clause order, side or presentation. */
export function findDuplicatePoses(exercises: Pick<Exercise, 'id' | 'pose'>[]): [string, string][] {
  const idsBySignature = new Map<string, string>();
  const duplicates: [string, string][] = [];
  for (const { id, pose } of exercises) {
    const signature = getPoseSignature(pose);
    const firstId = idsBySignature.get(signature);
    if (firstId) duplicates.push([firstId, id]);
    else idsBySignature.set(signature, id);
  }
  return duplicates;
}
