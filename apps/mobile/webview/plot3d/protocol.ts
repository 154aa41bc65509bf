import type { ParameterValues } from '@app/core/expression/scope';
import type { Size } from '@app/core/math/viewport';
import { cameraSchema, type Camera } from '@app/core/plot3d/camera/camera';
import { measurementsSchema } from '@app/core/plot3d/figure/measurements';
import type { Plot3dContent } from '@app/core/plot3d/plot3dContent';
import type { SceneTheme } from '@app/core/scene/sceneTheme';
import * as z from 'zod';

/** Sizes are in points. The bitmap has `pixelRatio` pixels per point. */
export interface CanvasSize extends Size {
  readonly pixelRatio: number;
}

export interface Appearance {
  readonly theme: SceneTheme;
  /** Multiplies the size of lines, points and labels. */
  readonly magnification: number;
}

export interface SnapshotRequest {
  readonly content: Plot3dContent;
  readonly camera: Camera;
  readonly theme: SceneTheme;
  readonly size: CanvasSize;
}

/** From the app to the page. The page draws once it has a content, a camera and an appearance. */
export type AppMessage =
  | { readonly type: 'setContent'; readonly content: Plot3dContent }
  | { readonly type: 'setParameterOverrides'; readonly overrides: ParameterValues }
  | { readonly type: 'setCamera'; readonly camera: Camera }
  | ({ readonly type: 'setAppearance' } & Appearance)
  | { readonly type: 'setAutoRotation'; readonly isEnabled: boolean }
  | ({ readonly type: 'requestSnapshot'; readonly requestId: number } & SnapshotRequest);

export const pageMessageSchema = z.discriminatedUnion('type', [
  /** A gesture or auto-rotation ended. */
  z.strictObject({ type: z.literal('cameraChanged'), camera: cameraSchema }),
  z.strictObject({ type: z.literal('measurementsChanged'), measurements: measurementsSchema }),
  z.strictObject({
    type: z.literal('snapshotRendered'),
    requestId: z.number(),
    dataUri: z.string().startsWith('data:image/png;base64,'),
  }),
  z.strictObject({ type: z.literal('webGlUnavailable') }),
  /** The WebGL context was lost and the browser did not restore it. */
  z.strictObject({ type: z.literal('contextLost') }),
]);

/** From the page to the app. */
export type PageMessage = z.infer<typeof pageMessageSchema>;
