import type { FileStore } from '../file-store';
import { logIfRejected, runDeviceWrite } from './device-write';

export interface FileImport {
  sourceUri: string;
  path: string;
}

/** The files of an account's drafts and outbox items. Paths are relative to the document area. */
export interface AccountFiles {
  /** Returns an unused path with the extension of `sourceUri`, which iOS needs to play a file. */
  createPath(sourceUri: string): string;
  resolveUri(path: string): string;
  /** Moves the files in, then runs `saveRecord`. If either step fails, the files move back. */
  importFiles<Result>(imports: FileImport[], saveRecord: () => Promise<Result>): Promise<Result>;
  remove(paths: string[]): Promise<void>;
  /** Removes the files that a crash left without a record. */
  removeAllExcept(usedPaths: Set<string>): Promise<void>;
}

export function getAccountDirectoryPath(memberId: string): string {
  return `accounts/${memberId}`;
}

export function createAccountFiles(
  fileStore: FileStore,
  memberId: string,
  createUuid: () => string,
): AccountFiles {
  const directoryPath = getAccountDirectoryPath(memberId);

  function resolveUri(path: string): string {
    return fileStore.resolveUri('document', path);
  }

  function createPath(sourceUri: string): string {
    const extension = /\.[a-z0-9]{1,5}$/i.exec(sourceUri)?.[0] ?? '';
    return `${directoryPath}/${createUuid()}${extension}`;
  }

  async function importFiles<Result>(
    imports: FileImport[],
    saveRecord: () => Promise<Result>,
  ): Promise<Result> {
    const movedImports: FileImport[] = [];
    try {
      for (const fileImport of imports) {
        const { sourceUri, path } = fileImport;
        await runDeviceWrite(() => fileStore.move(sourceUri, resolveUri(path)));
        movedImports.push(fileImport);
      }
      return await saveRecord();
    } catch (error) {
      for (const { sourceUri, path } of movedImports) {
        await logIfRejected(`Moving ${path} back`, fileStore.move(resolveUri(path), sourceUri));
      }
      throw error;
    }
  }

  async function removeFiles(paths: string[]): Promise<void> {
    for (const path of paths) {
      await logIfRejected(`Removing ${path}`, fileStore.remove(resolveUri(path)));
    }
  }

  async function removeAllExcept(usedPaths: Set<string>): Promise<void> {
    const files = await fileStore.listFiles(resolveUri(directoryPath));
    const paths = files.map((file) => `${directoryPath}/${file.name}`);
    await removeFiles(paths.filter((path) => !usedPaths.has(path)));
  }

  return { createPath, resolveUri, importFiles, remove: removeFiles, removeAllExcept };
}
