import { Asset, requestPermissionsAsync } from 'expo-media-library';

import type { MediaLibrary } from '@/services/media-library';

export const expoMediaLibrary: MediaLibrary = {
  async saveVideo(uri) {
    const writeOnly = true;
    const permission = await requestPermissionsAsync(writeOnly);
    if (!permission.granted) return 'denied';

    await Asset.create(uri);
    return 'saved';
  },
};
