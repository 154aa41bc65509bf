import { tickStep } from 'd3-array';
import type { Viewport } from '../../math/viewport';
import { DEFAULT_GEOMETRY_SETTINGS, type GeometryContent } from '../model/geometryContent';
import { isForce } from './objectDefaults';
import { updateGeometrySettings } from './updateObjects';

const MIN_ARROW_LENGTH_PX = 32;
const PREFERRED_ARROW_LENGTH_PX = 110;
/** Relative to the longer side of the canvas. */
const MAX_RELATIVE_ARROW_LENGTH = 0.7;

/** Replaces the default scale if it would make a figure's first force too short or long to see. */
export function fitForceScale<Content extends GeometryContent>(
  content: Content,
  magnitude: number,
  viewport: Viewport,
): Content {
  const { forceScale } = content.settings.geometry;
  const isScaleInUse =
    forceScale !== DEFAULT_GEOMETRY_SETTINGS.forceScale || content.objects.some(isForce);
  const lengthPx = (Math.abs(magnitude) / forceScale) * viewport.scaleX;
  const maxLengthPx = MAX_RELATIVE_ARROW_LENGTH * Math.max(viewport.width, viewport.height);
  if (isScaleInUse || (lengthPx >= MIN_ARROW_LENGTH_PX && lengthPx <= maxLengthPx)) return content;

  const fittedScale = tickStep(0, (forceScale * lengthPx) / PREFERRED_ARROW_LENGTH_PX, 1);
  const isValid = fittedScale > 0 && Number.isFinite(fittedScale);
  return isValid ? updateGeometrySettings(content, { forceScale: fittedScale }) : content;
}
