import { createStore } from 'zustand/vanilla';
import type { CreateId } from '../../common/id';
import { createTaskQueue } from '../../common/taskQueue';
import type { ReadonlyStore } from '../../editor/editorStore';
import { registrationSchema, type Registration } from '../account';
import type { ApiResult } from './apiRequest';

const IDENTITY_KEY = 'identity';
const DEVICE_SECRET_BYTE_COUNT = 32;

/** Encrypted storage that a backup does not carry to another device. */
export interface SecureStorage {
  /** Resolves to null when `key` has no value. Rejects when the storage is locked or fails. */
  readonly readValue: (key: string) => Promise<string | null>;
  readonly writeValue: (key: string, value: string) => Promise<void>;
}

export interface IdentityDependencies {
  readonly secureStorage: SecureStorage;
  /** Must be cryptographically secure. */
  readonly createRandomBytes: (byteCount: number) => Uint8Array;
  readonly createId: CreateId;
}

type IdentityResult = Promise<ApiResult<Registration>>;

/** Its state is undefined until an identity has been read from or written to secure storage. */
export interface IdentityStore extends ReadonlyStore<Registration | undefined> {
  /** Generates an identity only when none is stored, never after a failed read. */
  readonly loadIdentity: () => IdentityResult;
  /** Keeps the device secret. */
  readonly setAccountId: (accountId: string) => IdentityResult;
  readonly replaceIdentity: () => IdentityResult;
  /** Returns true once for each generated identity, which the server cannot know yet. */
  readonly consumeNewIdentityFlag: () => boolean;
}

export function createIdentityStore({
  secureStorage,
  createRandomBytes,
  createId,
}: IdentityDependencies): IdentityStore {
  const { setState, ...store } = createStore<Registration | undefined>(() => undefined);
  const enqueueTask = createTaskQueue();
  let isIdentityNew = false;

  async function writeIdentity(identity: Registration): Promise<Registration> {
    await secureStorage.writeValue(IDENTITY_KEY, JSON.stringify(identity));
    return identity;
  }

  function writeNewIdentity(): Promise<Registration> {
    const bytes = createRandomBytes(DEVICE_SECRET_BYTE_COUNT);
    const deviceSecret = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
    isIdentityNew = true;
    return writeIdentity({ accountId: createId(), deviceSecret });
  }

  async function readIdentity(): Promise<Registration> {
    const loadedIdentity = store.getState();
    if (loadedIdentity) return loadedIdentity;

    const text = await secureStorage.readValue(IDENTITY_KEY);
    return text === null ? writeNewIdentity() : registrationSchema.parse(JSON.parse(text));
  }

  function publishIdentity(getIdentity: () => Promise<Registration>): IdentityResult {
    return enqueueTask(async () => {
      try {
        const identity = await getIdentity();
        setState(identity, true);
        return { ok: true, value: identity };
      } catch {
        return { ok: false, error: { code: 'identity-unavailable' } };
      }
    });
  }

  return {
    ...store,
    loadIdentity: () => publishIdentity(readIdentity),
    replaceIdentity: () => publishIdentity(writeNewIdentity),
    consumeNewIdentityFlag: () => {
      const wasIdentityNew = isIdentityNew;
      isIdentityNew = false;
      return wasIdentityNew;
    },
    setAccountId: (accountId) =>
      publishIdentity(async () => {
        const identity = await readIdentity();
        if (identity.accountId === accountId) return identity;
        return writeIdentity({ ...identity, accountId });
      }),
  };
}
