import { addNodes } from '../expression/arithmetic';
import { compileExpression } from '../expression/compile';
import type { Polyline } from '../math/clipping';
import type { Viewport } from '../math/viewport';
import { findBreakpoints } from './breakpoints';
import type {
  CoordinateName,
  CurveDefinition,
  ExplicitCurve,
  ParametricCurve,
} from './curveDefinition';
import type { ScanDomain } from './expressionRoots';
import { plotImplicitCurve } from './implicit/plotImplicitCurve';
import type { PlotQuality } from './plotQuality';
import { samplePath, SAMPLER_SETTINGS, type ParametricPath } from './sampler/samplePath';
import { PLOT_MARGIN_PX } from './screenPolyline';

export interface PlottedCurve {
  readonly curve: CurveDefinition;
  /** The result of `plotCurve`. */
  readonly polylines: readonly Polyline[];
  /** Set on a boundary that is outside its region, as for < and >. */
  readonly isExcluded?: boolean;
}

/** The sampler probes each step once, so a moving curve has a sample about every 2 px. */
const MIN_STEP_PX: Readonly<Record<PlotQuality, number>> = { rest: 0, interactive: 4 };

/** Covers an axis of the canvas in steps fixed to the world, so that a pan does not shimmer. */
export function getAxisDomain(
  variableName: CoordinateName,
  viewport: Viewport,
  quality: PlotQuality,
): ScanDomain {
  const isHorizontal = variableName === 'x';
  const center = isHorizontal ? viewport.centerX : viewport.centerY;
  const scale = isHorizontal ? viewport.scaleX : viewport.scaleY;
  const sizePx = Math.max(isHorizontal ? viewport.width : viewport.height, PLOT_MARGIN_PX);

  const stepPx = Math.max(sizePx / SAMPLER_SETTINGS[quality].intervalCount, MIN_STEP_PX[quality]);
  const step = stepPx / scale;
  const radius = (sizePx / 2 + PLOT_MARGIN_PX) / scale;
  const min = Math.floor((center - radius) / step) * step;
  const intervalCount = Math.ceil((2 * radius) / step) + 1;
  return { variableName, range: { min, max: min + intervalCount * step }, intervalCount };
}

export function createExplicitPath(
  { variableName, expression }: ExplicitCurve,
  viewport: Viewport,
  quality: PlotQuality,
): Required<ParametricPath> {
  const domain = getAxisDomain(variableName, viewport, quality);
  const evaluate = compileExpression(expression, [variableName]);
  return {
    getPoint:
      variableName === 'x' ? (x) => ({ x, y: evaluate(x) }) : (y) => ({ x: evaluate(y), y }),
    range: domain.range,
    intervalCount: domain.intervalCount,
    breakpoints: findBreakpoints(expression, domain),
  };
}

function createParametricPath(
  { variableName, x, y, range }: ParametricCurve,
  quality: PlotQuality,
): ParametricPath {
  const { intervalCount } = SAMPLER_SETTINGS[quality];
  const getX = compileExpression(x, [variableName]);
  const getY = compileExpression(y, [variableName]);
  return {
    getPoint: (t) => ({ x: getX(t), y: getY(t) }),
    range,
    // The sum has the guards of both coordinates.
    breakpoints: findBreakpoints(addNodes(x, y), { variableName, range, intervalCount }),
  };
}

/**
 * Returns the visible parts of `curve` as finite screen polylines.
 * `plotCount` is the number of implicit plots that share one row's budget.
 */
export function plotCurve(
  curve: CurveDefinition,
  viewport: Viewport,
  quality: PlotQuality,
  plotCount = 1,
): Polyline[] {
  switch (curve.kind) {
    case 'explicit':
      return samplePath(createExplicitPath(curve, viewport, quality), viewport, quality);
    case 'parametric':
      return samplePath(createParametricPath(curve, quality), viewport, quality);
    case 'implicit':
      return plotImplicitCurve(curve, viewport, quality, plotCount);
  }
}
