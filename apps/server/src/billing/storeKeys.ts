import { createPrivateKey } from 'node:crypto';
import { parseJson } from '@app/core/common/parseJson';
import * as z from 'zod';

// Both store libraries first use a key for a purchase, which is after the user has paid. These
// functions make an unusable key fail at start instead. Their errors never quote the key.

const serviceAccountSchema = z.object({ client_email: z.email(), private_key: z.string() });

/** Returns undefined when `pem` is not a private key. */
function getKeyType(pem: string): string | undefined {
  try {
    return createPrivateKey(pem).asymmetricKeyType;
  } catch {
    return undefined;
  }
}

export function parseAppleKey(fileText: string): string {
  if (getKeyType(fileText) !== 'ec') {
    throw new Error('APPLE_PRIVATE_KEY_PATH must name an EC private key in PEM format');
  }
  return fileText;
}

export function parseGoogleKey(fileText: string): { email: string; key: string } {
  const account = serviceAccountSchema.safeParse(parseJson(fileText)).data;
  if (!account || getKeyType(account.private_key) !== 'rsa') {
    throw new Error("GOOGLE_SERVICE_ACCOUNT_KEY_PATH must name a service account's JSON key");
  }
  return { email: account.client_email, key: account.private_key };
}
