import { z } from 'zod';

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function truncateToCodePoints(text: string, maxLength: number): string {
  return Array.from(text).slice(0, maxLength).join('');
}

/** Trimmed text of at most `maxLength` code points. `label` names the field in the message. */
export function createTextSchema(label: string, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => countCodePoints(text) <= maxLength, {
      error: `${label} can be at most ${maxLength.toLocaleString('en-US')} characters.`,
    });
}
