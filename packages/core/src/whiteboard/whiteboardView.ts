import type { ScaleLimits, View2d } from '../math/viewport';

export const WHITEBOARD_SCALE_LIMITS: ScaleLimits = { minScale: 0.1, maxScale: 8 };

export const DEFAULT_WHITEBOARD_VIEW: View2d = { centerX: 0, centerY: 0, scaleX: 1, scaleY: -1 };
