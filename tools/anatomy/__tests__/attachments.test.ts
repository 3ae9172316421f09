import { describe, expect, it } from 'vitest';
import { BANDS, BONES, MUSCLES } from '../data';
import { listVertebrae, type Level } from '../data/bones/vertebra-levels';
import type { Point } from '../geometry/point';
import { createSphere } from '../geometry/shapes';
import { loadEntries } from '../load-entries';
import { projectLandmark } from '../model/build-bundles';
import { buildSolids } from '../model/build-solid';
import type { Landmark } from '../model/landmark';

const MAX_LANDMARK_GAP_CM = 1;

/** How an entry names each bone. Vertebrae are also recognised by level, as in "C3–C6". */
const BONE_PATTERNS: Record<string, RegExp> = {
  skull: /skull|(temporal|occipital) bone|sphenoid/,
  mandible: /mandible/,
  'hyoid-bone': /hyoid bone/,
  atlas: /atlas/,
  axis: /\baxis/,
  sacrum: /sacrum/,
  coccyx: /coccyx/,
  sternum: /sternum/,
  ribs: /\bribs?\b/,
  clavicle: /clavicle/,
  scapula: /\bscapula\b/,
  humerus: /humerus/,
  radius: /radius/,
  ulna: /\bulna\b/,
  scaphoid: /scaphoid/,
  pisiform: /pisiform/,
  trapezium: /trapezium/,
  capitate: /capitate/,
  hamate: /hamate/,
  metacarpals: /metacarpal/,
  'phalanges-of-the-hand': /phalan.*(finger|thumb)/,
  ilium: /ilium|iliac/,
  ischium: /ischium|ischial/,
  pubis: /pubis|pubic/,
  femur: /femur/,
  patella: /patella\b/,
  tibia: /tibia\b/,
  fibula: /fibula\b/,
  calcaneus: /calcaneus/,
  navicular: /navicular/,
  cuboid: /cuboid/,
  cuneiforms: /cuneiform/,
  metatarsals: /metatarsal/,
  'phalanges-of-the-foot': /phalan.*toe/,
};

/** Returns the ids of the bones that `text` names, in order of first mention. */
function listNamedBones(text: string): string[] {
  const byName = Object.entries(BONE_PATTERNS).map(([boneId, pattern]) => ({
    boneId,
    index: text.toLowerCase().search(pattern),
  }));
  const byLevel = [...text.matchAll(/([CTL]\d+)(?:–([CTL]\d+))?/g)].flatMap((match) =>
    listVertebrae(match[1] as Level, (match[2] ?? match[1]) as Level).map(({ boneId }) => ({
      boneId,
      index: match.index,
    })),
  );
  return [...byName, ...byLevel]
    .filter(({ index }) => index >= 0)
    .sort((a, b) => a.index - b.index)
    .map(({ boneId }) => boneId);
}

function isNamedIn(text: string, { boneId, name }: Landmark): boolean {
  if (boneId !== null) return listNamedBones(text).includes(boneId);
  return text.toLowerCase().replaceAll(' ', '').includes(name.toLowerCase());
}

function getDistanceToBone(boneId: string, point: Point): number {
  const solids = BONES.find(({ id }) => id === boneId)?.solids ?? [];
  const shapes = solids.flatMap((solid) => solid.shapes).filter((shape) => !shape.isSubtracted);
  return Math.min(
    ...shapes
      .flatMap((shape) => shape.primitives)
      .map((primitive) => primitive.getDistance(...point)),
  );
}

const attachments = loadEntries()
  .filter((entry) => entry.type === 'muscle')
  .flatMap((entry) => {
    const bundles = MUSCLES.find(({ id }) => id === entry.id)?.bundles ?? [];
    return (['origin', 'insertion'] as const).map((end) => ({
      id: entry.id,
      end,
      text: entry[end],
      landmarks: bundles.flatMap((bundle) => bundle[end]),
    }));
  });

describe.each(attachments)('the modelled $end of $id', ({ text, landmarks }) => {
  it('uses only sites that the entry names', () => {
    expect(landmarks.filter((landmark) => !isNamedIn(text, landmark))).toEqual([]);
  });

  it('includes the first bone that the entry names', () => {
    const expected = listNamedBones(text).slice(0, 1);
    expect(landmarks.map(({ boneId }) => boneId)).toEqual(expect.arrayContaining(expected));
  });
});

describe('landmarks', () => {
  it('lie on the bones that they name', () => {
    const bundles = [...MUSCLES, ...BANDS].flatMap((structure) => structure.bundles);
    const detached = bundles
      .flatMap(({ origin, insertion }) => [origin, insertion].flat())
      .filter(
        ({ boneId, points }) =>
          boneId !== null &&
          points.some((point) => getDistanceToBone(boneId, point) > MAX_LANDMARK_GAP_CM),
      );
    expect(detached.map(({ boneId, name }) => `${boneId}: ${name}`)).toEqual([]);
  });

  it('project on to their own bone when another bone is nearer', () => {
    const buildBone = (id: string, centre: Point) =>
      buildSolids({
        id,
        view: 'anterior',
        solids: [{ shapes: [createSphere(centre, 1)] }],
      }).flatMap((solid) => solid.meshes);
    const meshes = [...buildBone('scapula', [10, 0, 0]), ...buildBone('humerus', [14, 0, 0])];
    const landmark: Landmark = { name: 'tubercle', boneId: 'scapula', points: [[12.8, 0, 0]] };

    const [point] = projectLandmark(landmark, { meshes, fields: [] });

    expect(point?.[0]).toBeCloseTo(11, 1);
  });
});
