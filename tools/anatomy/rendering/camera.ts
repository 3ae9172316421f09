import { glMatrix, mat3, mat4, vec3 } from 'gl-matrix';
import { createPoint, getBounds, lerpPoints, type Point } from '../geometry/point';

/** Degrees. Yaw 0 shows the front and -90 the left side; a positive pitch looks from above. */
export interface Direction {
  yaw: number;
  pitch: number;
}
export interface ImageSize {
  width: number;
  height: number;
}

/** An orthographic camera. View space has x to the right, y up and z towards the viewer. */
export interface Camera extends ImageSize {
  rotation: mat3;
  /** The view-space point at the centre of the image. */
  centre: Point;
  pixelsPerCentimetre: number;
}

/** Named for a structure on the left side of the body. */
export const VIEWS = {
  anterior: { yaw: 0, pitch: 0 },
  anterolateral: { yaw: -40, pitch: 5 },
  lateral: { yaw: -90, pitch: 0 },
  posterolateral: { yaw: -140, pitch: 5 },
  posterior: { yaw: 180, pitch: 0 },
  posteromedial: { yaw: 130, pitch: -8 },
  medial: { yaw: 90, pitch: 0 },
  anteromedial: { yaw: 40, pitch: 0 },
  anterosuperior: { yaw: 0, pitch: 50 },
  anteroinferior: { yaw: -35, pitch: -35 },
  posterosuperior: { yaw: -170, pitch: 42 },
  superolateral: { yaw: -55, pitch: 35 },
  superomedial: { yaw: 60, pitch: 35 },
  plantar: { yaw: 90, pitch: -72 },
} satisfies Record<string, Direction>;
export type ViewName = keyof typeof VIEWS;

export function createRotation({ yaw, pitch }: Direction): mat3 {
  const matrix = mat4.fromXRotation(mat4.create(), glMatrix.toRadian(pitch));
  return mat3.fromMat4(mat3.create(), mat4.rotateY(matrix, matrix, glMatrix.toRadian(yaw)));
}

export function rotatePoint(point: Point, rotation: mat3): Point {
  return vec3.transformMat3(createPoint(), point, rotation) as Point;
}

/** Returns the pixel column, the pixel row and the view-space depth in centimetres. */
export function projectPoint(point: Point, camera: Camera): Point {
  const [x, y, z] = rotatePoint(point, camera.rotation);
  return [
    camera.width / 2 + (x - camera.centre[0]) * camera.pixelsPerCentimetre,
    camera.height / 2 - (y - camera.centre[1]) * camera.pixelsPerCentimetre,
    z,
  ];
}

/** Fits `points` in the image with `margin` centimetres around them. */
export function fitCamera(
  points: Point[],
  margin: number,
  direction: Direction,
  size: ImageSize,
): Camera {
  const rotation = createRotation(direction);
  const { min, max } = getBounds(
    points.map((point) => rotatePoint(point, rotation)),
    margin,
  );
  const pixelsPerCentimetre = Math.min(
    size.width / (max[0] - min[0]),
    size.height / (max[1] - min[1]),
  );
  return { ...size, rotation, centre: lerpPoints(min, max, 0.5), pixelsPerCentimetre };
}

export function scaleCamera(camera: Camera, factor: number): Camera {
  return {
    ...camera,
    width: camera.width * factor,
    height: camera.height * factor,
    pixelsPerCentimetre: camera.pixelsPerCentimetre * factor,
  };
}
