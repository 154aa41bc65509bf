import type { Viewport } from '@app/core/math/viewport';
import { findInsertionPlacement, getPhotoSize } from '@app/core/whiteboard/insertion';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '../../services/appServices';
import type { PhotoSource } from '../../services/photoPicker';
import { useStorage } from '../../storage/StorageProvider';
import { useToast } from '../../ui/Toast';
import { useWhiteboard } from './whiteboardContext';

/** Picks a photo, stores it as an asset, and puts it on the board inside `viewport`. */
export function usePhotoInsertion(viewport: Viewport): UseMutationResult<void, Error, PhotoSource> {
  const { photoPicker, createId } = useServices();
  const { assets } = useStorage();
  const { store, controller } = useWhiteboard();
  const showToast = useToast();

  async function insertPhoto(source: PhotoSource): Promise<void> {
    const photo = await photoPicker.pickPhoto(source);
    if (photo.status === 'permissionDenied') {
      showToast('To take a photo, allow camera access in your device’s settings.');
    }
    if (photo.status !== 'picked') return;

    const assetHash = await assets.saveAsset(photo.dataUri);
    const size = getPhotoSize(photo.size);
    const placement = findInsertionPlacement(store.getState().content.items, size, viewport);
    controller.saveItem({ kind: 'photo', id: createId(), assetHash, size, ...placement });
  }

  return useMutation({
    mutationFn: insertPhoto,
    onError: () => showToast('That picture couldn’t be added. Try another, or free up some space.'),
  });
}
