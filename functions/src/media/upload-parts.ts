import { MEGABYTE } from '@domain/limits';

import type { StoredPart } from './media-store';

/** The smallest size that S3 allows for any part but the last. */
export const PART_SIZE_BYTES = 5 * MEGABYTE;

export interface PlannedPart {
  partNumber: number;
  offset: number;
  sizeBytes: number;
}

export function findMissingParts(fileSizeBytes: number, storedParts: StoredPart[]): PlannedPart[] {
  const partCount = Math.ceil(fileSizeBytes / PART_SIZE_BYTES);
  const plannedParts = Array.from({ length: partCount }, (_, index) => {
    const offset = index * PART_SIZE_BYTES;
    const sizeBytes = Math.min(PART_SIZE_BYTES, fileSizeBytes - offset);
    return { partNumber: index + 1, offset, sizeBytes };
  });
  return plannedParts.filter(
    ({ partNumber, sizeBytes }) =>
      !storedParts.some((part) => part.partNumber === partNumber && part.sizeBytes === sizeBytes),
  );
}
