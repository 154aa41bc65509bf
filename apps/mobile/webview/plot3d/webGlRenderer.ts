import type { Point } from '@app/core/math/vector';
import type { Point3 } from '@app/core/plot3d/space/vector3';
import { ColorManagement, LinearSRGBColorSpace, Vector3, WebGLRenderer } from 'three';
import { createFigureScene } from './figureScene';
import { drawMarkers } from './markerCanvas';
import type { FigureRenderer, RenderRequest } from './pageController';
import type { CanvasSize } from './protocol';
import { createSceneCamera } from './sceneCamera';

/** `markerCanvas` lies over `webGlCanvas`. Returns undefined when WebGL 2 is unavailable. */
export function createWebGlRenderer(
  webGlCanvas: HTMLCanvasElement,
  markerCanvas: HTMLCanvasElement,
): FigureRenderer | undefined {
  const webGlContext = webGlCanvas.getContext('webgl2', { antialias: true });
  const context = markerCanvas.getContext('2d');
  if (!webGlContext || !context) return undefined;

  // Colours pass through unconverted, so that they match the rest of the app.
  ColorManagement.enabled = false;
  const renderer = new WebGLRenderer({ canvas: webGlCanvas, context: webGlContext });
  renderer.outputColorSpace = LinearSRGBColorSpace;
  renderer.localClippingEnabled = true;
  const { scene, updateScene, disposeReplacedObjects } = createFigureScene();

  // Assigning a canvas's size reallocates its bitmap, even when the size is unchanged.
  const resizeCanvases = ({ width, height, pixelRatio }: CanvasSize): void => {
    const pixelWidth = Math.floor(width * pixelRatio);
    const pixelHeight = Math.floor(height * pixelRatio);
    const isCurrent =
      markerCanvas.width === pixelWidth &&
      markerCanvas.height === pixelHeight &&
      renderer.getPixelRatio() === pixelRatio;
    if (isCurrent) return;

    renderer.setDrawingBufferSize(width, height, pixelRatio);
    markerCanvas.width = pixelWidth;
    markerCanvas.height = pixelHeight;
  };

  const drawFigure = ({ figure, camera, theme, size }: RenderRequest): void => {
    const hasArea = size.width > 0 && size.height > 0;
    if (!hasArea) return;

    resizeCanvases(size);
    const markers = updateScene(figure, theme);
    const sceneCamera = createSceneCamera(camera, size);
    renderer.render(scene, sceneCamera);
    disposeReplacedObjects();

    const toScreenPoint = (worldPoint: Point3): Point => {
      const { x, y } = new Vector3()
        .copy(worldPoint)
        .applyMatrix4(scene.matrixWorld)
        .project(sceneCamera);
      return { x: ((1 + x) * size.width) / 2, y: ((1 - y) * size.height) / 2 };
    };
    context.setTransform(size.pixelRatio, 0, 0, size.pixelRatio, 0, 0);
    context.clearRect(0, 0, size.width, size.height);
    drawMarkers({ context, haloColor: theme.background, toScreenPoint }, markers);
  };

  // The WebGL bitmap can be read only in the task that drew it.
  const captureFigure = (request: RenderRequest): string | undefined => {
    drawFigure(request);
    context.save();
    context.resetTransform();
    context.globalCompositeOperation = 'destination-over';
    context.drawImage(webGlCanvas, 0, 0);
    context.restore();
    return webGlContext.isContextLost() ? undefined : markerCanvas.toDataURL('image/png');
  };

  return { drawFigure, captureFigure };
}
