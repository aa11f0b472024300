import { mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { BUILD_DIRECTORY } from '../lib/paths';
import { runScript } from '../lib/run-script';
import { writeContactSheets } from './contact-sheets';
import { openScenarioEnvironment } from './open-environment';
import { writeReadmeStrip } from './readme-strip';
import { runScenario, type ScenarioEnvironment, type Screenshot } from './run-scenario';
import type { Scenario } from './scenario';

const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');
const OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, 'screenshots');
const MAX_ERROR_LENGTH = 800;
const DEFAULT_PORT_OFFSET = '40';

interface ScenarioGroup {
  feature: string;
  scenarios: Scenario[];
  isComplete: boolean;
}

/** A filter is `feature`, or `feature/prefix` for the scenarios whose names start with `prefix`. */
async function loadScenarioGroups(filters: string[]): Promise<ScenarioGroup[]> {
  const groups: ScenarioGroup[] = [];
  for (const fileName of await readdir(SCENARIO_DIRECTORY)) {
    const feature = path.parse(fileName).name;
    const prefixes = (filters.length > 0 ? filters : [feature])
      .map((filter) => filter.split('/'))
      .filter(([name]) => name === feature)
      .map(([, prefix = '']) => prefix);
    if (prefixes.length === 0) continue;

    const module: { scenarios: Scenario[] } = await import(path.join(SCENARIO_DIRECTORY, fileName));
    const scenarios = module.scenarios.filter(({ name }) =>
      prefixes.some((prefix) => name.startsWith(prefix)),
    );
    if (scenarios.length > 0)
      groups.push({ feature, scenarios, isComplete: prefixes.includes('') });
  }
  if (groups.length === 0) throw new Error(`No scenario matches "${filters.join(' ')}".`);
  return groups;
}

/** Returns the number of scenarios that failed. */
async function runGroup(environment: ScenarioEnvironment, group: ScenarioGroup): Promise<number> {
  const directory = path.join(OUTPUT_DIRECTORY, group.feature);
  if (group.isComplete) await rm(directory, { recursive: true, force: true });
  await mkdir(directory, { recursive: true });

  const screenshots: Screenshot[] = [];
  let failureCount = 0;
  for (const scenario of group.scenarios) {
    const result = await runScenario(environment, scenario, directory);
    screenshots.push(...result.screenshots);
    console.log(`${result.errors.length > 0 ? 'FAIL' : 'ok  '} ${group.feature}/${scenario.name}`);
    for (const error of result.errors) console.log(`     ${error.slice(0, MAX_ERROR_LENGTH)}`);
    if (result.errors.length > 0) failureCount += 1;
  }

  const sheetPrefix = path.join(directory, group.isComplete ? 'sheet' : 'selection');
  const sheetPaths = await writeContactSheets(environment.browser, screenshots, sheetPrefix);
  console.log(sheetPaths.join('\n'));
  return failureCount;
}

runScript(async () => {
  // A fresh seed on other ports: changes made in `npm run dev` would show in the pictures.
  process.env.BRIEFCAST_PORT_OFFSET ??= DEFAULT_PORT_OFFSET;
  const { values, positionals: filters } = parseArgs({
    options: { readme: { type: 'boolean' } },
    allowPositionals: true,
  });
  if (values.readme) {
    const directory = path.join(OUTPUT_DIRECTORY, 'readme');
    console.log(await writeReadmeStrip(await openScenarioEnvironment(), directory));
    return;
  }

  const groups = await loadScenarioGroups(filters);
  const environment = await openScenarioEnvironment();
  let failureCount = 0;
  for (const group of groups) failureCount += await runGroup(environment, group);
  if (failureCount > 0) throw new Error(`${failureCount} scenarios failed.`);
});
