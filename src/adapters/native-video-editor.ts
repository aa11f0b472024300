import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { Image, Platform } from 'react-native';
import VideoTrim, {
  closeEditor,
  compress,
  getFrameAt,
  isValidFile,
  showEditor,
  trim,
  type Spec,
} from 'react-native-video-trim';

import { MAX_VIDEO_DURATION_MS, MIN_VIDEO_DURATION_MS } from '@domain/limits';

import { COLOR_TOKENS } from '@/constants/colors';
import { VIDEO_BITS_PER_SECOND, VIDEO_SHORT_EDGE_PIXELS } from '@/constants/video-encoding';
import type { SupportedCodec, VideoEditor } from '@/services/video-editor';

import { readVideoTrack } from './video-track-reader';

// The first frames of a recording are often dark while the exposure settles.
const THUMBNAIL_TIME_MS = MIN_VIDEO_DURATION_MS / 2;
const THUMBNAIL_EDGE_PIXELS = 960;

const EDITOR_OPTIONS = {
  maxDuration: MAX_VIDEO_DURATION_MS,
  minDuration: MIN_VIDEO_DURATION_MS,
  // A stream copy starts at the previous keyframe, which would keep footage that was cut.
  enablePreciseTrimming: true,
  // The speed tool could stretch the selection beyond `maxDuration`.
  enableEditTools: false,
  enableCancelDialog: false,
  enableSaveDialog: false,
  enableCancelTrimmingDialog: false,
  alertOnFailToLoad: false,
  fullScreenModalIOS: true,
  headerText: 'Choose up to 45 seconds',
  saveButtonText: 'Done',
  trimmingText: 'Trimming…',
  durationFormat: 'mm:ss',
  trimmerColor: COLOR_TOKENS.dark.accentFill,
  handleIconColor: COLOR_TOKENS.dark.onAccent,
};

/**
 * `outputPath` is a URI on iOS and a bare path on Android. Its name has a resolution of one
 * second, so the next operation could overwrite the file.
 */
async function moveOutputToCache(outputPath: string): Promise<string> {
  const output = new File(outputPath.startsWith('/') ? `file://${outputPath}` : outputPath);
  const target = new File(Paths.cache, `${randomUUID()}${output.extension}`);
  await output.move(target);
  return target.uri;
}

async function measureDurationMs(uri: string): Promise<number | null> {
  const { fileType, duration } = await isValidFile(uri);
  return fileType === 'video' && duration >= 0 ? duration : null;
}

async function detectCodec(uri: string): Promise<SupportedCodec | null> {
  const mimeType = (await readVideoTrack(uri))?.mimeType ?? '';
  if (/avc/.test(mimeType)) return 'h264';
  // iOS reports the sample entry's code, and Android has a separate type for HEVC in Dolby Vision.
  return /hevc|hvc1|dolby-vision/.test(mimeType) ? 'hevc' : null;
}

async function trimEnd(uri: string, endMs: number): Promise<string> {
  const { outputPath } = await trim(uri, { startTime: 0, endTime: endMs });
  return moveOutputToCache(outputPath);
}

/** Settles once the editor has left the screen, so that the caller can navigate. */
function runEditor(uri: string): Promise<string | null> {
  const editorEvents = VideoTrim as Spec;
  return new Promise((resolve, reject) => {
    let outputPath: string | null = null;
    let editorError: Error | null = null;
    const subscriptions = [
      editorEvents.onFinishTrimming((result) => {
        outputPath = result.outputPath;
      }),
      editorEvents.onError(({ errorCode, message }) => {
        editorError = new Error(`The trim editor failed with ${errorCode}: ${message}`);
        // After a failed export, iOS dismisses its progress dialog and then the editor itself.
        if (Platform.OS === 'android' || errorCode === 'FAIL_TO_LOAD_MEDIA') closeEditor();
      }),
      editorEvents.onHide(() => {
        subscriptions.forEach((subscription) => subscription.remove());
        if (editorError && outputPath === null) reject(editorError);
        else resolve(outputPath);
      }),
    ];
    showEditor(uri, EDITOR_OPTIONS);
  });
}

async function openTrimEditor(uri: string): Promise<string | null> {
  const outputPath = await runEditor(uri);
  return outputPath === null ? null : moveOutputToCache(outputPath);
}

async function createThumbnail(uri: string): Promise<string> {
  const { outputPath } = await getFrameAt(uri, {
    time: THUMBNAIL_TIME_MS,
    maxWidth: THUMBNAIL_EDGE_PIXELS,
    maxHeight: THUMBNAIL_EDGE_PIXELS,
  });
  return moveOutputToCache(outputPath);
}

/** Returns the `compress` option that limits the short edge, or none for a small video. */
async function getScaleOption(uri: string): Promise<{ width?: number; height?: number }> {
  const size = (await readVideoTrack(uri))?.size;
  if (size && Math.min(size.width, size.height) <= VIDEO_SHORT_EDGE_PIXELS) return {};

  // FFmpeg rotates before it scales. The track's size ignores rotation, but a frame is upright.
  const frameUri = await createThumbnail(uri);
  const { width, height } = await Image.getSize(frameUri);
  new File(frameUri).delete();
  return { [width < height ? 'width' : 'height']: VIDEO_SHORT_EDGE_PIXELS };
}

async function convertVideo(uri: string): Promise<string> {
  const scaleOption = await getScaleOption(uri);
  const { outputPath } = await compress(uri, { ...scaleOption, bitrate: VIDEO_BITS_PER_SECOND });
  return moveOutputToCache(outputPath);
}

export const nativeVideoEditor: VideoEditor = {
  measureDurationMs,
  detectCodec,
  trim: trimEnd,
  openTrimEditor,
  convert: convertVideo,
  createThumbnail,
};
