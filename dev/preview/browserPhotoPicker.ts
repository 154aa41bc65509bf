import { getDownscaledSize, type PhotoPicker } from '@app/mobile/src/services/photoPicker';
import { openFileDialog } from './openFileDialog';

/** Opens a file dialog for both the library and the camera. */
export const browserPhotoPicker: PhotoPicker = {
  pickPhoto: async () => {
    const file = await openFileDialog('image/*');
    if (file === undefined) return { status: 'canceled' };

    const bitmap = await createImageBitmap(file);
    const size = getDownscaledSize(bitmap);
    const canvas = Object.assign(document.createElement('canvas'), size);
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, size.width, size.height);
    return { status: 'picked', dataUri: canvas.toDataURL('image/jpeg'), size };
  },
};
