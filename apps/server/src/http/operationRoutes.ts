import { sql } from 'kysely';
import * as z from 'zod';
import type { ServerDependencies } from '../dependencies';
import { ApiError } from './apiError';
import { type ApiServer, ERROR_RESPONSES } from './routes';

const healthSchema = z.object({ status: z.literal('ok') });

export function registerOperationRoutes(server: ApiServer, { database }: ServerDependencies): void {
  server.get(
    '/health',
    {
      logLevel: 'warn',
      config: { rateLimit: false },
      schema: {
        summary: 'Check that this instance can query the database',
        response: { 200: healthSchema, ...ERROR_RESPONSES },
      },
    },
    async (request) => {
      try {
        await sql`select 1`.execute(database);
        return { status: 'ok' as const };
      } catch (error) {
        request.log.error({ err: error }, 'health query failed');
        throw new ApiError({ code: 'service-unavailable', message: 'The database is unreachable' });
      }
    },
  );

  server.get('/openapi.json', { schema: { hide: true } }, () => server.swagger());
}
