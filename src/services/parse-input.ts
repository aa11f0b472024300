import type { z } from 'zod';

import { Refusal } from '@domain/refusals';

/** Parses what a member has entered. Throws a Refusal with the first issue's message. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: z.input<Schema>,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw new Refusal('invalidInput', result.error.issues[0]?.message ?? result.error.message);
  }
  return result.data;
}
