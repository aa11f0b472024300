import type { MediaLibrary } from '@/services/media-library';

export interface FakeMediaLibrary extends MediaLibrary {
  settings: { permissionAnswer: 'granted' | 'denied' };
  savedUris: string[];
}

export function createFakeMediaLibrary(onSave?: (uri: string) => Promise<void>): FakeMediaLibrary {
  const settings: FakeMediaLibrary['settings'] = { permissionAnswer: 'granted' };
  const savedUris: string[] = [];
  return {
    settings,
    savedUris,
    async saveVideo(uri) {
      if (settings.permissionAnswer === 'denied') return 'denied';
      await onSave?.(uri);
      savedUris.push(uri);
      return 'saved';
    },
  };
}
