/** The size of an anatomy entry's picture, in pixels. */
export const PICTURE_SIZE = { width: 800, height: 600 } as const;

/** The marker colours in a muscle's picture, for the renderer and the legend beside it. */
export const ATTACHMENT_COLOURS = { origin: '#f5a800', insertion: '#1668dc' } as const;
