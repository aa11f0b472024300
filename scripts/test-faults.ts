import * as fc from 'fast-check';
import { parseArgs } from 'node:util';
import pMap from 'p-map';
import { z } from 'zod';

import { selectTestAddresses } from '../dev/addresses';
import { createScenarioArbitrary, type FaultScenario } from '../dev/faults/fault-scenario';
import { runFaultScenario, type ScenarioResult } from '../dev/faults/run-fault-scenario';
import { createDevServer } from '../dev/server/dev-server';
import { startEmulators } from './lib/emulators';
import { runScript } from './lib/run-script';

const SENDS_PER_SCENARIO = 10;
const SCENARIO_CONCURRENCY = 4;

const optionsSchema = z.object({
  sends: z.coerce.number().int().positive().default(100),
  seed: z.coerce.number().int().default(1),
});

function readOptions(): z.infer<typeof optionsSchema> {
  const { values } = parseArgs({
    options: { sends: { type: 'string' }, seed: { type: 'string' } },
  });
  const result = optionsSchema.safeParse(values);
  if (!result.success) {
    throw new Error(
      'Usage: npm run test:faults -- [--sends <positive integer>] [--seed <integer>]',
    );
  }
  return result.data;
}

function generateScenarios(sendCount: number, seed: number): FaultScenario[] {
  const numRuns = Math.ceil(sendCount / SENDS_PER_SCENARIO);
  return fc
    .sample(createScenarioArbitrary(SENDS_PER_SCENARIO), { seed, numRuns, unbiased: true })
    .map((scenario, index) => ({
      ...scenario,
      steps: scenario.steps.slice(0, sendCount - index * SENDS_PER_SCENARIO),
    }));
}

/** Each scenario has its own server clock, which it advances freely. */
async function runOnOwnServer(scenario: FaultScenario, index: number): Promise<ScenarioResult> {
  const server = createDevServer();
  try {
    const result = await runFaultScenario(server, scenario);
    const { delivered, sends, faultCount } = result;
    console.log(`Scenario ${index + 1}: ${delivered} of ${sends} delivered, ${faultCount} faults`);
    return result;
  } finally {
    await server.close();
  }
}

runScript(async () => {
  const options = readOptions();
  await startEmulators({ addresses: selectTestAddresses() });
  // The app logs each injected write failure that it survives.
  console.warn = () => undefined;

  const scenarios = generateScenarios(options.sends, options.seed);
  const results = await pMap(scenarios, runOnOwnServer, { concurrency: SCENARIO_CONCURRENCY });
  const sumField = (field: keyof ScenarioResult): number =>
    results.reduce((sum, result) => sum + result[field], 0);
  const totals = {
    sends: sumField('sends'),
    delivered: sumField('delivered'),
    lost: sumField('lost'),
    duplicated: sumField('duplicated'),
  };
  console.log(`Seed ${options.seed}, ${sumField('faultCount')} injected faults`);
  console.log(JSON.stringify(totals));
  return totals.lost + totals.duplicated === 0 ? 0 : 1;
});
