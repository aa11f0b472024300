import * as fc from 'fast-check';

import { createScenarioArbitrary } from '../../dev/faults/fault-scenario';
import { runFaultScenario } from '../../dev/faults/run-fault-scenario';
import { testServer } from '../support/test-server';

const SEND_COUNT = 6;

test('every send arrives exactly once under random faults, restarts and lost connections', async () => {
  // The app logs each injected write failure that it survives.
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);

  await fc.assert(
    fc.asyncProperty(createScenarioArbitrary(SEND_COUNT), async (scenario) => {
      expect(await runFaultScenario(testServer, scenario)).toMatchObject({
        delivered: SEND_COUNT,
        lost: 0,
        duplicated: 0,
      });
    }),
    { seed: 45, numRuns: 5, unbiased: true, endOnFailure: true },
  );
}, 300_000);
