import { createVideoPlayer, type VideoTrack } from 'expo-video';

const LOAD_TIMEOUT_MS = 10_000;

/**
 * Returns the first video track of a local file, or null if the file cannot be loaded.
 * react-native-video-trim reports neither the codec nor the frame size.
 */
export async function readVideoTrack(uri: string): Promise<VideoTrack | null> {
  const player = createVideoPlayer(null);
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  try {
    return await new Promise<VideoTrack | null>((resolve) => {
      timeoutId = setTimeout(() => resolve(null), LOAD_TIMEOUT_MS);
      player.addListener('sourceLoad', ({ videoSource, availableVideoTracks }) => {
        if (videoSource) resolve(availableVideoTracks[0] ?? null);
      });
      player.addListener('statusChange', ({ status }) => {
        if (status === 'error') resolve(null);
      });
      player.replaceAsync(uri).catch(() => resolve(null));
    });
  } finally {
    clearTimeout(timeoutId);
    player.release();
  }
}
