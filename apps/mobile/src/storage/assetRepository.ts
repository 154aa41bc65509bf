import type { SqlDatabase } from './sqlDatabase';

/** Resolves to the SHA-256 digest of `text` in UTF-8, as lower-case hexadecimal. */
export type ComputeSha256 = (text: string) => Promise<string>;

/** Immutable images. An asset is a `data:` URI, keyed by the SHA-256 hash of that text. */
export interface AssetRepository {
  /** Resolves to the hash, which content stores in a property named `assetHash`. */
  readonly saveAsset: (dataUri: string) => Promise<string>;
  /** Resolves to the data URIs by hash, without the hashes that are not stored. */
  readonly readAssets: (hashes: readonly string[]) => Promise<ReadonlyMap<string, string>>;
  /** Must not run while an editor is open: its undo history may refer to an unsaved asset. */
  readonly deleteUnreferencedAssets: () => Promise<void>;
}

export function createAssetRepository(
  database: SqlDatabase,
  computeSha256: ComputeSha256,
): AssetRepository {
  return {
    saveAsset: async (dataUri) => {
      const hash = await computeSha256(dataUri);
      await database.runStatement('INSERT OR IGNORE INTO assets (hash, data_uri) VALUES (?, ?)', [
        hash,
        dataUri,
      ]);
      return hash;
    },
    readAssets: async (hashes) => {
      if (hashes.length === 0) return new Map();

      const rows = await database.queryRows<{ hash: string; dataUri: string }>(
        `SELECT hash, data_uri AS dataUri
         FROM assets WHERE hash IN (SELECT value FROM json_each(?))`,
        [JSON.stringify(hashes)],
      );
      return new Map(rows.map(({ hash, dataUri }) => [hash, dataUri]));
    },
    deleteUnreferencedAssets: async () => {
      await database.runStatement(
        `DELETE FROM assets WHERE hash NOT IN (
           SELECT value FROM document_bodies, json_each(asset_hashes)
           UNION SELECT value FROM deleted_documents, json_each(asset_hashes)
           UNION SELECT value FROM sync_writes, json_each(asset_hashes)
           UNION SELECT value FROM sync_conflicts, json_each(asset_hashes)
         )`,
      );
    },
  };
}
