import type { ParameterValues } from '@app/core/expression/scope';
import type { Camera } from '@app/core/plot3d/camera/camera';
import type { Figure } from '@app/core/plot3d/figure/figure';
import { createFigureBuilder } from '@app/core/plot3d/figure/figureBuilder';
import type { Plot3dContent } from '@app/core/plot3d/plot3dContent';
import type { SceneTheme } from '@app/core/scene/sceneTheme';
import { createOrbitController, type OrbitInput } from './orbitController';
import type { Appearance, AppMessage, CanvasSize, PageMessage, SnapshotRequest } from './protocol';

export interface RenderRequest {
  readonly figure: Figure;
  readonly camera: Camera;
  readonly theme: SceneTheme;
  readonly size: CanvasSize;
}

export interface FigureRenderer {
  readonly drawFigure: (request: RenderRequest) => void;
  /** Returns a PNG data URI, or undefined when the WebGL context is lost. */
  readonly captureFigure: (request: RenderRequest) => string | undefined;
}

/** What the page needs from the browser. */
export interface PageHost {
  /** Undefined without WebGL. The page then still reports measurements. */
  readonly renderer: FigureRenderer | undefined;
  readonly getCanvasSize: () => CanvasSize;
  readonly requestFrame: (callback: (timeMs: number) => void) => void;
  readonly sendMessage: (message: PageMessage) => void;
}

interface PageController {
  readonly handleMessage: (message: AppMessage) => void;
  readonly handleInput: (input: OrbitInput) => void;
  readonly requestRedraw: () => void;
}

/** On a canvas with a shorter side, such as a thumbnail, labels and lines shrink with the figure. */
const MIN_FULL_SCALE_SIDE = 260;

/** The same bitmap measured in larger or smaller points, which scales every label and line. */
function scalePointSize({ width, height, pixelRatio }: CanvasSize, magnification = 1): CanvasSize {
  const factor = magnification * Math.min(1, Math.min(width, height) / MIN_FULL_SCALE_SIDE);
  return { width: width / factor, height: height / factor, pixelRatio: pixelRatio * factor };
}

/** Any number of changes between two frames cost one build and one draw, and no change costs none. */
export function createPageController(host: PageHost): PageController {
  const buildFigure = createFigureBuilder();
  const orbit = createOrbitController({
    requestRedraw,
    onCameraChange: (camera) => host.sendMessage({ type: 'cameraChanged', camera }),
  });
  let content: Plot3dContent | undefined;
  let overrides: ParameterValues = {};
  let appearance: Appearance | undefined;
  let figure: Figure | undefined;
  let reportedMeasurementsJson: string | undefined;
  let isFrameRequested = false;

  function requestRedraw(): void {
    if (isFrameRequested) return;
    isFrameRequested = true;
    host.requestFrame(drawFrame);
  }

  function rebuildFigure(currentContent: Plot3dContent): Figure {
    const result = buildFigure(currentContent, overrides);
    const measurementsJson = JSON.stringify(result.measurements);
    if (measurementsJson !== reportedMeasurementsJson) {
      reportedMeasurementsJson = measurementsJson;
      host.sendMessage({ type: 'measurementsChanged', measurements: result.measurements });
    }
    return result.figure;
  }

  function drawFrame(timeMs: number): void {
    isFrameRequested = false;
    const camera = orbit.advanceFrame(timeMs);
    if (!content || !camera || !appearance) return;

    figure ??= rebuildFigure(content);
    const size = scalePointSize(host.getCanvasSize(), appearance.magnification);
    host.renderer?.drawFigure({ figure, camera, theme: appearance.theme, size });
  }

  function sendSnapshot(requestId: number, request: SnapshotRequest): void {
    if (!host.renderer) return;
    const dataUri = host.renderer.captureFigure({
      ...request,
      size: scalePointSize(request.size),
      figure: buildFigure(request.content).figure,
    });
    host.sendMessage(
      dataUri ? { type: 'snapshotRendered', requestId, dataUri } : { type: 'contextLost' },
    );
  }

  function handleMessage(message: AppMessage): void {
    switch (message.type) {
      case 'setContent':
        content = message.content;
        figure = undefined;
        return requestRedraw();
      case 'setParameterOverrides':
        overrides = message.overrides;
        figure = undefined;
        return requestRedraw();
      case 'setAppearance':
        appearance = message;
        return requestRedraw();
      case 'setCamera':
        return orbit.setCamera(message.camera);
      case 'setAutoRotation':
        return orbit.setAutoRotation(message.isEnabled);
      case 'requestSnapshot':
        return sendSnapshot(message.requestId, message);
    }
  }

  return { handleMessage, handleInput: orbit.handleInput, requestRedraw };
}
