import type { FastifyRequest } from 'fastify';
import type { AccessTokens, Session } from '../accounts/accessTokens';
import type { Requester } from './rateLimits';
import type { ApiServer } from './routes';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on routes in a scope that calls `requireAccessToken`. */
    session: Session;
  }
}

/** Returns an empty string when the request has no bearer token. */
export function getBearerToken(request: FastifyRequest): string {
  return /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

export function getRequester(request: FastifyRequest): Requester {
  return { accountId: request.session.accountId, address: request.ip };
}

/** Authenticates every route of `scope` after its rate limit and before its body is read. */
export function requireAccessToken(scope: ApiServer, accessTokens: AccessTokens): void {
  scope.decorateRequest('session');
  scope.addHook('preParsing', async (request) => {
    request.session = await accessTokens.verifyToken(getBearerToken(request));
  });
  scope.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ accessToken: [] }] };
  });
}
