import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { getDownscaledSize, type PhotoPicker, type PhotoResult } from '../services/photoPicker';

const JPEG_QUALITY = 0.75;

/** Encoding the pixels again also drops the metadata, such as where the photo was taken. */
async function compressPhoto(uri: string): Promise<PhotoResult> {
  const context = ImageManipulator.manipulate(uri);
  // The picker may report a size of 0, so the size is read from the decoded image.
  const original = await context.renderAsync();
  const downscaled = await context.resize(getDownscaledSize(original)).renderAsync();
  const { base64, width, height } = await downscaled.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
    base64: true,
  });
  [context, original, downscaled].forEach((nativeObject) => nativeObject.release());

  if (!base64) throw new Error(`saveAsync returned no base64 data for uri (${uri})`);
  return { status: 'picked', dataUri: `data:image/jpeg;base64,${base64}`, size: { width, height } };
}

export const nativePhotoPicker: PhotoPicker = {
  pickPhoto: async (source) => {
    // The system's photo picker needs no permission.
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
      return { status: 'permissionDenied' };
    }

    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const asset = (await launchPicker({ mediaTypes: ['images'] })).assets?.[0];
    return asset === undefined ? { status: 'canceled' } : compressPhoto(asset.uri);
  },
};
