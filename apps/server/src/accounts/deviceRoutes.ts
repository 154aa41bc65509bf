import { registrationSchema, tokenRequestSchema, tokenResponseSchema } from '@app/core/api/account';
import { ACCESS_TOKEN_LIFETIME_SECONDS } from '@app/core/api/limits';
import type { ServerDependencies } from '../dependencies';
import { consumeRateLimit } from '../http/rateLimits';
import { type ApiServer, ERROR_RESPONSES, NO_CONTENT_RESPONSES } from '../http/routes';
import type { AccessTokens } from './accessTokens';
import { authenticateDevice, registerAccount } from './devices';

export function registerDeviceRoutes(
  server: ApiServer,
  { database, clock }: ServerDependencies,
  accessTokens: AccessTokens,
): void {
  server.post(
    '/v1/accounts',
    {
      schema: {
        summary: 'Register an account and its first device',
        body: registrationSchema,
        response: NO_CONTENT_RESPONSES,
      },
    },
    async ({ body, ip }, reply) => {
      const requester = { accountId: body.accountId, address: ip };
      await consumeRateLimit(database, 'registration', requester, clock.getTimeMs());
      await registerAccount(database, body);
      return reply.code(204).send();
    },
  );

  server.post(
    '/v1/tokens',
    {
      schema: {
        summary: 'Exchange a device secret for an access token',
        body: tokenRequestSchema,
        response: { 200: tokenResponseSchema, ...ERROR_RESPONSES },
      },
    },
    async ({ body }) => {
      const session = await authenticateDevice(database, body.deviceSecret);
      const accessToken = await accessTokens.issueToken(session);
      return { accessToken, expiresInSeconds: ACCESS_TOKEN_LIFETIME_SECONDS };
    },
  );
}
