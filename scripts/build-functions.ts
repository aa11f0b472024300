import { build } from 'esbuild';
import { rm } from 'node:fs/promises';
import path from 'node:path';

import { prepareFunctionsBundle } from './lib/functions-bundle';
import { BUILD_DIRECTORY } from './lib/paths';
import { assertProductionSources } from './lib/production-sources';
import { runScript } from './lib/run-script';

runScript(async () => {
  const outputDirectory = path.join(BUILD_DIRECTORY, 'functions');
  await rm(outputDirectory, { recursive: true, force: true });
  const options = await prepareFunctionsBundle('functions/src/index.ts', outputDirectory);
  const { metafile } = await build(options);
  assertProductionSources('functions', Object.keys(metafile.inputs));
});
