import { FLOOR_EQUIPMENT } from './floor-equipment';
import { FURNITURE } from './furniture';

export const FIXED_PROPS = new Map(Object.entries({ ...FURNITURE, ...FLOOR_EQUIPMENT }));

/** Maps each surface name to the name of its prop. */
export const SURFACE_OWNERS = new Map(
  [...FIXED_PROPS].flatMap(([propName, prop]) =>
    Object.keys(prop.getSurfaces(prop.height)).map(
      (surfaceName) => [surfaceName, propName] as const,
    ),
  ),
);
