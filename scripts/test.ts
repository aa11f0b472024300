import { readDevAddresses } from '../dev/addresses';
import { startEmulators } from './lib/emulators';
import { runCommand } from './lib/run-command';
import { runScript } from './lib/run-script';

runScript(async () => {
  const jestArguments = process.argv.slice(2);
  await startEmulators({ addresses: readDevAddresses() });
  return runCommand('jest', jestArguments);
});
