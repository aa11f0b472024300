import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { PickedFile, Pickers } from '@/services/pickers';

import type { SampleFileName } from '../../dev/samples/clips';
import { getSamplePath } from '../../dev/samples/sample-path';

export type FileChoice =
  | SampleFileName
  | { sample: SampleFileName; fileName: string }
  | { bytes: Uint8Array; fileName: string };

export interface FakePickers extends Pickers {
  /** Sets what the next picker returns. Without this call, the member cancels. */
  chooseNext(...choices: FileChoice[]): void;
}

async function readChoice(choice: FileChoice): Promise<{ bytes: Uint8Array; fileName: string }> {
  if (typeof choice === 'string') return readChoice({ sample: choice, fileName: choice });
  if ('bytes' in choice) return choice;
  return { bytes: await readFile(getSamplePath(choice.sample)), fileName: choice.fileName };
}

export function createFakePickers(
  writeTemporaryFile: (bytes: Uint8Array, extension: string) => Promise<string>,
): FakePickers {
  let nextChoices: FileChoice[] = [];

  async function copyChoice(choice: FileChoice): Promise<PickedFile> {
    const { bytes, fileName } = await readChoice(choice);
    const uri = await writeTemporaryFile(bytes, path.extname(fileName).slice(1));
    return { uri, fileName, sizeBytes: bytes.length };
  }

  function pickFiles(): Promise<PickedFile[]> {
    return Promise.all(nextChoices.splice(0).map(copyChoice));
  }

  return {
    chooseNext(...choices) {
      nextChoices = choices;
    },
    pickImages: pickFiles,
    pickDocuments: pickFiles,
    pickVideo: async () => (await pickFiles())[0]?.uri ?? null,
  };
}
