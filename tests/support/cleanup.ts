const cleanups: (() => Promise<unknown>)[] = [];

/** Registers a step that runs after the last test of the file. Steps run in reverse order. */
export function addFileCleanup(cleanup: () => Promise<unknown>): void {
  cleanups.push(cleanup);
}

export async function runFileCleanups(): Promise<void> {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
}
