import {
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
  LogController,
} from 'fastify';
import type { ServerDependencies } from '../dependencies';

/** Logs one line per request, on completion. Headers and bodies are never logged. */
class AccessLogController extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const { method, url, ip } = request;
    const { statusCode, elapsedTime: durationMs } = reply;
    const accountId = request.session?.accountId;
    const entry = { method, url, ip, accountId, statusCode, durationMs };
    if (error) request.log.error({ ...entry, err: error }, 'response failed');
    else request.log.info(entry, 'request completed');
  }
}

export function createLogOptions({
  settings,
  logStream,
}: ServerDependencies): Pick<FastifyServerOptions, 'logger' | 'logController'> {
  return {
    logController: new AccessLogController(),
    logger: {
      level: settings.logLevel,
      stream: logStream,
      serializers: {
        // Other properties, such as a PostgreSQL error's `detail`, can quote users' data.
        err: ({ name, code, message, stack = '' }) => ({ type: name, code, message, stack }),
      },
    },
  };
}
