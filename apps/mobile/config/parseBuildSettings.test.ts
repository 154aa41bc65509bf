import { parseBuildSettings } from './parseBuildSettings';

const ENVIRONMENT = {
  SERVER_URL: 'https://api.example.com/',
  TERMS_URL: 'https://example.com/terms/',
  PRIVACY_URL: 'https://example.com/privacy',
};

test('removes the trailing slash of the server address only', () => {
  expect(parseBuildSettings(ENVIRONMENT)).toEqual({
    serverUrl: 'https://api.example.com',
    legalUrls: { terms: 'https://example.com/terms/', privacy: 'https://example.com/privacy' },
  });
});

test('requires nothing for a build without a server', () => {
  expect(parseBuildSettings({})).toEqual({});
});

test.each(['TERMS_URL', 'PRIVACY_URL'])('requires %s for a build with a server', (name) => {
  expect(() => parseBuildSettings({ ...ENVIRONMENT, [name]: undefined })).toThrow(name);
});

test.each(Object.keys(ENVIRONMENT))('rejects a %s without HTTPS', (name) => {
  expect(() => parseBuildSettings({ ...ENVIRONMENT, [name]: 'http://example.com' })).toThrow(name);
});
