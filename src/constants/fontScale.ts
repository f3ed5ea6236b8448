/** Limits text that does not scroll, which would otherwise leave no room for the map and lists. */
export const MAX_FIXED_TEXT_SCALE = 1.4;
