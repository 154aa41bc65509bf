import { ImageManipulator } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { nativePhotoPicker } from './nativePhotoPicker';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

function mockPickedImage(launchPicker, originalSize) {
  let size = originalSize;
  const saveAsync = async () => ({ ...size, base64: 'AAAA' });
  const context = {
    resize: (newSize) => {
      size = newSize;
      return context;
    },
    renderAsync: async () => ({ ...size, saveAsync, release: jest.fn() }),
    release: jest.fn(),
  };
  jest
    .mocked(launchPicker)
    .mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///a.heic' }] });
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
}

test.each([
  [
    { width: 3000, height: 4000 },
    { width: 1200, height: 1600 },
  ],
  [
    { width: 640, height: 480 },
    { width: 640, height: 480 },
  ],
])('delivers a photo of %j as a JPEG of %j', async (originalSize, size) => {
  mockPickedImage(launchImageLibraryAsync, originalSize);

  const result = await nativePhotoPicker.pickPhoto('library');

  expect(result).toEqual({ status: 'picked', dataUri: 'data:image/jpeg;base64,AAAA', size });
});

test('reports that the user cancelled', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await nativePhotoPicker.pickPhoto('library')).toEqual({ status: 'canceled' });
});

test.each([
  [true, 'picked'],
  [false, 'permissionDenied'],
])('with camera permission %s, taking a photo is %s', async (granted, status) => {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted });
  mockPickedImage(launchCameraAsync, { width: 640, height: 480 });

  expect(await nativePhotoPicker.pickPhoto('camera')).toMatchObject({ status });
});
