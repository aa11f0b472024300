import { parseReleaseConfig } from './release-config';

const completeConfig = {
  BRIEFCAST_FIREBASE_API_KEY: 'key',
  BRIEFCAST_FIREBASE_PROJECT_ID: 'project',
  BRIEFCAST_FIREBASE_APP_ID: 'app',
  BRIEFCAST_SHARE_BASE_URL: 'https://example.com/share',
  BRIEFCAST_TERMS_URL: 'https://example.com/terms',
  BRIEFCAST_PRIVACY_URL: 'https://example.com/privacy',
};

test('accepts a complete configuration', () => {
  expect(parseReleaseConfig(completeConfig)).toEqual(completeConfig);
});

test.each([undefined, ''])('names a variable whose value is %p', (value) => {
  expect(() => parseReleaseConfig({ ...completeConfig, BRIEFCAST_TERMS_URL: value })).toThrow(
    'BRIEFCAST_TERMS_URL is missing',
  );
});

test('refuses a share address without TLS', () => {
  const config = { ...completeConfig, BRIEFCAST_SHARE_BASE_URL: 'http://example.com' };
  expect(() => parseReleaseConfig(config)).toThrow('BRIEFCAST_SHARE_BASE_URL must be an https URL');
});
