import { createMemoizer } from '../../common/memoize';
import { listViewportValues, type Viewport } from '../../math/viewport';
import { plotCurve } from '../../plot/plotCurve';
import type { PlotQuality } from '../../plot/plotQuality';
import { plotRegion, type Plot } from '../../plot/plotRegion';
import type { RowResult } from '../evaluateGraph';

const EMPTY_PLOT: Plot = { polygons: [], curves: [] };

const memoizePlots = createMemoizer<RowResult, Partial<Record<PlotQuality, Plot>>>();

function plotResult(result: RowResult, viewport: Viewport, quality: PlotQuality): Plot {
  if (result.kind === 'region') return plotRegion(result.region, viewport, quality);
  if (result.kind !== 'curve') return EMPTY_PLOT;

  const { curve } = result;
  const polylines = plotCurve(curve, viewport, quality);
  return { polygons: [], curves: [{ curve, polylines }] };
}

/**
 * Returns the plot that drawing and hit testing share. A row that has not changed keeps its
 * `rest` plot while other rows animate.
 */
export function getRowPlot(result: RowResult, viewport: Viewport, quality: PlotQuality): Plot {
  const plots = memoizePlots(result, listViewportValues(viewport), () => ({}));
  return plots.rest ?? (plots[quality] ??= plotResult(result, viewport, quality));
}
