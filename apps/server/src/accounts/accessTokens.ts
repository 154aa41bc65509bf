import { SECOND_MS } from '@app/core/common/durations';
import { subtle } from 'node:crypto';
import { ACCESS_TOKEN_LIFETIME_SECONDS } from '@app/core/api/limits';
import { jwtVerify, SignJWT } from 'jose';
import { ApiError } from '../http/apiError';
import type { ServerClock } from '../clock';

const MAX_CACHED_TOKEN_COUNT = 10_000;

/** The authenticated device, and the account that it belonged to when its token was issued. */
export interface Session {
  readonly accountId: string;
  readonly deviceId: string;
}

interface VerifiedToken {
  readonly session: Session;
  readonly expiryMs: number;
}

export interface AccessTokens {
  readonly issueToken: (session: Session) => Promise<string>;
  /** Rejects with `invalid-token` when `accessToken` is malformed, forged or expired. */
  readonly verifyToken: (accessToken: string) => Promise<Session>;
}

export function createInvalidTokenError(): ApiError {
  const message = 'The bearer token is missing, expired or no longer valid';
  return new ApiError({ code: 'invalid-token', message });
}

export async function createAccessTokens(
  secret: string,
  clock: ServerClock,
): Promise<AccessTokens> {
  const algorithm = { name: 'HMAC', hash: 'SHA-256' };
  const key = await subtle.importKey('raw', Buffer.from(secret), algorithm, false, [
    'sign',
    'verify',
  ]);
  // A device sends one token for 15 minutes, and each signature check costs a thread pool job.
  const verifiedTokens = new Map<string, VerifiedToken>();

  async function verifyAndCacheToken(accessToken: string): Promise<VerifiedToken> {
    const { payload } = await jwtVerify<Session>(accessToken, key, {
      algorithms: ['HS256'],
      currentDate: new Date(clock.getTimeMs()),
    }).catch(() => {
      throw createInvalidTokenError();
    });
    const { accountId, deviceId, exp: expirySeconds = 0 } = payload;
    const verifiedToken = { session: { accountId, deviceId }, expiryMs: expirySeconds * SECOND_MS };
    if (verifiedTokens.size >= MAX_CACHED_TOKEN_COUNT) verifiedTokens.clear();
    verifiedTokens.set(accessToken, verifiedToken);
    return verifiedToken;
  }

  return {
    issueToken: ({ accountId, deviceId }) =>
      new SignJWT({ accountId, deviceId })
        .setProtectedHeader({ alg: 'HS256' })
        .setExpirationTime(new Date(clock.getTimeMs() + ACCESS_TOKEN_LIFETIME_SECONDS * SECOND_MS))
        .sign(key),

    async verifyToken(accessToken) {
      const { session, expiryMs } =
        verifiedTokens.get(accessToken) ?? (await verifyAndCacheToken(accessToken));
      if (clock.getTimeMs() >= expiryMs) throw createInvalidTokenError();
      return session;
    },
  };
}
