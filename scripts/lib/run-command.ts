import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { PROJECT_DIRECTORY } from './paths';
import { addCleanup } from './run-script';

/** Runs a command in the foreground and resolves with its exit code. */
export async function runCommand(
  command: string,
  args: string[],
  variables: Record<string, string> = {},
): Promise<number> {
  const child = spawn(command, args, {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...variables },
    stdio: 'inherit',
  });
  addCleanup(() => void child.kill());
  const [exitCode] = await once(child, 'exit');
  return exitCode ?? 1;
}
