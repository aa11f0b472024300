import { DOCUMENT_MIME_TYPES } from '@domain/attachments';

import type { PickedFile, Pickers } from '@/services/pickers';

import { writeTemporaryBlob } from './browser-files';
import { encodeJpeg } from './browser-images';

function chooseFiles(accept: string, multiple: boolean): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      multiple,
    });
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

async function storeFile(blob: Blob, fileName: string): Promise<PickedFile> {
  const extension = fileName.split('.').at(-1) ?? '';
  return { uri: await writeTemporaryBlob(blob, extension), fileName, sizeBytes: blob.size };
}

async function storeImage(file: File): Promise<PickedFile> {
  return storeFile(await encodeJpeg(file), file.name.replace(/(\.\w+)?$/, '.jpg'));
}

export const browserPickers: Pickers = {
  async pickImages() {
    return Promise.all((await chooseFiles('image/*', true)).map(storeImage));
  },
  async pickDocuments() {
    const files = await chooseFiles(Object.values(DOCUMENT_MIME_TYPES).join(), true);
    return Promise.all(files.map((file) => storeFile(file, file.name)));
  },
  async pickVideo() {
    const [file] = await chooseFiles('video/*', false);
    return file ? (await storeFile(file, file.name)).uri : null;
  },
};
