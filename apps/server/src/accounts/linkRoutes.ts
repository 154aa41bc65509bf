import { accountSchema } from '@app/core/api/account';
import { type LinkCredential, linkCredentialSchema, linkPreviewSchema } from '@app/core/api/link';
import type { FastifyRequest } from 'fastify';
import type { ServerDependencies } from '../dependencies';
import { getRequester } from '../http/authentication';
import { consumeRateLimit } from '../http/rateLimits';
import { type ApiServer, ERROR_RESPONSES } from '../http/routes';
import { requireSessionAccount } from './accountAccess';
import { loadAccount } from './accounts';
import { linkDevice, resolveLinkCredential } from './link';

export function registerLinkRoutes(server: ApiServer, dependencies: ServerDependencies): void {
  const { database, clock } = dependencies;

  async function resolveTargetAccountId(
    request: FastifyRequest<{ Body: LinkCredential }>,
  ): Promise<string> {
    await requireSessionAccount(database, request.session);
    await consumeRateLimit(database, 'link', getRequester(request), clock.getTimeMs());
    return resolveLinkCredential(dependencies, request.session, request.body);
  }

  server.post(
    '/v1/link/preview',
    {
      schema: {
        summary: 'Describe the account of a purchase or recovery code, without joining it',
        body: linkCredentialSchema,
        response: { 200: linkPreviewSchema, ...ERROR_RESPONSES },
      },
    },
    async (request) => {
      const accountId = await resolveTargetAccountId(request);
      const { entitlement, documentCount } = await loadAccount(dependencies, accountId);
      return { accountId, entitlement, documentCount };
    },
  );

  server.post(
    '/v1/link',
    {
      schema: {
        summary: 'Move this device to the account of a purchase or recovery code',
        body: linkCredentialSchema,
        response: { 200: accountSchema, ...ERROR_RESPONSES },
      },
    },
    async (request) => {
      const accountId = await resolveTargetAccountId(request);
      await linkDevice(dependencies, request.session, accountId);
      return loadAccount(dependencies, accountId);
    },
  );
}
