import type { Vector } from '../../math/vector';
import type { Viewport } from '../../math/viewport';
import type { FormulaLayouts } from '../../scene/formulaLayout';

/** The properties of the canvas that hit testing and snapping depend on. */
export interface ToolCanvas {
  readonly viewport: Viewport;
  /** World units between the grid points to which a point snaps. */
  readonly gridStep?: Vector;
  /** Axes that are shown can be tapped as lines. */
  readonly hasAxes?: boolean;
  /** They give the size of each formula, for hit testing. */
  readonly formulaLayouts?: FormulaLayouts;
}
