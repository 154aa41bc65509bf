import { parseConfig, serverConfigSchema } from './config';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://geometry@127.0.0.1/geometry',
  ACCESS_TOKEN_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtps://127.0.0.1',
  MAIL_FROM_ADDRESS: 'app@example.com',
  SUPPORT_ADDRESS: 'support@example.com',
  APPLE_BUNDLE_ID: 'com.example.geometry',
  APPLE_APP_ID: '1234',
  APPLE_ISSUER_ID: 'issuer',
  APPLE_KEY_ID: 'key',
  APPLE_PRIVATE_KEY_PATH: 'apple.p8',
  APPLE_ROOT_CERTIFICATE_PATHS: 'g2.cer, g3.cer',
  GOOGLE_PACKAGE_NAME: 'com.example.geometry',
  GOOGLE_SERVICE_ACCOUNT_KEY_PATH: 'google.json',
  GOOGLE_PUSH_AUDIENCE: 'geometry-server',
  GOOGLE_PUSH_EMAIL: 'push@example.com',
};

const parseVariables = (changes) =>
  parseConfig(serverConfigSchema, { ...REQUIRED_VARIABLES, ...changes });

test('parses numbers and lists', () => {
  expect(parseVariables({ PORT: '8080' })).toMatchObject({
    PORT: 8080,
    APPLE_ROOT_CERTIFICATE_PATHS: ['g2.cer', 'g3.cer'],
    TRUSTED_PROXIES: [],
  });
});

test.each(Object.keys(REQUIRED_VARIABLES))('%s has no default', (name) => {
  expect(() => parseVariables({ [name]: undefined })).toThrow(name);
});

test.each([
  ['ACCESS_TOKEN_SECRET', 'hunter2'],
  ['DATABASE_URL', 'mysql://geometry:hunter2@127.0.0.1/geometry'],
])('names an invalid %s without its value', (name, value) => {
  expect(() => parseVariables({ [name]: value })).toThrow(name);
  expect(() => parseVariables({ [name]: value })).not.toThrow('hunter2');
});
