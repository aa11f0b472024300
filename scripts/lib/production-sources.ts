const DEVELOPMENT_PATH =
  /^(dev|tests|scripts|bench)\/|^node_modules\/(@dev-plugins|expo-dev-client)\//;

/** `sourcePaths` are the inputs of a production bundle, relative to the project directory. */
export function assertProductionSources(bundleName: string, sourcePaths: string[]): void {
  // Every bundle includes the domain, so its absence means that the path format has changed.
  if (!sourcePaths.some((sourcePath) => sourcePath.startsWith('domain/'))) {
    throw new Error(`The sources of the ${bundleName} bundle include no path under domain/.`);
  }
  const developmentPaths = sourcePaths.filter((sourcePath) => DEVELOPMENT_PATH.test(sourcePath));
  if (developmentPaths.length > 0) {
    throw new Error(
      `The ${bundleName} bundle contains development code: ${developmentPaths.join(', ')}`,
    );
  }
  console.log(`The ${bundleName} bundle has ${sourcePaths.length} sources and none from dev/.`);
}
