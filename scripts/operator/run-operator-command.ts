import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import type { z } from 'zod';

import { createCollections } from '../../functions/src/collections';
import type { DatabaseContext } from '../../functions/src/server-context';
import { addCleanup, runScript } from '../lib/run-script';

/** Throws an error that names the argument if `value` does not match `schema`. */
export function parseArgument<Value>(
  name: string,
  schema: z.ZodType<Value>,
  value: unknown,
): Value {
  const result = schema.safeParse(value);
  if (!result.success) {
    const problem = result.error.issues[0]?.message;
    throw new Error(`${name} is not valid (got ${JSON.stringify(value ?? '')}). ${problem}`);
  }
  return result.data;
}

/**
 * Runs `command` on the project in GCLOUD_PROJECT and prints the lines that it returns.
 * firebase-admin uses the emulator if FIRESTORE_EMULATOR_HOST is set, and otherwise the
 * application default credentials.
 */
export function runOperatorCommand(command: (context: DatabaseContext) => Promise<string[]>): void {
  runScript(async () => {
    const projectId = process.env.GCLOUD_PROJECT;
    if (!projectId) {
      throw new Error('Set GCLOUD_PROJECT to the id of the Firebase project.');
    }
    const firestore = getFirestore(initializeApp({ projectId }));
    addCleanup(() => firestore.terminate());
    const collections = createCollections(firestore);
    const lines = await command({ firestore, collections, getTimeMs: Date.now });
    // The script exits next, which would cut off output that is still queued for a pipe.
    await new Promise((resolve) => process.stdout.write(`${lines.join('\n')}\n`, resolve));
  });
}
