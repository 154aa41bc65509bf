import type { Size } from '@app/core/math/viewport';

/** Keeps a photographed page readable, at a few hundred kilobytes. */
const MAX_PHOTO_SIDE_PX = 1600;

export type PhotoSource = 'library' | 'camera';

export type PhotoResult =
  | { readonly status: 'picked'; readonly dataUri: string; readonly size: Size }
  | { readonly status: 'canceled' | 'permissionDenied' };

export interface PhotoPicker {
  /** Resolves to an upright JPEG of `getDownscaledSize`. Rejects when it cannot be read. */
  readonly pickPhoto: (source: PhotoSource) => Promise<PhotoResult>;
}

export function getDownscaledSize({ width, height }: Size): Size {
  const scale = Math.min(1, MAX_PHOTO_SIDE_PX / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
