import { spawn } from 'node:child_process';
import { createWriteStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';

import { addCleanup, failScript } from './run-script';

const START_TIMEOUT_MS = 300_000;
const STOP_TIMEOUT_MS = 15_000;

export interface ServerProcessOptions {
  name: string;
  command: string;
  args: string[];
  workingDirectory: string;
  variables: Record<string, string>;
  logPath: string;
  /** Matches the line that the server prints when it accepts requests. */
  readyPattern: RegExp;
  /** Matches the lines that make the start a failure although the server keeps running. */
  startErrorPattern?: RegExp;
  /** Receives each line that the server prints after it is ready. */
  onLine?(line: string): void;
}

/** Resolves when the server is ready. It stops with the script, and its exit fails the script. */
export function startServerProcess(options: ServerProcessOptions): Promise<void> {
  const { name, logPath, readyPattern, startErrorPattern, onLine } = options;
  const child = spawn(options.command, options.args, {
    cwd: options.workingDirectory,
    env: { ...process.env, ...options.variables },
    stdio: ['ignore', 'pipe', 'pipe'],
    // A second SIGINT makes the Firebase CLI exit without stopping the Firestore emulator. In its
    // own process group, the child receives only the signal below and not the terminal's.
    detached: true,
  });
  const exit = new Promise((resolve) => child.once('exit', resolve).once('error', resolve));
  void exit.then(() => failScript(`${name} stopped unexpectedly. See ${logPath}.`));

  addCleanup(async () => {
    child.kill('SIGINT');
    const timeout = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
    await exit;
    clearTimeout(timeout);
  });

  return new Promise((resolve, reject) => {
    const log = createWriteStream(logPath);
    const timeout = setTimeout(
      () => reject(new Error(`${name} did not start in ${START_TIMEOUT_MS} ms. See ${logPath}.`)),
      START_TIMEOUT_MS,
    );
    let isReady = false;

    function handleLine(rawLine: string): void {
      const line = stripVTControlCharacters(rawLine);
      log.write(`${line}\n`);
      if (isReady) {
        onLine?.(line);
      } else if (startErrorPattern?.test(line)) {
        reject(new Error(`${line.trim()} See ${logPath}.`));
      } else if (readyPattern.test(line)) {
        isReady = true;
        clearTimeout(timeout);
        resolve();
      }
    }

    createInterface(child.stdout).on('line', handleLine);
    createInterface(child.stderr).on('line', handleLine);
  });
}
