import { MINUTE_MS } from '@app/core/common/durations';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import { fastify } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { createAccessTokens } from './accounts/accessTokens';
import { registerAccountRoutes } from './accounts/accountRoutes';
import { registerDeviceRoutes } from './accounts/deviceRoutes';
import { registerLinkRoutes } from './accounts/linkRoutes';
import { registerNotificationRoutes, registerPurchaseRoutes } from './billing/billingRoutes';
import type { ServerDependencies } from './dependencies';
import { registerFeedbackRoutes } from './feedback/feedbackRoutes';
import { handleError } from './http/apiError';
import { requireAccessToken } from './http/authentication';
import { createLogOptions } from './http/logging';
import { registerOperationRoutes } from './http/operationRoutes';
import { createRateLimitError } from './http/rateLimits';
import type { ApiServer } from './http/routes';
import { registerAssetRoutes } from './sync/assetRoutes';
import { registerDocumentReadRoutes } from './sync/documentReadRoutes';
import { registerDocumentWriteRoutes } from './sync/documentWriteRoutes';

/** The two upload routes raise this limit. */
const DEFAULT_BODY_LIMIT_BYTES = 128 * 1024;
/** Limits inactivity, not duration, so that a large upload on a slow link completes. */
const IDLE_SOCKET_TIMEOUT_MS = MINUTE_MS;

export async function buildServer(dependencies: ServerDependencies): Promise<ApiServer> {
  const { settings, clock } = dependencies;
  const server = fastify({
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    connectionTimeout: IDLE_SOCKET_TIMEOUT_MS,
    exposeHeadRoutes: false,
    trustProxy: settings.trustedProxies,
    ...createLogOptions(dependencies),
  }).withTypeProvider<ZodTypeProvider>();

  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(handleError);
  server.addHook('onSend', (_request, reply, _payload, done) => {
    // URLs do not name the account or epoch, so a phone's HTTP cache must not reuse a response.
    reply.header('cache-control', 'no-store');
    // A connection kept alive during shutdown would delay it until the keep-alive timeout.
    if (!server.server.listening) reply.header('connection', 'close');
    done();
  });
  await server.register(rateLimit, {
    max: settings.maxRequestsPerMinute,
    timeWindow: MINUTE_MS,
    errorResponseBuilder: (_request, { ttl }) => createRateLimitError(ttl),
  });
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Cloud API', version: '1' },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    },
    exposeHeadRoutes: true,
    transform: jsonSchemaTransform,
  });

  const accessTokens = await createAccessTokens(settings.accessTokenSecret, clock);
  registerOperationRoutes(server, dependencies);
  registerDeviceRoutes(server, dependencies, accessTokens);
  registerNotificationRoutes(server, dependencies);
  server.register((scope: ApiServer, _options, done) => {
    requireAccessToken(scope, accessTokens);
    registerAccountRoutes(scope, dependencies);
    registerLinkRoutes(scope, dependencies);
    registerPurchaseRoutes(scope, dependencies);
    registerDocumentReadRoutes(scope, dependencies);
    registerDocumentWriteRoutes(scope, dependencies);
    registerAssetRoutes(scope, dependencies);
    registerFeedbackRoutes(scope, dependencies);
    done();
  });
  return server;
}
