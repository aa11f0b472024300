type Cleanup = () => Promise<unknown>;

const testCleanups: Cleanup[] = [];
const fileCleanups: Cleanup[] = [];

async function runInReverseOrder(cleanups: Cleanup[]): Promise<void> {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
}

/** Registers a step that runs after the current test. */
export function addTestCleanup(cleanup: Cleanup): void {
  testCleanups.push(cleanup);
}

/** Registers a step that runs after the last test of the file. */
export function addFileCleanup(cleanup: Cleanup): void {
  fileCleanups.push(cleanup);
}

export function installCleanupHooks(): void {
  afterEach(() => runInReverseOrder(testCleanups));
  afterAll(() => runInReverseOrder(fileCleanups));
}
