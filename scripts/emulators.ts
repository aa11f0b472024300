import { parseArgs } from 'node:util';

import { selectTestAddresses } from '../dev/addresses';
import { startEmulators } from './lib/emulators';
import { runScript, waitForInterrupt } from './lib/run-script';

runScript(async () => {
  const { values } = parseArgs({ options: { parallel: { type: 'boolean' } } });
  await startEmulators({
    addresses: selectTestAddresses(),
    isInteractive: true,
    functionProcesses: values.parallel ? 'per-call' : 'single',
  });
  console.log('The emulators are ready. Run "npx jest <path>" in another terminal.');
  await waitForInterrupt();
});
