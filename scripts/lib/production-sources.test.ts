import { assertProductionSources } from './production-sources';

test.each([
  'dev/logins.ts',
  'tests/support/cleanup.ts',
  'node_modules/@dev-plugins/react-query/a.js',
])('rejects a bundle that contains %s', (sourcePath) => {
  expect(() => assertProductionSources('app', ['domain/limits.ts', sourcePath])).toThrow(
    sourcePath,
  );
});

test('rejects source paths that are not relative to the project directory', () => {
  expect(() => assertProductionSources('app', ['/project/domain/limits.ts'])).toThrow('domain/');
});
