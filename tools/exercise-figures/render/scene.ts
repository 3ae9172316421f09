import { JOINTS } from '../body/joints';
import { getLandmarks, type Landmark } from '../body/landmarks';
import { SIDES, splitSide } from '../body/sides';
import type { Skeleton } from '../body/skeleton';
import { getAppearance } from '../figure/appearance';
import { createFigure, type FigureStyle } from '../figure/figure';
import { TINTS } from '../figure/tints';
import { add, addScaled, getCentroid, getDistance, ZERO, type Vector } from '../geometry';
import { getEntry } from '../lookup';
import { sampleVertices, type Mesh } from '../mesh/mesh';
import { DIRECTIONS } from '../pose/syntax';
import type { PhaseName, Pose, PropClause } from '../pose/types';
import { ZOOMS } from '../pose/views';
import type { Attachment, Attachments } from '../props/attachment';
import { HELD_PROPS } from '../props/held-props';
import { isContactWithProp } from '../props/placement';
import type { SolvedPose } from '../solver/solve-pose';
import { createCamera, type Camera } from './camera';
import { createGround, getGroundOutline, type Ground } from './ground';

export interface SceneMeshes {
  figure: Mesh[];
  heldProps: Mesh[];
  fixedProps: Mesh[];
  backdrop: Mesh[];
}

/** Both pictures of an exercise, which share one camera and one ground. */
export interface Scene extends Record<PhaseName, SceneMeshes> {
  camera: Camera;
  ground?: Ground;
  isolatedLimbs?: string[];
}

const FULL_BODY_PADDING = 7;
const DEFAULT_ANCHOR_DISTANCE = 70;
const FIGURE_SAMPLE_STRIDE = 37;
const PROP_SAMPLE_STRIDE = 7;
const PROP_BASE_HEIGHT = 30;
/** Centimetres that a close-up reserves for an effort arrow. */
const EFFORT_CLEARANCE = 10;
/** A close-up also frames the parts of held props that are this near to its landmarks. */
const HELD_PROP_RANGE = 26;

function getIsolatedLimbs({ zoom = '' }: Pose): string[] | undefined {
  const { stem, side } = splitSide(zoom);
  const limb = ZOOMS.get(stem)?.isolatedLimb;
  return limb && (side ? [side] : SIDES).map((limbSide) => `${limb}.${limbSide}`);
}

function getFigureStyle(exerciseId: string, pose: Pose): FigureStyle {
  const isStated = (pattern: RegExp) =>
    [...pose.start.targets, ...pose.end.targets].some(
      ([index, { priority }]) => priority === 'exact' && pattern.test(JOINTS[index]!.name),
    );
  const hasFootDetail =
    /^(foot|shin)/.test(pose.zoom ?? '') ||
    isStated(/toe|arch/i) ||
    pose.tints.some((name) => name.startsWith('sole'));
  return {
    appearance: getAppearance(exerciseId),
    tints: pose.tints.map((name) => getEntry(TINTS, name, 'tint')),
    isBarefoot: hasFootDetail || pose.hasMat || ['bed', 'plinth'].includes(pose.support),
    hasScapulaOutlines: isStated(/^scapula/),
    isolatedLimbs: getIsolatedLimbs(pose),
  };
}

function getAttachment(skeleton: Skeleton, landmark: Landmark): Attachment {
  return {
    origin: skeleton.getCentre(landmark),
    rotation: skeleton.getFrame(landmark.bone).rotation,
    normal: skeleton.getNormal(landmark),
    radius: landmark.radius,
    isGrip: landmark.stem === 'hand',
  };
}

function createHeldProp(
  { name, landmarks, directions, size }: PropClause,
  solved: SolvedPose,
  phaseName: PhaseName,
): Mesh[] {
  const createMeshes = getEntry(HELD_PROPS, name, 'prop');
  const attachments = landmarks.map((landmark) =>
    getAttachment(solved[phaseName].skeleton, landmark),
  ) as Attachments;
  if (directions.length === 0) return createMeshes({ attachments, size });

  const offset = directions.reduce(
    (sum, direction) =>
      addScaled(
        sum,
        getEntry(DIRECTIONS, direction.name, 'direction'),
        direction.distance ?? DEFAULT_ANCHOR_DISTANCE,
      ),
    ZERO,
  );
  const anchor = add(
    getCentroid(landmarks.map((landmark) => solved.start.skeleton.getCentre(landmark))),
    offset,
  );
  return createMeshes({
    attachments,
    size,
    offset,
    anchor: [anchor[0], Math.max(anchor[1], 3), anchor[2]],
  });
}

function createSceneMeshes(
  solved: SolvedPose,
  phaseName: PhaseName,
  style: FigureStyle,
): SceneMeshes {
  const { pose } = solved;
  const { isolatedLimbs } = style;
  const isInPhase = ({ onlyIn = phaseName }: PropClause) => onlyIn === phaseName;
  const isolatedContacts = [...pose.start.contacts, ...pose.end.contacts].filter(({ landmark }) =>
    isolatedLimbs?.includes(landmark.limb),
  );
  const fixedProps = solved[phaseName].props.filter(
    ({ clause }) =>
      isInPhase(clause) &&
      (!isolatedLimbs ||
        isolatedContacts.some((contact) => isContactWithProp(contact, clause.name))),
  );
  return {
    figure: createFigure(solved[phaseName].skeleton, style),
    fixedProps: fixedProps.flatMap(({ definition, frame, height }) =>
      definition.getShapes(height).map((createMesh) => createMesh(frame)),
    ),
    heldProps: pose.heldProps
      .filter(isInPhase)
      .flatMap((clause) => createHeldProp(clause, solved, phaseName)),
    backdrop: fixedProps.flatMap(({ definition, frame }) =>
      (definition.backdrop ?? []).map((createMesh) => createMesh(frame)),
    ),
  };
}

function createZoomCamera(
  { pose, start, end }: SolvedPose,
  zoomName: string,
  heldPoints: Vector[],
): Camera {
  const { stem, side } = splitSide(zoomName);
  const zoom = getEntry(ZOOMS, stem, 'zoom');
  const landmarks = getLandmarks(zoom.landmarks).filter(
    (landmark) => !side || !landmark.side || landmark.side === side,
  );
  const points = [start, end].flatMap(({ skeleton }) =>
    landmarks.map((landmark) =>
      addScaled(skeleton.getCentre(landmark), skeleton.getNormal(landmark), landmark.radius),
    ),
  );
  const effortPoints = pose.efforts.map(({ landmark }) =>
    addScaled(
      end.skeleton.getCentre(landmark),
      end.skeleton.getNormal(landmark),
      landmark.radius + Math.min(zoom.padding, EFFORT_CLEARANCE),
    ),
  );
  const nearbyHeldPoints = heldPoints.filter((held) =>
    points.some((point) => getDistance(point, held) < HELD_PROP_RANGE),
  );
  return createCamera(pose.view, [...points, ...effortPoints, ...nearbyHeldPoints], zoom.padding);
}

export function createScene(exerciseId: string, solved: SolvedPose): Scene {
  const { pose } = solved;
  const style = getFigureStyle(exerciseId, pose);
  const start = createSceneMeshes(solved, 'start', style);
  const end = createSceneMeshes(solved, 'end', style);
  const sampleLayer = (layer: keyof SceneMeshes, stride: number) =>
    [...start[layer], ...end[layer]].flatMap((mesh) => sampleVertices(mesh, stride));
  const figurePoints = sampleLayer('figure', FIGURE_SAMPLE_STRIDE);
  const heldPoints = sampleLayer('heldProps', PROP_SAMPLE_STRIDE);
  const propPoints = [...heldPoints, ...sampleLayer('fixedProps', PROP_SAMPLE_STRIDE)];
  const propBasePoints = [...propPoints, ...sampleLayer('backdrop', 1)].filter(
    ([, y]) => y < PROP_BASE_HEIGHT,
  );
  const ground = createGround([...figurePoints, ...propBasePoints], pose.hasMat);
  const camera = pose.zoom
    ? createZoomCamera(solved, pose.zoom, heldPoints)
    : createCamera(
        pose.view,
        [...figurePoints, ...propPoints, ...getGroundOutline(ground, 2)],
        FULL_BODY_PADDING,
      );
  const isArmCloseUp = style.isolatedLimbs?.some((limb) => limb.startsWith('arm'));
  return {
    start,
    end,
    camera,
    ground: isArmCloseUp ? undefined : ground,
    isolatedLimbs: style.isolatedLimbs,
  };
}
