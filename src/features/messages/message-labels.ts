export const VIDEO_DELETED_LABEL = 'Video deleted';
