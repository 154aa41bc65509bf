import { notifyManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { SnapshotRenderer } from '../editors/plot3d/SnapshotRenderer';
import { useStorage } from '../storage/StorageProvider';
import { DOCUMENTS_QUERY_KEY } from './documentQueries';
import { ImageRenderer } from './ImageRenderer';
import { createThumbnailQueues, ThumbnailQueuesContext } from './thumbnailQueues';

// The default, `setTimeout`, would delay each query result by a frame.
notifyManager.setScheduler((callback) => queueMicrotask(callback));

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Queries read SQLite: they work offline, and an unused result is not worth its memory.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** Keeps the document queries current, and hosts the views that draw PNG images. */
export function DocumentsProvider({ children }: { readonly children: ReactNode }): ReactElement {
  const { documents } = useStorage();
  const [queryClient] = useState(createQueryClient);
  const [thumbnailQueues] = useState(createThumbnailQueues);

  useEffect(
    () =>
      documents.subscribeToChanges(
        () => void queryClient.invalidateQueries({ queryKey: [DOCUMENTS_QUERY_KEY] }),
      ),
    [documents, queryClient],
  );

  return (
    <QueryClientProvider client={queryClient}>
      <ThumbnailQueuesContext value={thumbnailQueues}>
        <SnapshotRenderer>
          <ImageRenderer>{children}</ImageRenderer>
        </SnapshotRenderer>
      </ThumbnailQueuesContext>
    </QueryClientProvider>
  );
}
