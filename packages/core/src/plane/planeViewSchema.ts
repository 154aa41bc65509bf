import * as z from 'zod';
import { DEFAULT_PLANE_VIEW } from './planeView';

/** Far beyond what gestures reach, and small enough that the visible bounds stay finite. */
const MAX_MAGNITUDE = 1e100;

const coordinateSchema = z.number().min(-MAX_MAGNITUDE).max(MAX_MAGNITUDE);
const scaleSchema = z
  .number()
  .min(1 / MAX_MAGNITUDE)
  .max(MAX_MAGNITUDE);

/**
 * Replaces an invalid view with the default, because a view holds none of the user's work and
 * plotting does not terminate on infinite bounds.
 */
export const planeViewSchema = z
  .strictObject({
    centerX: coordinateSchema,
    centerY: coordinateSchema,
    scaleX: scaleSchema,
    scaleY: scaleSchema,
  })
  .catch(DEFAULT_PLANE_VIEW);
