export const TILE_SIZE_PX = 512;
/** The deepest zoom that the server renders. Deeper zooms enlarge these tiles. */
export const MAX_NATIVE_ZOOM = 15;
export const MAX_ZOOM = 18;
