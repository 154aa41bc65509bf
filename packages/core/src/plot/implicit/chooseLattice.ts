import { max, sum } from 'd3-array';
import { compileExpression } from '../../expression/compile';
import type { ExpressionNode } from '../../expression/syntaxTree';
import type { Viewport } from '../../math/viewport';
import { COORDINATE_NAMES } from '../curveDefinition';
import { getEvaluationCost } from '../evaluationCost';
import type { PlotQuality } from '../plotQuality';
import { scanCoarseGrid } from './coarseScan';
import {
  countCells,
  createField,
  createLattice,
  type Lattice,
  type LatticeQuality,
} from './lattice';

interface LatticeRequest {
  /** The trees that are traced on the lattice, one after another. */
  readonly tracedTrees: readonly ExpressionNode[];
  /** The number of plots that share one row's budget, as the boundaries of a region do. */
  readonly plotCount: number;
}

/** A higher `getEvaluationCost` gets larger cells, which bounds the cost of the coarse scan. */
const MAX_FULL_RESOLUTION_COST = 100;
/** The budget for a dense curve: `getEvaluationCost` times the number of coarse edges searched. */
const MAX_TRACING_COSTS = { intricate: 400_000, rest: 200_000, interactive: 80_000 };
/** A moving curve this cheap skips the extra scan that measures its density. */
const MAX_UNMEASURED_COST = 60;
const MIN_INTRICATE_EDGE_DENSITY = 1;
const MAX_RESOLVED_EDGE_DENSITY = 1.75;

/** Returns the number of edges that need a finer search, for each cell of the densest tree. */
function measureEdgeDensity(trees: readonly ExpressionNode[], lattice: Lattice): number {
  const edgeCounts = trees.map((tree) => {
    const field = createField(compileExpression(tree, COORDINATE_NAMES), lattice);
    return scanCoarseGrid(field, lattice).edges.length;
  });
  return (max(edgeCounts) ?? 0) / countCells(lattice);
}

/**
 * At rest, a dense curve gets the finest lattice, unless even that cannot resolve it.
 * Cells then grow until the predicted cost is within budget, so that no input takes seconds.
 */
export function chooseLattice(
  { tracedTrees, plotCount }: LatticeRequest,
  viewport: Viewport,
  quality: PlotQuality,
): Lattice {
  const evaluationCost = plotCount * sum(tracedTrees, getEvaluationCost);
  const scanCostRatio = Math.max(1, evaluationCost / MAX_FULL_RESOLUTION_COST);
  const defaultLattice = createLattice(viewport, quality, scanCostRatio);
  if (quality === 'interactive' && evaluationCost <= MAX_UNMEASURED_COST) return defaultLattice;

  function measureDensity(latticeQuality: LatticeQuality): number {
    return measureEdgeDensity(tracedTrees, createLattice(viewport, latticeQuality, scanCostRatio));
  }

  function createDenseLattice(latticeQuality: LatticeQuality, density: number): Lattice {
    const edgeCount = density * countCells(createLattice(viewport, latticeQuality, 1));
    // Each point of a region's boundary is also tested against the other boundaries.
    const tracingCost = edgeCount * evaluationCost * plotCount;
    const tracingCostRatio = tracingCost / MAX_TRACING_COSTS[latticeQuality];
    return createLattice(viewport, latticeQuality, Math.max(scanCostRatio, tracingCostRatio));
  }

  const coarseDensity = measureDensity('interactive');
  if (coarseDensity <= MIN_INTRICATE_EDGE_DENSITY) return defaultLattice;
  if (quality === 'interactive') return createDenseLattice(quality, coarseDensity);

  const fineDensity = measureDensity('intricate');
  return createDenseLattice(
    fineDensity < MAX_RESOLVED_EDGE_DENSITY ? 'intricate' : 'rest',
    fineDensity,
  );
}
