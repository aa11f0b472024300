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

// Bundled CommonJS dependencies call `require` for Node's built-in modules.
const REQUIRE_BANNER = `import { createRequire as createBundleRequire } from 'node:module';
const require = createBundleRequire(import.meta.url);`;

/** Writes the bundle's package.json and returns the esbuild options that produce its code. */
export async function prepareFunctionsBundle(
  entryPoint: string,
  outputDirectory: string,
): Promise<BuildOptions & { metafile: true }> {
  const manifest = {
    name: 'briefcast-functions',
    private: true,
    type: 'module',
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
    format: 'esm',
    // Each `import()` becomes a chunk that a cold start does not parse.
    splitting: true,
    external: Object.keys(EXTERNAL_DEPENDENCIES),
    banner: { js: REQUIRE_BANNER },
    metafile: true,
    logLevel: 'warning',
  };
}
