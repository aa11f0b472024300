import path from 'node:path';

import type { SampleFileName } from './clips';

export function getSamplePath(fileName: SampleFileName): string {
  return path.join(__dirname, 'files', fileName);
}
