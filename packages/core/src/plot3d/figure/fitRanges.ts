import { fitAxisRanges } from '../axes/axisRanges';
import { roundAxisRange } from '../axes/roundAxisRange';
import { evaluatePlot3d } from '../evaluatePlot3d';
import { createKeyedCache } from '../keyedCache';
import type { Plot3dContent } from '../plot3dContent';
import { updateSettings } from '../plot3dEdits';
import { MIN_RESOLUTION } from '../plot3dSettings';
import { expandInterval, getLongestSide, isBoxEmpty, mergeBoxes } from '../space/box';
import { mapAxes } from '../space/vector3';
import { createFigureBuilder } from './figureBuilder';
import { getGeometryBox } from './geometryBox';

/** As a fraction of the objects' size. */
const FIT_MARGIN = 0.25;
/** This runs without a JIT, and the coarsest meshes have nearly the same extent. */
const SEARCH_SETTINGS = { xRange: null, yRange: null, zRange: null, resolution: MIN_RESOLUTION };

/**
 * Sets the axis ranges around the visible objects at the sliders' present values. A graph has no
 * extent of its own in x and y, so with one only the z range changes.
 */
export function fitRangesToObjects(content: Plot3dContent): Plot3dContent {
  const evaluation = evaluatePlot3d(content);
  if (evaluation.rows.some(({ form }) => form.kind === 'explicit')) {
    const settings = { ...content.settings, zRange: null };
    const { z } = fitAxisRanges({ ...evaluation, settings }, createKeyedCache());
    return updateSettings(content, { zRange: z });
  }

  // A plane is unbounded.
  const expressions = content.expressions.filter(
    ({ id }) => !evaluation.rows.some(({ row, form }) => row.id === id && form.kind === 'plane'),
  );
  const coarseContent = updateSettings({ ...content, expressions }, SEARCH_SETTINGS);
  const { objects } = createFigureBuilder()(coarseContent).figure;
  const box = mergeBoxes(objects.map(({ geometry }) => getGeometryBox(geometry)));
  if (isBoxEmpty(box)) return content;

  const margin = FIT_MARGIN * getLongestSide(box) || 1;
  const { x, y, z } = mapAxes((axis) => roundAxisRange(expandInterval(box[axis], margin)));
  return x && y && z ? updateSettings(content, { xRange: x, yRange: y, zRange: z }) : content;
}
