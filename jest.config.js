const iosPreset = require('jest-expo/ios/jest-preset');

const SUPPORT_DIRECTORY = '<rootDir>/tests/support/jest';

// Jest loads CommonJS, so these packages are transformed like the project's own files.
const ESM_ONLY_PACKAGES = [
  '@borewit/text-codec',
  '@tokenizer/inflate',
  'file-type',
  'p-map',
  'strtok3',
  'token-types',
  'uint8array-extras',
].join('|');

const REACT_NATIVE_PACKAGES = [
  '@?expo',
  '@?react-native',
  '@shopify/flash-list',
  'standard-navigation',
].join('|');

const ESBUILD_TRANSFORMER = `${SUPPORT_DIRECTORY}/esbuild-transformer.js`;

const sharedConfig = {
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  resolver: `${SUPPORT_DIRECTORY}/resolver.js`,
};

const pathAliases = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@domain/(.*)$': '<rootDir>/domain/$1',
};

module.exports = {
  // The emulators need a share of the processor, and each worker holds about 1 GB.
  maxWorkers: '50%',
  workerIdleMemoryLimit: '1500MB',
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      moduleNameMapper: pathAliases,
      transform: { '\\.[jt]s$': ESBUILD_TRANSFORMER },
      transformIgnorePatterns: [`/node_modules/(?!(${ESM_ONLY_PACKAGES})/)`],
      setupFilesAfterEnv: [`${SUPPORT_DIRECTORY}/setup.ts`],
    },
    {
      ...sharedConfig,
      displayName: 'ios',
      preset: 'jest-expo/ios',
      testMatch: ['<rootDir>/**/*.test.tsx'],
      testEnvironment: `${SUPPORT_DIRECTORY}/ios-environment.js`,
      moduleNameMapper: pathAliases,
      transform: {
        // Server code is not written for the React Native preset, which keeps `import()`.
        [`/functions/src/|/node_modules/(${ESM_ONLY_PACKAGES})/`]: ESBUILD_TRANSFORMER,
        ...iosPreset.transform,
      },
      transformIgnorePatterns: [
        `/node_modules/(?!${REACT_NATIVE_PACKAGES}|(${ESM_ONLY_PACKAGES})/)`,
        '/node_modules/react-native-reanimated/plugin/',
        '/node_modules/@react-native/babel-preset/',
      ],
      setupFiles: [`${SUPPORT_DIRECTORY}/ios-globals.js`],
      setupFilesAfterEnv: [`${SUPPORT_DIRECTORY}/setup.ts`, `${SUPPORT_DIRECTORY}/ios-setup.ts`],
    },
  ],
};
