import { toPngDataUri } from '@app/core/document/dataUri';
import type { DocumentSummary } from '@app/core/document/documentSummary';
import { parseDocument } from '@app/core/document/parseDocument';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useStorage } from '../storage/StorageProvider';
import { useTheme } from '../theme/useTheme';
import { readThumbnail, writeThumbnail } from './thumbnailCache';
import { useThumbnailQueues } from './thumbnailQueues';
import { usePictureRenderer } from './usePictureRenderer';

/**
 * Returns a `data:` URI, or undefined while there is no picture. A thumbnail is drawn when it is
 * first shown after a change, never as a part of saving.
 */
export function useThumbnail({
  id: documentId,
  bodyRevision,
}: DocumentSummary): string | undefined {
  const { documents, cache } = useStorage();
  const { renderPng } = usePictureRenderer();
  const { enqueueRead, enqueueDrawing } = useThumbnailQueues();
  const theme = useTheme().scene;
  const version = { documentId, bodyRevision, isDark: theme.isDark };

  async function drawThumbnail(): Promise<string | null> {
    const body = parseDocument(await documents.readBodyText(documentId));
    if (!body.ok) return null;

    const base64 = await renderPng({ body: body.value, purpose: 'thumbnail', theme });
    await writeThumbnail(cache, version, base64);
    return base64;
  }

  const { data: base64 } = useQuery({
    queryKey: ['thumbnail', version] as const,
    // `signal` is aborted when the card scrolls out of view before its turn.
    queryFn: async ({ signal }) =>
      (await enqueueRead(async () => (signal.aborted ? null : readThumbnail(cache, version)))) ??
      enqueueDrawing(async () => (signal.aborted ? null : drawThumbnail())),
    placeholderData: (previousBase64, previousQuery) =>
      previousQuery?.queryKey[1].documentId === documentId ? previousBase64 : undefined,
    enabled: useIsFocused(),
  });

  return base64 ? toPngDataUri(base64) : undefined;
}
