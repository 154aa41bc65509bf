import type { CacheRepository } from '../storage/cacheRepository';

interface ThumbnailVersion {
  readonly documentId: string;
  readonly bodyRevision: number;
  readonly isDark: boolean;
}

function getCacheKey(documentId: string, isDark: boolean): string {
  return `thumbnail:${documentId}:${isDark ? 'dark' : 'light'}`;
}

/** Resolves to a PNG file in base64, or to undefined when none of that revision is stored. */
export async function readThumbnail(
  cache: CacheRepository,
  { documentId, bodyRevision, isDark }: ThumbnailVersion,
): Promise<string | undefined> {
  const key = getCacheKey(documentId, isDark);
  const [storedRevision, base64] = (await cache.readEntries([key])).get(key)?.split(':') ?? [];
  return Number(storedRevision) === bodyRevision ? base64 : undefined;
}

/** Replaces the thumbnail of any earlier revision. */
export function writeThumbnail(
  cache: CacheRepository,
  { documentId, bodyRevision, isDark }: ThumbnailVersion,
  base64: string,
): Promise<void> {
  return cache.writeEntry(getCacheKey(documentId, isDark), `${bodyRevision}:${base64}`);
}

export function deleteThumbnails(cache: CacheRepository, documentId: string): Promise<void> {
  return cache.deleteEntries([getCacheKey(documentId, false), getCacheKey(documentId, true)]);
}
