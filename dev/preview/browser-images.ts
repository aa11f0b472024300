import { MAX_IMAGE_EDGE_PIXELS } from '@domain/limits';

import { readBlob, writeTemporaryBlob } from './browser-files';

const JPEG_QUALITY = 0.8;

/** Re-encodes an image or a video's current frame as an upright JPEG without metadata. */
export async function encodeJpeg(source: Blob | HTMLVideoElement): Promise<Blob> {
  const bitmap = await createImageBitmap(source);
  const scale = Math.min(1, MAX_IMAGE_EDGE_PIXELS / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(bitmap.width * scale, bitmap.height * scale);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}

export async function createBrowserThumbnail(uri: string): Promise<string> {
  const video = document.createElement('video');
  const objectUrl = URL.createObjectURL(await readBlob(uri));
  try {
    await new Promise((resolve, reject) => {
      video.onseeked = resolve;
      video.onerror = () => reject(new Error(`The browser cannot decode ${uri}.`));
      video.src = objectUrl;
      video.currentTime = 0.01;
    });
    return await writeTemporaryBlob(await encodeJpeg(video), 'jpg');
  } finally {
    URL.revokeObjectURL(objectUrl);
  }
}
