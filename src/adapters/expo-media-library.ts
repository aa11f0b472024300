import { Asset, requestPermissionsAsync } from 'expo-media-library';

import type { MediaLibrary } from '@/services/media-library';

/**
 * Android's MimeTypeMap finds no extension in a file name with punctuation such as `,` or `!`, and
 * MediaStore refuses a file of unknown type in the camera directory. `uri` is ASCII.
 */
function escapeFileName(uri: string): string {
  const nameIndex = uri.lastIndexOf('/') + 1;
  const fileName = uri
    .slice(nameIndex)
    .replace(/[^\w.%-]/g, (character) => `%${character.charCodeAt(0).toString(16).toUpperCase()}`);
  return uri.slice(0, nameIndex) + fileName;
}

export const expoMediaLibrary: MediaLibrary = {
  async saveVideo(uri) {
    const writeOnly = true;
    const permission = await requestPermissionsAsync(writeOnly);
    if (!permission.granted) return 'denied';

    await Asset.create(escapeFileName(uri));
    return 'saved';
  },
};
