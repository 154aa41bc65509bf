import { subtractNodes } from '../expression/arithmetic';
import { compileExpression } from '../expression/compile';
import { applyRestriction, type Comparison, type ExpressionNode } from '../expression/syntaxTree';
import { hasVariable } from '../expression/traverse';
import { clipPolygon, type Polyline } from '../math/clipping';
import type { Point } from '../math/vector';
import type { Viewport } from '../math/viewport';
import {
  COORDINATE_NAMES,
  createEquationCurve,
  getOtherCoordinateName,
  type CurveDefinition,
  type ExplicitCurve,
  type RegionDefinition,
} from './curveDefinition';
import { chooseLattice } from './implicit/chooseLattice';
import { scanCoarseGrid } from './implicit/coarseScan';
import { findOutlineCrossing } from './implicit/crossing';
import { createField, toScreenPolyline, type Field } from './implicit/lattice';
import { traceContours } from './implicit/traceContours';
import { getLinearCoefficient } from './linearForm';
import { createExplicitPath, plotCurve, type PlottedCurve } from './plotCurve';
import type { PlotQuality } from './plotQuality';
import { sampleBranches } from './sampler/samplePath';
import { getPlotBounds, removeCollinearPoints, trimPolylines } from './screenPolyline';

/** What a row draws, in screen pixels. */
export interface Plot {
  /** Filled together, by the even-odd rule. */
  readonly polygons: readonly Polyline[];
  readonly curves: readonly PlottedCurve[];
}

/** The outline's tree holds every comparison, so its cost already grows with their number. */
const MAX_OUTLINE_PLOT_COUNT = 2;

function isStrict({ operator }: Comparison): boolean {
  return operator === '<' || operator === '>';
}

/** Returns a tree that is positive where the inequality holds. */
function createMargin({ operator, left, right }: Comparison): ExpressionNode {
  const isLeftGreater = operator === '>' || operator === '≥';
  return isLeftGreater ? subtractNodes(left, right) : subtractNodes(right, left);
}

/** Returns the curve on which `comparison` is an equality and the rest of `region` holds. */
function createBoundaryCurve(
  comparison: Comparison,
  { comparisons, restriction }: RegionDefinition,
): CurveDefinition {
  const otherComparisons = comparisons.filter((other) => other !== comparison);
  return createEquationCurve(comparison, otherComparisons.concat(restriction));
}

/** Shades one side of a function graph, by closing each branch along an edge of the canvas. */
function plotHalfPlane(
  comparison: Comparison,
  curve: ExplicitCurve,
  viewport: Viewport,
  quality: PlotQuality,
): Plot {
  const bounds = getPlotBounds(viewport);
  const valueName = getOtherCoordinateName(curve.variableName);
  const isGreaterSide = getLinearCoefficient(createMargin(comparison), valueName) > 0;
  const projectOntoEdge = ({ x, y }: Point): Point =>
    valueName === 'y'
      ? { x, y: isGreaterSide ? bounds.yMin : bounds.yMax }
      : { x: isGreaterSide ? bounds.xMax : bounds.xMin, y };

  const branches = sampleBranches(createExplicitPath(curve, viewport, quality), viewport, quality);
  const polygons = branches.map((branch) => {
    const corners = [...branch.slice(-1), ...branch.slice(0, 1)].map(projectOntoEdge);
    return clipPolygon(removeCollinearPoints(branch).concat(corners), bounds);
  });
  const polylines = trimPolylines(branches, viewport);
  return { polygons, curves: [{ curve, polylines, isExcluded: isStrict(comparison) }] };
}

/** Every contour closes, because the lattice's border counts as outside the region. */
function traceOutlines(
  { comparisons, restriction }: RegionDefinition,
  viewport: Viewport,
  quality: PlotQuality,
): Polyline[] {
  const smallestMargin = comparisons
    .map(createMargin)
    .reduce((left, right) => ({ kind: 'binaryCall', name: 'min', left, right }));
  const tree = applyRestriction(smallestMargin, restriction);
  const plotCount = Math.min(comparisons.length, MAX_OUTLINE_PLOT_COUNT);
  const lattice = chooseLattice({ tracedTrees: [tree], plotCount }, viewport, quality);
  const { columnCount, rowCount } = lattice;
  const getMargin = createField(compileExpression(tree, COORDINATE_NAMES), lattice);
  const field: Field = (x, y) =>
    x > 0 && x < columnCount && y > 0 && y < rowCount ? getMargin(x, y) : 0;

  const { edges } = scanCoarseGrid(field, lattice);
  return traceContours(field, lattice, edges, findOutlineCrossing).map((outline) =>
    removeCollinearPoints(toScreenPolyline(outline, lattice)),
  );
}

export function plotRegion(
  region: RegionDefinition,
  viewport: Viewport,
  quality: PlotQuality,
): Plot {
  const edges = region.comparisons.map((comparison) => ({
    comparison,
    curve: createBoundaryCurve(comparison, region),
  }));
  const [edge] = edges;
  if (edges.length === 1 && edge?.curve.kind === 'explicit') {
    const valueName = getOtherCoordinateName(edge.curve.variableName);
    const isValueRestricted = region.restriction.some((comparison) =>
      hasVariable(createMargin(comparison), valueName),
    );
    if (!isValueRestricted) return plotHalfPlane(edge.comparison, edge.curve, viewport, quality);
  }
  return {
    polygons: traceOutlines(region, viewport, quality),
    curves: edges.map(({ comparison, curve }) => ({
      curve,
      polylines: plotCurve(curve, viewport, quality, edges.length),
      isExcluded: isStrict(comparison),
    })),
  };
}
