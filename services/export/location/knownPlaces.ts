export const NO_KNOWN_PLACES = null;
