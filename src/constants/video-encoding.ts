/** The phone encodes recordings and imports at 720p and 2 Mbit/s. */
export const VIDEO_SHORT_EDGE_PIXELS = 720;
export const VIDEO_BITS_PER_SECOND = 2_000_000;
