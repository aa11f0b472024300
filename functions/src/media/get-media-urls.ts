import { parseMediaKey } from '@domain/media-keys';

import { defineMemberCallable } from '../callable';
import { canViewVideo } from '../videos/view-access';

const URL_LIFETIME_MS = 60 * 60 * 1000;

export const getMediaUrls = defineMemberCallable(
  'getMediaUrls',
  async (context, member, { keys }) => {
    const accessByVideoId = new Map<string, Promise<boolean>>();

    function canReadKey(key: string): Promise<boolean> | false {
      const parsedKey = parseMediaKey(key);
      // The source can hold a location and footage that was trimmed away.
      if (!parsedKey || parsedKey.role === 'source') return false;
      const { videoId } = parsedKey;
      const access = accessByVideoId.get(videoId) ?? canViewVideo(context, member.id, videoId);
      accessByVideoId.set(videoId, access);
      return access;
    }

    const urls: Record<string, string> = {};
    await Promise.all(
      keys.map(async (key) => {
        if (await canReadKey(key)) {
          urls[key] = await context.mediaStore.getUrl(key, { lifetimeMs: URL_LIFETIME_MS });
        }
      }),
    );
    return { urls, lifetimeMs: URL_LIFETIME_MS };
  },
);
