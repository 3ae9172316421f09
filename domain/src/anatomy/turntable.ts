export const ANATOMY_LAYERS = ['superficial', 'deep', 'skeleton'] as const;
export type AnatomyLayer = (typeof ANATOMY_LAYERS)[number];

/** Frames in one full turn. As the index rises from 0, the body turns to the viewer's right. */
export const FRAME_COUNT = 24;
export const FRAME_INDEX_BY_VIEW = { front: 0, side: 6, back: 12 } as const;

/** In pixels. */
export const FRAME_SIZE = { width: 1280, height: 2560 } as const;
