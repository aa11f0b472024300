import { randomInt } from 'node:crypto';

/** Each character is drawn uniformly from `alphabet` by a cryptographic generator. */
export function generateRandomString(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet.charAt(randomInt(alphabet.length))).join('');
}
