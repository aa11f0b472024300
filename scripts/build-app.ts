import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { BUILD_DIRECTORY } from './lib/paths';
import { assertProductionSources } from './lib/production-sources';
import { runCommand } from './lib/run-command';
import { runScript } from './lib/run-script';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, 'app');

async function readSourcePaths(platform: string): Promise<string[]> {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const mapNames = (await readdir(directory)).filter((name) => name.endsWith('.map'));
  const sourcePaths: string[] = [];
  for (const mapName of mapNames) {
    const map: { sources: string[] } = JSON.parse(
      await readFile(path.join(directory, mapName), 'utf8'),
    );
    sourcePaths.push(...map.sources.map((source) => source.replace(/^\//, '')));
  }
  return sourcePaths;
}

runScript(async () => {
  const exitCode = await runCommand('expo', [
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
    ...process.argv.slice(2),
  ]);
  if (exitCode !== 0) return exitCode;
  for (const platform of PLATFORMS) {
    assertProductionSources(platform, await readSourcePaths(platform));
  }
});
