import { parseDeployConfig } from './deploy-config';

const VALUES = {
  SHARE_BASE_URL: 'https://watch.example.com/v',
  MEDIA_BUCKET_URL: 'https://media.example.com/briefcast',
  MEDIA_BUCKET_REGION: 'us-east-1',
  MEDIA_ACCESS_KEY_ID: 'key',
  MEDIA_SECRET_ACCESS_KEY: 'secret',
  PUSH_GATEWAY_URL: '',
  PUSH_GATEWAY_SECRET: '',
  IOS_BUNDLE_ID: 'com.example.briefcast',
};

test('accepts a configuration without a push gateway', () => {
  expect(parseDeployConfig(VALUES)).toEqual(VALUES);
});

test('drops the line break that a secret file ends with', () => {
  expect(parseDeployConfig({ ...VALUES, MEDIA_SECRET_ACCESS_KEY: 'secret\n' })).toEqual(VALUES);
});

test('names every missing or invalid parameter', () => {
  const values = { ...VALUES, SHARE_BASE_URL: '', MEDIA_BUCKET_URL: 'media.example.com' };

  expect(() => parseDeployConfig(values)).toThrow(
    'SHARE_BASE_URL is not set; MEDIA_BUCKET_URL must be an http or https URL',
  );
});

test('requires the secret of a push gateway', () => {
  const values = { ...VALUES, PUSH_GATEWAY_URL: 'https://push.example.com' };

  expect(() => parseDeployConfig(values)).toThrow('PUSH_GATEWAY_SECRET is not set');
});
