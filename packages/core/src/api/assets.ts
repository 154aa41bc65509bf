import * as z from 'zod';
import { MAX_ASSET_URI_LENGTH } from './limits';

/** An immutable raster image. Its key is the SHA-256 of `dataUri`. */
export const cloudAssetSchema = z.object({
  dataUri: z
    .string()
    .max(MAX_ASSET_URI_LENGTH)
    .regex(/^data:image\/(png|jpeg|webp|gif);base64,[A-Za-z0-9+/]+={0,2}$/, 'must be an image'),
});
