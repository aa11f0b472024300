import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';

import { DOCUMENT_MIME_TYPES } from '@domain/attachments';
import { MAX_FILE_BYTES, MAX_IMAGE_EDGE_PIXELS } from '@domain/limits';

import type { PickedFile, Pickers } from '@/services/pickers';

const JPEG_QUALITY = 0.85;

/** Decoding applies the EXIF orientation and drops all metadata, including the location. */
async function decodeImage(uri: string): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const image = await context.renderAsync();
    const { width, height } = image;
    if (Math.max(width, height) <= MAX_IMAGE_EDGE_PIXELS) return image;

    context.resize({ [width > height ? 'width' : 'height']: MAX_IMAGE_EDGE_PIXELS });
    const resizedImage = await context.renderAsync();
    image.release();
    return resizedImage;
  } finally {
    context.release();
  }
}

async function encodeImage(image: ImageRef, isPng: boolean): Promise<File> {
  // JPEG has no transparency, so a PNG keeps its format unless that exceeds the size limit.
  if (isPng) {
    const pngFile = new File((await image.saveAsync({ format: SaveFormat.PNG })).uri);
    if (pngFile.size <= MAX_FILE_BYTES.image) return pngFile;
    pngFile.delete();
  }
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return new File(uri);
}

async function reencodeImage(asset: ImagePickerAsset): Promise<PickedFile> {
  const image = await decodeImage(asset.uri);
  try {
    const file = await encodeImage(image, asset.mimeType === 'image/png');
    const baseName = asset.fileName?.replace(/\.[^.]*$/, '') || 'Image';
    return { uri: file.uri, fileName: `${baseName}${file.extension}`, sizeBytes: file.size };
  } finally {
    image.release();
    new File(asset.uri).delete();
  }
}

async function pickImages(selectionLimit: number): Promise<PickedFile[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit,
  });
  const files: PickedFile[] = [];
  // One at a time, because a decoded 48-megapixel photo takes about 200 MB.
  for (const asset of assets ?? []) {
    files.push(await reencodeImage(asset));
  }
  return files;
}

async function pickDocuments(): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({
    type: Object.values(DOCUMENT_MIME_TYPES),
    multiple: true,
    copyToCacheDirectory: true,
  });
  // A document provider may omit the size, so it is read from the copy.
  return (assets ?? []).map(({ uri, name }) => ({
    uri,
    fileName: name,
    sizeBytes: new File(uri).size,
  }));
}

async function pickVideo(): Promise<string | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'videos',
    shouldDownloadFromNetwork: true,
  });
  return assets?.[0]?.uri ?? null;
}

export const expoPickers: Pickers = { pickImages, pickDocuments, pickVideo };
