import type { Point } from '@app/core/math/vector';
import {
  interpolateCameras,
  rotateCamera,
  zoomCamera,
  type Camera,
} from '@app/core/plot3d/camera/camera';
import { applyPointerMove } from '@app/core/plot3d/camera/orbitGesture';

const AUTO_ROTATION_DEGREES_PER_MS = 0.02;
const TRANSITION_DURATION_MS = 300;
/** Limits the step after a pause, such as while the app was in the background. */
const MAX_FRAME_DURATION_MS = 100;

export type OrbitInput =
  | { readonly type: 'down' | 'move'; readonly pointerId: number; readonly position: Point }
  | { readonly type: 'up'; readonly pointerId: number }
  | { readonly type: 'wheel'; readonly zoomFactor: number };

interface OrbitOptions {
  readonly requestRedraw: () => void;
  /** Called on the frame after a gesture or auto-rotation ends, with the camera of that frame. */
  readonly onCameraChange: (camera: Camera) => void;
}

interface OrbitController {
  /** Ends auto-rotation, and moves smoothly to every camera but the first. */
  readonly setCamera: (camera: Camera) => void;
  readonly setAutoRotation: (isEnabled: boolean) => void;
  readonly handleInput: (input: OrbitInput) => void;
  /** Returns the camera to draw at `timeMs`, and requests another frame while it is moving. */
  readonly advanceFrame: (timeMs: number) => Camera | undefined;
}

export function createOrbitController({
  requestRedraw,
  onCameraChange,
}: OrbitOptions): OrbitController {
  const pointers = new Map<number, Point>();
  let camera: Camera | undefined;
  let reportedCamera: Camera | undefined;
  let transition: { readonly start: Camera; elapsedMs: number } | undefined;
  let isAutoRotating = false;
  let previousTimeMs: number | undefined;

  function setCamera(newCamera: Camera): void {
    transition = camera && { start: camera, elapsedMs: 0 };
    isAutoRotating = false;
    camera = newCamera;
    reportedCamera = newCamera;
    requestRedraw();
  }

  function setAutoRotation(isEnabled: boolean): void {
    isAutoRotating = isEnabled;
    requestRedraw();
  }

  function handleInput(input: OrbitInput): void {
    if (!camera) return;
    switch (input.type) {
      case 'down':
        pointers.set(input.pointerId, input.position);
        return;
      case 'move':
        if (!pointers.has(input.pointerId)) return;
        camera = applyPointerMove(camera, pointers, input.pointerId, input.position);
        pointers.set(input.pointerId, input.position);
        break;
      case 'up':
        pointers.delete(input.pointerId);
        break;
      case 'wheel':
        camera = zoomCamera(camera, input.zoomFactor);
        break;
    }
    requestRedraw();
  }

  function advanceFrame(timeMs: number): Camera | undefined {
    if (!camera) return undefined;

    const durationMs = Math.min(timeMs - (previousTimeMs ?? timeMs), MAX_FRAME_DURATION_MS);
    const isRotating = isAutoRotating && pointers.size === 0;
    if (isRotating) {
      camera = rotateCamera(camera, durationMs * AUTO_ROTATION_DEGREES_PER_MS, 0);
    } else if (pointers.size === 0 && camera !== reportedCamera) {
      reportedCamera = camera;
      onCameraChange(camera);
    }
    if (transition) transition.elapsedMs += durationMs;
    if (transition && transition.elapsedMs >= TRANSITION_DURATION_MS) transition = undefined;

    const isMoving = isRotating || transition !== undefined;
    previousTimeMs = isMoving ? timeMs : undefined;
    if (isMoving) requestRedraw();
    if (!transition) return camera;

    const easedFraction = 1 - (1 - transition.elapsedMs / TRANSITION_DURATION_MS) ** 3;
    return interpolateCameras(transition.start, camera, easedFraction);
  }

  return { setCamera, setAutoRotation, handleInput, advanceFrame };
}
