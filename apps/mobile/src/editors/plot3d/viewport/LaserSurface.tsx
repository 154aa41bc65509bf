import type { Size, View2d } from '@app/core/math/viewport';
import { zoomCamera } from '@app/core/plot3d/camera/camera';
import { useContext, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { Canvas } from '../../../canvas/Canvas';
import { LaserContext } from '../../../presentation/presentationContext';
import { changeCamera, usePlot3dSession } from '../plot3dSession';

/** `zoomCamera` applies the limits. */
const UNLIMITED_SCALE = { minScale: 0, maxScale: Infinity };

/** Takes the WebView's touches while the laser is on: one finger points, and two zoom. */
export function LaserSurface({ size }: { readonly size: Size }): ReactNode {
  const session = usePlot3dSession();
  const zoom = useStore(session.store, ({ view }) => view.zoom);
  if (useContext(LaserContext) === undefined) return null;

  function handleViewChange({ scaleX }: View2d): void {
    const camera = session.store.getState().view;
    changeCamera(session, zoomCamera(camera, scaleX / camera.zoom));
  }

  return (
    <Canvas
      viewport={{ centerX: 0, centerY: 0, scaleX: zoom, scaleY: zoom, ...size }}
      scaleLimits={UNLIMITED_SCALE}
      redrawMode="continuous"
      description="Laser pointer area"
      onViewChange={handleViewChange}
    />
  );
}
