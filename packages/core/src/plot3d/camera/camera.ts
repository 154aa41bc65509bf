import * as z from 'zod';
import { clampNumber, getModulo, toRadians } from '../../math/scalar';
import type { Vector3 } from '../space/vector3';

/** Short of 90°, where the view direction would be parallel to the up vector. */
const MAX_PITCH_DEGREES = 89;
const MIN_ZOOM = 0.25;
const MAX_ZOOM = 16;

export const cameraSchema = z.strictObject({
  /** Degrees around the z axis, from the positive x axis to the eye. */
  yaw: z.number().min(-180).max(180),
  /** Degrees of the eye above the xy plane. */
  pitch: z.number().min(-MAX_PITCH_DEGREES).max(MAX_PITCH_DEGREES),
  /** At 1 the axis ranges fit the canvas. */
  zoom: z.number().min(MIN_ZOOM).max(MAX_ZOOM),
  projection: z.enum(['perspective', 'orthographic']),
});

/** An orbit camera that looks at the centre of the axis ranges, with z up. */
export type Camera = Readonly<z.infer<typeof cameraSchema>>;

export const DEFAULT_CAMERA: Camera = { yaw: -125, pitch: 24, zoom: 1, projection: 'perspective' };

export const CAMERA_PRESETS = {
  top: { yaw: -90, pitch: MAX_PITCH_DEGREES },
  front: { yaw: -90, pitch: 0 },
  side: { yaw: 0, pitch: 0 },
  reset: { yaw: DEFAULT_CAMERA.yaw, pitch: DEFAULT_CAMERA.pitch, zoom: DEFAULT_CAMERA.zoom },
} satisfies Record<string, Partial<Camera>>;

function normalizeYaw(degrees: number): number {
  return getModulo(degrees + 180, 360) - 180;
}

export function rotateCamera(camera: Camera, yawDegrees: number, pitchDegrees: number): Camera {
  return {
    ...camera,
    yaw: normalizeYaw(camera.yaw + yawDegrees),
    pitch: clampNumber(camera.pitch + pitchDegrees, -MAX_PITCH_DEGREES, MAX_PITCH_DEGREES),
  };
}

export function zoomCamera(camera: Camera, factor: number): Camera {
  return { ...camera, zoom: clampNumber(camera.zoom * factor, MIN_ZOOM, MAX_ZOOM) };
}

/** The unit vector from the centre of the figure to the eye. */
export function getEyeDirection({ yaw, pitch }: Camera): Vector3 {
  const horizontalLength = Math.cos(toRadians(pitch));
  return {
    x: horizontalLength * Math.cos(toRadians(yaw)),
    y: horizontalLength * Math.sin(toRadians(yaw)),
    z: Math.sin(toRadians(pitch)),
  };
}

/** Turns the shorter way round. Returns the pose of `start` at 0 and of `end` at 1. */
export function interpolateCameras(start: Camera, end: Camera, fraction: number): Camera {
  const yawDelta = normalizeYaw(end.yaw - start.yaw);
  return {
    ...rotateCamera(start, yawDelta * fraction, (end.pitch - start.pitch) * fraction),
    zoom: start.zoom * (end.zoom / start.zoom) ** fraction,
    projection: end.projection,
  };
}
