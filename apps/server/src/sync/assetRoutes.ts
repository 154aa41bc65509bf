import { cloudAssetSchema } from '@app/core/api/assets';
import { hex256Schema } from '@app/core/api/fields';
import { MAX_UPLOAD_BYTE_COUNT } from '@app/core/api/limits';
import * as z from 'zod';
import { requireSessionAccount } from '../accounts/accountAccess';
import type { ServerDependencies } from '../dependencies';
import { type ApiServer, ERROR_RESPONSES, NO_CONTENT_RESPONSES } from '../http/routes';
import { loadAssetDataUri, putAsset } from './assets';
import { assertEpoch, epochHeadersSchema } from './epochs';

const ASSET_REQUEST = { params: z.object({ hash: hex256Schema }), headers: epochHeadersSchema };

export function registerAssetRoutes(server: ApiServer, dependencies: ServerDependencies): void {
  const { database } = dependencies;

  server.put(
    '/v1/assets/:hash',
    {
      bodyLimit: MAX_UPLOAD_BYTE_COUNT,
      schema: {
        summary: 'Upload an image',
        ...ASSET_REQUEST,
        body: cloudAssetSchema,
        response: NO_CONTENT_RESPONSES,
      },
    },
    async ({ session, params, headers, body }, reply) => {
      const syncEpoch = headers['sync-epoch'];
      await putAsset(dependencies, { ...body, session, syncEpoch, hash: params.hash });
      return reply.code(204).send();
    },
  );

  server.get(
    '/v1/assets/:hash',
    {
      schema: {
        summary: 'Download an image',
        ...ASSET_REQUEST,
        response: { 200: cloudAssetSchema, ...ERROR_RESPONSES },
      },
    },
    async ({ session, params, headers }) => {
      assertEpoch(await requireSessionAccount(database, session), headers['sync-epoch']);
      return { dataUri: await loadAssetDataUri(database, session.accountId, params.hash) };
    },
  );
}
