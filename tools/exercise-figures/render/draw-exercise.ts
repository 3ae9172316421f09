import type { Exercise } from '@plinth/domain/content/exercise';
import sharp, { type Sharp } from 'sharp';
import { dot } from '../geometry';
import { parsePose } from '../pose/parse-pose';
import type { PhaseName } from '../pose/types';
import { solvePose, type SolvedPose } from '../solver/solve-pose';
import { getEffortPath, getMovementPaths } from './arrow-paths';
import { CANVAS_HEIGHT, CANVAS_WIDTH, PICTURE_HEIGHT, PICTURE_WIDTH } from './camera';
import { Canvas } from './canvas';
import { downsampleCanvas, type Picture } from './downsample';
import { drawArrow, EFFORT_COLOUR, moveClearOfFigure, MOVEMENT_COLOUR } from './draw-arrow';
import { drawMesh, LAYERS } from './draw-mesh';
import { drawGround } from './ground';
import { createScene, type Scene } from './scene';

const BACKGROUND_COLOUR = 0xf4f8fb;
const canvas = new Canvas(CANVAS_WIDTH, CANVAS_HEIGHT, BACKGROUND_COLOUR);

function drawPhase(scene: Scene, solved: SolvedPose, phaseName: PhaseName): void {
  const { camera, ground, isolatedLimbs } = scene;
  const { figure, heldProps, fixedProps, backdrop } = scene[phaseName];
  const trunkDepths = ['pelvis', 'head'].map((bone) =>
    dot(solved[phaseName].skeleton.getFrame(bone).origin, camera.towardsViewer),
  );
  const figureLayer = {
    ...LAYERS.figure,
    fadeDepth: isolatedLimbs ? undefined : Math.min(...trunkDepths) + 2,
  };
  const shadowCasters =
    solved.pose.support === 'floor' ? figure.filter(({ hasShadow }) => hasShadow) : [];

  canvas.clear();
  if (ground) drawGround(canvas, camera, ground, shadowCasters);
  for (const mesh of figure) drawMesh(canvas, camera, mesh, figureLayer);
  for (const mesh of heldProps) drawMesh(canvas, camera, mesh, LAYERS.heldProps);
  for (const mesh of fixedProps) drawMesh(canvas, camera, mesh, LAYERS.fixedProps);
  for (const mesh of backdrop) drawMesh(canvas, camera, mesh, LAYERS.backdrop);
}

function createImage({ pixels }: Picture): Sharp {
  return sharp(pixels, { raw: { width: PICTURE_WIDTH, height: PICTURE_HEIGHT, channels: 3 } });
}

/** Returns the unencoded start and end images. Throws a PoseError when the pose cannot be parsed. */
export function drawExercise({
  id,
  pose,
}: Pick<Exercise, 'id' | 'pose'>): [start: Sharp, end: Sharp] {
  const solved = solvePose(parsePose(pose));
  const scene = createScene(id, solved);

  drawPhase(scene, solved, 'start');
  const start = downsampleCanvas(canvas);

  drawPhase(scene, solved, 'end');
  for (const effort of solved.pose.efforts) {
    drawArrow(canvas, getEffortPath(effort, solved.end.skeleton, scene.camera), EFFORT_COLOUR);
  }
  for (const path of getMovementPaths(solved, scene)) {
    drawArrow(canvas, moveClearOfFigure(canvas, path), MOVEMENT_COLOUR);
  }
  return [createImage(start), createImage(downsampleCanvas(canvas, start))];
}
