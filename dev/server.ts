import { randomUUID } from 'node:crypto';
import { buildServer } from '@app/server/src/buildServer';
import { parseConfig } from '@app/server/src/config';
import { createDatabase, createPool } from '@app/server/src/database/connection';
import { migrateDatabase } from '@app/server/src/database/migrate';
import type { ServerDependencies } from '@app/server/src/dependencies';
import { runUntilShutdown } from '@app/server/src/runUntilShutdown';
import { systemClock } from '@app/server/src/clock';
import cors from '@fastify/cors';
import * as z from 'zod';
import { DEV_SERVER_SETTINGS } from './backend/devSettings';
import { loadFakePurchases, registerFakeStoreRoutes } from './backend/fakeStoreRoutes';
import { ensureLocalDatabase, PostgresUnreachableError } from './backend/localDatabase';
import { createFakeStoreLedger } from './fakes/fakeStoreLedger';
import { createFakeStoreVerifier } from './fakes/fakeStoreVerifier';
import { loggingMailer } from './fakes/loggingMailer';

const devConfigSchema = z.object({
  LOG_LEVEL: z.string().default(DEV_SERVER_SETTINGS.logLevel),
  DEV_SERVER_HOST: z.string().default('127.0.0.1'),
  DEV_SERVER_PORT: z.coerce.number().int().default(3000),
  DEV_DATABASE_NAME: z.string().regex(/^\w+$/).default('geometry_dev'),
});

/** Only the browser preview needs CORS. */
const PREVIEW_CORS_OPTIONS = {
  origin: /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/,
  methods: ['GET', 'HEAD', 'POST', 'PUT', 'DELETE'],
  exposedHeaders: ['etag', 'retry-after'],
};

async function main(): Promise<void> {
  const config = parseConfig(devConfigSchema, process.env);
  const pool = createPool(await ensureLocalDatabase(config.DEV_DATABASE_NAME));
  await migrateDatabase(pool);

  const ledger = createFakeStoreLedger(systemClock, randomUUID, await loadFakePurchases(pool));
  const storeVerifier = createFakeStoreVerifier(ledger);
  const dependencies: ServerDependencies = {
    database: createDatabase(pool),
    storeVerifiers: { apple: storeVerifier, google: storeVerifier },
    mailer: loggingMailer,
    clock: systemClock,
    logStream: process.stdout,
    settings: { ...DEV_SERVER_SETTINGS, logLevel: config.LOG_LEVEL },
  };

  const server = await buildServer(dependencies);
  await server.register(cors, PREVIEW_CORS_OPTIONS);
  registerFakeStoreRoutes(server, dependencies, pool, ledger);
  const url = await server.listen({ host: config.DEV_SERVER_HOST, port: config.DEV_SERVER_PORT });
  console.log(`Dev server listening at ${url}`);
  await runUntilShutdown(server, pool, dependencies);
}

main().catch((error: unknown) => {
  if (!(error instanceof PostgresUnreachableError)) throw error;
  console.log(`${error.message} The app runs offline, without sync, purchases or feedback.`);
});
