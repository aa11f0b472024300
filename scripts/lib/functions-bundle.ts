import type { BuildOptions } from 'esbuild';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import packageJson from '../../package.json';
import { PROJECT_DIRECTORY } from './paths';

// Cloud Functions installs these two and discovers the functions through them.
const EXTERNAL_DEPENDENCIES = {
  'firebase-admin': packageJson.dependencies['firebase-admin'],
  'firebase-functions': packageJson.dependencies['firebase-functions'],
};

/** Writes the bundle's package.json and returns the esbuild options that produce its code. */
export async function prepareFunctionsBundle(
  entryPoint: string,
  outputDirectory: string,
): Promise<BuildOptions & { metafile: true }> {
  const manifest = {
    name: 'briefcast-functions',
    private: true,
    main: 'index.js',
    dependencies: EXTERNAL_DEPENDENCIES,
  };
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));

  return {
    absWorkingDir: PROJECT_DIRECTORY,
    entryPoints: { index: entryPoint },
    outdir: outputDirectory,
    bundle: true,
    platform: 'node',
    target: 'node20',
    // A module behind `import()` is bundled too, but does not run until it is first imported.
    format: 'cjs',
    external: Object.keys(EXTERNAL_DEPENDENCIES),
    metafile: true,
    logLevel: 'warning',
  };
}
