import { findEdgeCrossing } from '../mesh/implicit/edgeCrossing';
import { findCrossingEdges, sampleField, type ScalarField } from '../mesh/implicit/fieldLattice';
import {
  containsBox,
  EMPTY_BOX,
  expandBox,
  getBoxCenter,
  getPointsBox,
  isBoxEmpty,
  type Box,
} from '../space/box';
import { mapAxes } from '../space/vector3';

const CELL_COUNT = 16;

// Each margin is an argument of `expandBox`.
/** The boxes that are searched in turn are 2, 6 and 18 times as wide. */
const SEARCH_MARGINS = [0.5, 2.5, 8.5];
const REFINEMENT_MARGIN = 0.4;
/** Covers the extremes of the surface, which lie between the edges of the lattice. */
const RESULT_MARGIN = 0.02;

/**
 * The extent of the surface `field` = 0 in or around `box`, or an empty box when it is unbounded.
 * An axis that is not in `variableNames`, such as z for x² + y² = 25, is ignored.
 */
export function findFieldExtent(
  field: ScalarField,
  variableNames: readonly string[],
  box: Box,
): Box {
  const centerBox = getPointsBox([getBoxCenter(box)]);

  function sampleExtent(searchBox: Box): Box {
    const lattice = sampleField(field, searchBox, CELL_COUNT);
    const points = findCrossingEdges(lattice).map((edge) => findEdgeCrossing(lattice, edge).point);
    const extent = getPointsBox(points);
    return mapAxes((axis) => (variableNames.includes(axis) ? extent[axis] : centerBox[axis]));
  }

  for (const margin of SEARCH_MARGINS) {
    const searchBox = expandBox(box, margin);
    const coarseExtent = sampleExtent(searchBox);
    if (isBoxEmpty(coarseExtent) || !containsBox(searchBox, coarseExtent)) continue;

    // A thin or periodic surface can appear bounded, but then grows with the lattice.
    const extent = sampleExtent(expandBox(coarseExtent, REFINEMENT_MARGIN));
    const isBounded = containsBox(expandBox(coarseExtent, REFINEMENT_MARGIN / 2), extent);
    if (isBounded && !isBoxEmpty(extent)) return expandBox(extent, RESULT_MARGIN);
  }
  return EMPTY_BOX;
}
