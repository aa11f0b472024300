import { selectTestAddresses, type DevAddresses } from '../dev/addresses';
import { indexes as declaredIndexes } from '../firestore.indexes.json';
import { startEmulators } from './lib/emulators';
import { fetchUsedIndexes, findMissingIndexes, formatIndex } from './lib/index-usage';
import { runCommand } from './lib/run-command';
import { runScript } from './lib/run-script';

/** The emulator runs any query, whereas production rejects one whose index is not declared. */
async function assertIndexesDeclared(addresses: DevAddresses): Promise<void> {
  const usedIndexes = await fetchUsedIndexes(addresses);
  const missingIndexes = findMissingIndexes(usedIndexes, declaredIndexes).map(formatIndex);
  if (missingIndexes.length > 0) {
    throw new Error(`firestore.indexes.json lacks these indexes:\n${missingIndexes.join('\n')}`);
  }
  console.log(`firestore.indexes.json covers all ${usedIndexes.length} compound query shapes.`);
}

runScript(async () => {
  const jestArguments = process.argv.slice(2);
  const addresses = selectTestAddresses();
  await startEmulators({ addresses });
  const exitCode = await runCommand('jest', jestArguments);
  // A selection of tests may run no compound query.
  if (exitCode === 0 && jestArguments.length === 0) await assertIndexesDeclared(addresses);
  return exitCode;
});
