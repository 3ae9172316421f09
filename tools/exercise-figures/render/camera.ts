import { cross, dot, getBounds, RADIANS_PER_DEGREE, type Vector } from '../geometry';
import type { Pose } from '../pose/types';

export const PICTURE_WIDTH = 720;
export const PICTURE_HEIGHT = 540;
/** Pictures are rasterised with 2 × 2 samples per pixel. */
export const CANVAS_WIDTH = 2 * PICTURE_WIDTH;
export const CANVAS_HEIGHT = 2 * PICTURE_HEIGHT;

/** An orthographic camera. Depth is in centimetres and grows towards the viewer. */
export interface Camera {
  right: Vector;
  up: Vector;
  towardsViewer: Vector;
  samplesPerCentimetre: number;
  originX: number;
  originY: number;
}

/** Creates the camera that shows all `points` with `padding` centimetres around them. */
export function createCamera(view: Pose['view'], points: Vector[], padding: number): Camera {
  const azimuth = view.azimuth * RADIANS_PER_DEGREE;
  const elevation = view.elevation * RADIANS_PER_DEGREE;
  const towardsViewer: Vector = [
    Math.sin(azimuth) * Math.cos(elevation),
    Math.sin(elevation),
    Math.cos(azimuth) * Math.cos(elevation),
  ];
  const right: Vector = [Math.cos(azimuth), 0, -Math.sin(azimuth)];
  const up = cross(towardsViewer, right);
  const { centre, halfSize } = getBounds(
    points.map((point) => [dot(point, right), dot(point, up), 0]),
  );
  const samplesPerCentimetre = Math.min(
    CANVAS_WIDTH / 2 / (halfSize[0] + padding),
    CANVAS_HEIGHT / 2 / (halfSize[1] + padding),
  );
  return {
    right,
    up,
    towardsViewer,
    samplesPerCentimetre,
    originX: CANVAS_WIDTH / 2 - centre[0] * samplesPerCentimetre,
    originY: CANVAS_HEIGHT / 2 + centre[1] * samplesPerCentimetre,
  };
}

/** Returns the canvas position of a world point, with z set to 0. */
export function projectPoint(camera: Camera, point: Vector): Vector {
  return [
    camera.originX + dot(point, camera.right) * camera.samplesPerCentimetre,
    camera.originY - dot(point, camera.up) * camera.samplesPerCentimetre,
    0,
  ];
}

export function isOnCanvas([x, y]: Vector): boolean {
  return x >= 0 && x < CANVAS_WIDTH && y >= 0 && y < CANVAS_HEIGHT;
}
