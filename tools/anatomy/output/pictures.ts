import { mkdir } from 'node:fs/promises';
import { ATTACHMENT_COLOURS, PICTURE_SIZE } from '@plinth/domain/anatomy/picture';
import type { AnatomyItem } from '@plinth/domain/content/anatomy';
import sharp, { type Sharp } from 'sharp';
import { getStructure } from '../data';
import { getBounds, lerpPoints, type Point } from '../geometry/point';
import type { Body } from '../model/body';
import type { Mesh } from '../model/types';
import { fitCamera, projectPoint, VIEWS, type Camera } from '../rendering/camera';
import { renderImage } from '../rendering/render-image';
import { getPicturePath, PICTURE_DIRECTORY } from './paths';
import { createPictureScene } from './picture-scene';

const BACKGROUND_COLOUR = '#eef4f8';
const MARGIN_CM = 4.5;
const COVERED_SUBJECT_OPACITY = 0.4;
const SYSTEM_CONTEXT_OPACITY = 0.45;
const MARKER_WIDTH_PX = 8;

/** Draws each bundle's origin and insertion as coloured lines or dots with a white border. */
function drawAttachments(meshes: Mesh[], camera: Camera): Buffer {
  const drawMarker = (points: Point[], colour: string, width: number) => {
    const pixels = points.map((point) => projectPoint(point, camera));
    const { min, max } = getBounds(pixels);
    if (Math.max(max[0] - min[0], max[1] - min[1]) < MARKER_WIDTH_PX) {
      const [x, y] = lerpPoints(min, max, 0.5);
      return `<circle cx="${x}" cy="${y}" r="${(width + MARKER_WIDTH_PX) / 2}" fill="${colour}"/>`;
    }
    const coordinates = pixels.map(([x, y]) => `${x},${y}`).join(' ');
    return `<polyline points="${coordinates}" stroke="${colour}" stroke-width="${width}"/>`;
  };
  const attachments = meshes.flatMap((mesh) => mesh.attachments ?? []);
  const lines = (['origin', 'insertion'] as const).flatMap((end) => [
    ...attachments.map((ends) => drawMarker(ends[end], 'white', MARKER_WIDTH_PX + 3)),
    ...attachments.map((ends) => drawMarker(ends[end], ATTACHMENT_COLOURS[end], MARKER_WIDTH_PX)),
  ]);
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${camera.width}" height="${camera.height}"
      fill="none" stroke-linecap="round" stroke-linejoin="round">${lines.join('')}</svg>`,
  );
}

function encodeOverlay(image: Sharp, opacity: number): Promise<Buffer> {
  const background = { r: 0, g: 0, b: 0, alpha: opacity };
  const mask = { create: { ...PICTURE_SIZE, channels: 4 as const, background } };
  return image
    .composite([{ input: mask, blend: 'dest-in' }])
    .png({ compressionLevel: 0 })
    .toBuffer();
}

export async function writePicture(body: Body, entry: AnatomyItem): Promise<void> {
  const structure = getStructure(entry.id);
  const { context, subject, focusPoints } = createPictureScene(body, entry, structure);
  const { closeUp, view } = structure;
  const camera = closeUp
    ? fitCamera([closeUp.centre], closeUp.radius, VIEWS[view], PICTURE_SIZE)
    : fitCamera(focusPoints, MARGIN_CM, VIEWS[view], PICTURE_SIZE);

  const hasOrgans = entry.type === 'system' && subject.length > 0;
  const highlightedId = hasOrgans ? undefined : entry.id;
  const sceneImage = renderImage([...context, ...subject], camera, highlightedId);
  const subjectImage = renderImage(subject, camera, highlightedId);
  const overlays = [
    await encodeOverlay(sceneImage, hasOrgans ? SYSTEM_CONTEXT_OPACITY : 1),
    await encodeOverlay(subjectImage, hasOrgans ? 1 : COVERED_SUBJECT_OPACITY),
  ];
  if (entry.type === 'muscle') overlays.push(drawAttachments(subject, camera));

  await mkdir(PICTURE_DIRECTORY, { recursive: true });
  await sharp({ create: { ...PICTURE_SIZE, channels: 3, background: BACKGROUND_COLOUR } })
    .composite(overlays.map((input) => ({ input })))
    .removeAlpha()
    .webp({ quality: 82, smartSubsample: true })
    .toFile(getPicturePath(entry.id));
}
