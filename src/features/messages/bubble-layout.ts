export const BUBBLE_RADIUS = 20;
