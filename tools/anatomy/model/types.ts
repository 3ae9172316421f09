import type { AnatomyLayer } from '@plinth/domain/anatomy/turntable';
import type { Profile } from '../geometry/loft';
import type { Point } from '../geometry/point';
import type { Shape } from '../geometry/shapes';
import type { Surface } from '../geometry/surface';
import type { ViewName } from '../rendering/camera';
import type { Material } from '../rendering/materials';
import type { Curve, Landmark } from './landmark';

/** The model of one anatomy entry. Paired structures are defined on the left and mirrored. */
export interface Structure {
  id: string;
  /** The direction from which the entry's picture shows it. */
  view: ViewName;
  /** Bones that the picture omits because they would cover the structure. */
  hiddenBones?: string[];
  /** Shows both sides in the picture. */
  isShownBilaterally?: boolean;
  /** Frames the picture on this sphere instead of on the whole structure. */
  closeUp?: { centre: Point; radius: number };
}

export interface Solid {
  shapes: Shape[];
  /** Defaults to bone. */
  material?: Material;
  blendRadius?: number;
  voxelSize?: number;
  isUnpaired?: boolean;
}

export interface SolidStructure extends Structure {
  solids: Solid[];
}

/** One head or slip of a muscle, or one band of a ligament. */
export interface Bundle extends Profile {
  /** Several landmarks are joined, in order, into one line of attachment. */
  origin: Landmark | Landmark[];
  insertion: Landmark | Landmark[];
  /** Cross-sections that the fibres pass through, from origin to insertion. */
  via?: Curve[];
  /** Entry ids of tendons that have their own entry. */
  originTendonId?: string;
  insertionTendonId?: string;
  /** Omits the picture's origin and insertion markers, which would overlap on repeated slips. */
  hidesMarkers?: boolean;
}

export interface FibrousStructure extends Structure {
  bundles: Bundle[];
  isUnpaired?: boolean;
}

export interface Muscle extends FibrousStructure {
  layer: 'superficial' | 'deep';
}

export interface Band extends FibrousStructure {
  /** The layers that show it. Defaults to the skeleton layer only. */
  layers?: AnatomyLayer[];
}

/** A synovial joint, marked on the surfaces of `boneIds` that lie within `radii` of a centre. */
export interface Joint extends Structure {
  boneIds: string[];
  centres: Point[];
  radii: Point;
  /** Shows the marked bones through whatever covers them in the picture. */
  isCovered?: boolean;
}

export interface Mesh {
  structureId: string;
  material: Material;
  side: 'left' | 'right' | 'unpaired';
  surface: Surface;
  /** Per vertex, the tendon or joint that owns the surface where the zone weight exceeds 0.5. */
  zoneIds?: (string | undefined)[];
  /** The lines that a muscle's picture marks. */
  attachments?: { origin: Point[]; insertion: Point[] };
}
