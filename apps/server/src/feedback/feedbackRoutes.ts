import { feedbackSchema } from '@app/core/api/feedback';
import * as z from 'zod';
import { requireSessionAccount } from '../accounts/accountAccess';
import type { ServerDependencies } from '../dependencies';
import { getRequester } from '../http/authentication';
import { type ApiServer, ERROR_RESPONSES } from '../http/routes';
import { acceptFeedback } from './feedback';

export function registerFeedbackRoutes(server: ApiServer, dependencies: ServerDependencies): void {
  server.post(
    '/v1/feedback',
    {
      schema: {
        summary: 'Queue a message for the support inbox',
        body: feedbackSchema,
        response: { 202: z.undefined(), ...ERROR_RESPONSES },
      },
    },
    async (request, reply) => {
      await requireSessionAccount(dependencies.database, request.session);
      await acceptFeedback(dependencies, getRequester(request), request.body);
      return reply.code(202).send();
    },
  );
}
