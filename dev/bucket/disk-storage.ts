import { randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

type Content = AsyncIterable<Uint8Array>;

const CONTENT_TYPE_SUFFIX = '.content-type';

/** Keeps each object as a file, and each multipart upload as a directory of numbered parts. */
export class DiskStorage {
  private readonly directory: string;
  private readonly completionsByUploadId = new Map<string, Promise<void>>();

  constructor(directory: string) {
    this.directory = path.resolve(directory);
  }

  getObjectPath(key: string): string {
    return path.join(this.directory, `object-${encodeURIComponent(key)}`);
  }

  /** Returns null if the object does not exist. */
  async getContentType(key: string): Promise<string | null> {
    const objectPath = this.getObjectPath(key);
    return existsSync(objectPath) ? readFile(objectPath + CONTENT_TYPE_SUFFIX, 'utf8') : null;
  }

  async writeObject(key: string, contentType: string, content: Content): Promise<void> {
    await writeFile(this.getObjectPath(key) + CONTENT_TYPE_SUFFIX, contentType);
    await this.writeAtomically(this.getObjectPath(key), content);
  }

  async deleteObject(key: string): Promise<void> {
    await rm(this.getObjectPath(key), { force: true });
    await rm(this.getObjectPath(key) + CONTENT_TYPE_SUFFIX, { force: true });
  }

  async createUpload(contentType: string): Promise<string> {
    const uploadId = randomUUID();
    await mkdir(this.getUploadPath(uploadId));
    await writeFile(this.getUploadPath(uploadId) + CONTENT_TYPE_SUFFIX, contentType);
    return uploadId;
  }

  hasUpload(uploadId: string): boolean {
    return existsSync(this.getUploadPath(uploadId));
  }

  async listUploadIds(): Promise<string[]> {
    const names = await readdir(this.directory);
    return names.flatMap((name) => /^upload-([\w-]+)$/.exec(name)?.[1] ?? []);
  }

  writePart(uploadId: string, partNumber: number, content: Content): Promise<void> {
    return this.writeAtomically(this.getPartPath(uploadId, partNumber), content);
  }

  async listParts(uploadId: string): Promise<{ partNumber: number; sizeBytes: number }[]> {
    const partNumbers = (await readdir(this.getUploadPath(uploadId))).map(Number);
    return Promise.all(
      partNumbers
        .sort((first, second) => first - second)
        .map(async (partNumber) => {
          const { size } = await stat(this.getPartPath(uploadId, partNumber));
          return { partNumber, sizeBytes: size };
        }),
    );
  }

  /** A concurrent call joins the first, which deletes the parts that it would read. */
  completeUpload(key: string, uploadId: string): Promise<void> {
    const completion =
      this.completionsByUploadId.get(uploadId) ??
      this.assembleObject(key, uploadId).finally(() => this.completionsByUploadId.delete(uploadId));
    this.completionsByUploadId.set(uploadId, completion);
    return completion;
  }

  async deleteUpload(uploadId: string): Promise<void> {
    await rm(this.getUploadPath(uploadId), { recursive: true, force: true });
    await rm(this.getUploadPath(uploadId) + CONTENT_TYPE_SUFFIX, { force: true });
  }

  private async assembleObject(key: string, uploadId: string): Promise<void> {
    const contentType = await readFile(this.getUploadPath(uploadId) + CONTENT_TYPE_SUFFIX, 'utf8');
    await this.writeObject(key, contentType, this.readParts(uploadId));
    await this.deleteUpload(uploadId);
  }

  private getUploadPath(uploadId: string): string {
    return path.join(this.directory, `upload-${encodeURIComponent(uploadId)}`);
  }

  private getPartPath(uploadId: string, partNumber: number): string {
    return path.join(this.getUploadPath(uploadId), String(partNumber));
  }

  private async *readParts(uploadId: string): Content {
    for (const { partNumber } of await this.listParts(uploadId)) {
      yield* createReadStream(this.getPartPath(uploadId, partNumber));
    }
  }

  /** An interrupted request leaves nothing at `filePath`. */
  private async writeAtomically(filePath: string, content: Content): Promise<void> {
    const temporaryPath = path.join(this.directory, `temporary-${randomUUID()}`);
    try {
      await pipeline(content, createWriteStream(temporaryPath));
      await rename(temporaryPath, filePath);
    } finally {
      await rm(temporaryPath, { force: true });
    }
  }
}
