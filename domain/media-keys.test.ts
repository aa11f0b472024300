import { randomUUID } from 'node:crypto';

import {
  getAttachmentKey,
  getSourceKey,
  getThumbnailKey,
  getVideoKey,
  parseMediaKey,
} from './media-keys';

const video = { ownerId: 'owner1', videoId: randomUUID() };

test.each([
  ['source', getSourceKey(video)],
  ['video', getVideoKey(video)],
  ['thumbnail', getThumbnailKey(video)],
  ['image', getAttachmentKey(video, { type: 'image', id: randomUUID() })],
  ['document', getAttachmentKey(video, { type: 'document', id: randomUUID() })],
])('reads the owner and video from a %s key', (role, key) => {
  expect(parseMediaKey(key)).toEqual({ ...video, role });
});

test.each([
  `${getSourceKey(video)}/../other`,
  `${getSourceKey(video)}?x=1`,
  `/${getSourceKey(video)}`,
])('rejects the key %s', (key) => {
  expect(parseMediaKey(key)).toBeNull();
});
