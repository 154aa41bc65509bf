import { getDownscaledSize, type PhotoPicker } from '@app/mobile/src/services/photoPicker';

function pickImageFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.oncancel = () => resolve(undefined);
    input.onchange = () => resolve(input.files?.[0]);
    input.click();
  });
}

/** Opens a file dialog for both the library and the camera. */
export const browserPhotoPicker: PhotoPicker = {
  pickPhoto: async () => {
    const file = await pickImageFile();
    if (file === undefined) return { status: 'canceled' };

    const bitmap = await createImageBitmap(file);
    const size = getDownscaledSize(bitmap);
    const canvas = Object.assign(document.createElement('canvas'), size);
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, size.width, size.height);
    return { status: 'picked', dataUri: canvas.toDataURL('image/jpeg'), size };
  },
};
