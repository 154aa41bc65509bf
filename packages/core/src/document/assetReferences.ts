const ASSET_HASH_PREFIX = '"assetHash":"';
const ASSET_HASH_LENGTH = 64;

/**
 * Returns the distinct values of the `assetHash` properties in a serialized body. It searches the
 * text, so that an unreadable or newer document keeps its images too. JSON escapes the quotes in
 * user text, which therefore cannot match.
 */
export function findAssetHashes(bodyText: string): string[] {
  const hashes = new Set<string>();
  let prefixIndex = bodyText.indexOf(ASSET_HASH_PREFIX);
  while (prefixIndex !== -1) {
    const hashIndex = prefixIndex + ASSET_HASH_PREFIX.length;
    hashes.add(bodyText.slice(hashIndex, hashIndex + ASSET_HASH_LENGTH));
    prefixIndex = bodyText.indexOf(ASSET_HASH_PREFIX, hashIndex);
  }
  return [...hashes];
}
