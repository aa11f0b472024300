type Cleanup = () => Promise<unknown> | void;

const cleanups: Cleanup[] = [];
let exitPromise: Promise<never> | undefined;

/** Registers a step that runs before the script exits. Steps run in reverse order. */
export function addCleanup(cleanup: Cleanup): void {
  cleanups.push(cleanup);
}

function isExiting(): boolean {
  return exitPromise !== undefined;
}

async function runCleanupsAndExit(exitCode: number): Promise<never> {
  for (let cleanup = cleanups.pop(); cleanup; cleanup = cleanups.pop()) {
    try {
      await cleanup();
    } catch (error) {
      console.error(error);
    }
  }
  process.exit(exitCode);
}

function exitScript(exitCode: number): void {
  exitPromise ??= Promise.resolve(exitCode).then(runCleanupsAndExit);
}

export function failScript(error: unknown): void {
  if (!isExiting()) console.error(error instanceof Error ? error.message : error);
  exitScript(1);
}

/** Runs `main`, then the cleanups, also after an error or a signal. `main` may return an exit code. */
export function runScript(main: () => Promise<number | void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => exitScript(130));
  process.on('uncaughtException', (error) => failScript(error.stack));
  main().then((exitCode) => exitScript(exitCode ?? 0), failScript);
}

/** Never resolves: a signal ends the script through `runScript`. */
export function waitForInterrupt(): Promise<never> {
  return new Promise(() => undefined);
}
