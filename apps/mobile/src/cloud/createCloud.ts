import {
  createAccountSession,
  type AccountSession,
  type SessionDependencies,
} from '@app/core/api/client/accountSession';
import { createApiClient, type ApiClient } from '@app/core/api/client/apiClient';
import type { Clock } from '@app/core/common/clock';
import { createEditorRegistry, type EditorRegistry } from '@app/core/sync/editorRegistry';
import { createHttpCloudStorage } from '@app/core/sync/httpCloudStorage';
import { createSyncEngine, type SyncEngine } from '@app/core/sync/syncEngine';
import type { SyncRepository } from '@app/core/sync/syncRepository';

export interface Cloud {
  readonly session: AccountSession;
  readonly api: ApiClient;
  readonly sync: SyncEngine;
  /** Code that reads a body and later saves it must be registered here in between. */
  readonly editors: EditorRegistry;
}

export function createCloud(
  services: SessionDependencies & { readonly clock: Clock },
  repository: SyncRepository,
): Cloud {
  const session = createAccountSession(services);
  const editors = createEditorRegistry();
  const sync = createSyncEngine({
    session,
    editors,
    repository,
    openCloudStorage: (syncEpoch) => createHttpCloudStorage(session.sendRequest, syncEpoch),
    clock: services.clock,
    createId: services.createId,
  });
  return { session, api: createApiClient(session.sendRequest), sync, editors };
}
