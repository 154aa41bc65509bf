import { accountSchema } from '@app/core/api/account';
import { recoveryCodeResponseSchema } from '@app/core/api/recoveryCode';
import type { ServerDependencies } from '../dependencies';
import { type ApiServer, ERROR_RESPONSES, NO_CONTENT_RESPONSES } from '../http/routes';
import { requireSessionAccount } from './accountAccess';
import { deleteAccount, deleteCloudData, loadAccount, replaceRecoveryCode } from './accounts';

export function registerAccountRoutes(server: ApiServer, dependencies: ServerDependencies): void {
  const { database } = dependencies;

  server.get(
    '/v1/account',
    {
      schema: {
        summary: 'Read the entitlement, sync epoch and storage used',
        response: { 200: accountSchema, ...ERROR_RESPONSES },
      },
    },
    async ({ session }) => {
      await requireSessionAccount(database, session);
      return loadAccount(dependencies, session.accountId);
    },
  );

  server.delete(
    '/v1/account',
    { schema: { summary: 'Delete the account and all its data', response: NO_CONTENT_RESPONSES } },
    async ({ session }, reply) => {
      await deleteAccount(database, session);
      return reply.code(204).send();
    },
  );

  server.delete(
    '/v1/account/cloud-data',
    {
      schema: {
        summary: 'Delete every cloud copy, without tombstones, and turn sync off on all devices',
        response: { 200: accountSchema, ...ERROR_RESPONSES },
      },
    },
    async ({ session }) => {
      await deleteCloudData(dependencies, session);
      return loadAccount(dependencies, session.accountId);
    },
  );

  server.post(
    '/v1/account/recovery-code',
    {
      schema: {
        summary: 'Create a recovery code, replacing the previous one',
        response: { 200: recoveryCodeResponseSchema, ...ERROR_RESPONSES },
      },
    },
    async ({ session }) => {
      await requireSessionAccount(database, session);
      return { recoveryCode: await replaceRecoveryCode(database, session.accountId) };
    },
  );
}
