import { generateKeyPairSync } from 'node:crypto';
import { parseAppleKey, parseGoogleKey } from './storeKeys';

const exportPem = ({ privateKey }) => privateKey.export({ type: 'pkcs8', format: 'pem' });

const EC_KEY = exportPem(generateKeyPairSync('ec', { namedCurve: 'P-256' }));
const RSA_KEY = exportPem(generateKeyPairSync('rsa', { modulusLength: 2048 }));
const EMAIL = 'server@example.com';

const createGoogleKeyFile = (key) => JSON.stringify({ client_email: EMAIL, private_key: key });

test('accepts an EC key for the App Store', () => {
  expect(parseAppleKey(EC_KEY)).toBe(EC_KEY);
});

test.each([
  ['a truncated key', EC_KEY.slice(0, 100)],
  ['an RSA key', RSA_KEY],
])('names the App Store variable for %s', (_description, fileText) => {
  expect(() => parseAppleKey(fileText)).toThrow('APPLE_PRIVATE_KEY_PATH');
});

test("reads a Google service account's email and key", () => {
  expect(parseGoogleKey(createGoogleKeyFile(RSA_KEY))).toEqual({ email: EMAIL, key: RSA_KEY });
});

test.each([
  ['a key without its JSON', RSA_KEY],
  ['a truncated key', createGoogleKeyFile(RSA_KEY.slice(0, 100))],
])('names the Google Play variable for %s', (_description, fileText) => {
  expect(() => parseGoogleKey(fileText)).toThrow('GOOGLE_SERVICE_ACCOUNT_KEY_PATH');
});
