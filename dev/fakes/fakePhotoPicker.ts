import type { PhotoPicker, PhotoResult } from '@app/mobile/src/services/photoPicker';

export interface FakePhotoPicker extends PhotoPicker {
  /** Sets the outcome of the next picks. Until then, the user cancels. */
  readonly setResult: (result: PhotoResult) => void;
}

export function createFakePhotoPicker(): FakePhotoPicker {
  let nextResult: PhotoResult = { status: 'canceled' };
  return {
    setResult: (result) => {
      nextResult = result;
    },
    pickPhoto: () => Promise.resolve(nextResult),
  };
}
