export const VIDEO_CALLABLES = {};
