import type { DocumentSummary } from '@app/core/document/documentSummary';
import type { Viewport } from '@app/core/math/viewport';
import { createPhotoItem, findMediaPlacement } from '@app/core/whiteboard/insertion';
import type { MediaItem } from '@app/core/whiteboard/item';
import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../services/appServices';
import type { PhotoSource } from '../../services/photoPicker';
import { useStorage } from '../../storage/StorageProvider';
import { useToast } from '../../ui/Toast';
import { useFigureFactory } from './figures/useFigureFactory';
import { useWhiteboard } from './whiteboardContext';

interface Insertion {
  readonly insertPhoto: (source: PhotoSource) => void;
  readonly insertFigure: (document: DocumentSummary) => void;
  readonly isPending: boolean;
}

/** Puts photos and figures on a free part of the board, inside `viewport` if it has one. */
export function useInsertion(viewport: Viewport): Insertion {
  const { photoPicker, createId } = useServices();
  const { assets, documents } = useStorage();
  const { store, controller } = useWhiteboard();
  const { createFigure } = useFigureFactory();
  const showToast = useToast();

  async function pickPhoto(source: PhotoSource): Promise<MediaItem | undefined> {
    const photo = await photoPicker.pickPhoto(source);
    if (photo.status === 'permissionDenied') {
      showToast('To take a photo, allow camera access in your device’s settings.');
    }
    if (photo.status !== 'picked') return undefined;
    return createPhotoItem(createId(), await assets.saveAsset(photo.dataUri), photo.size);
  }

  function insertItem(item: MediaItem | undefined): void {
    if (item === undefined) return;
    const { content, view } = store.getState();
    const { placement, panDistance } = findMediaPlacement(content.items, item.size, viewport);
    store.setView({ ...view, centerY: view.centerY + panDistance });
    controller.saveItem({ ...item, ...placement });
  }

  const photoMutation = useMutation({
    mutationFn: pickPhoto,
    onError: () => showToast('That picture couldn’t be added. Try another, or free up some space.'),
  });
  const figureMutation = useMutation({
    mutationFn: async ({ id, title }: DocumentSummary) =>
      createFigure(title, await documents.readBodyText(id)),
    onError: () =>
      showToast('That document couldn’t be added. Check that it opens in the Library.'),
  });

  // A callback that is passed to `mutate` is dropped on unmount, so a closed board is never edited.
  return {
    insertPhoto: (source) => photoMutation.mutate(source, { onSuccess: insertItem }),
    insertFigure: (document) => figureMutation.mutate(document, { onSuccess: insertItem }),
    isPending: photoMutation.isPending || figureMutation.isPending,
  };
}
