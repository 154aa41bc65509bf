import { createMemoizer } from '../../../common/memoize';
import type { AngleUnit } from '../../../expression/angleUnit';
import { COORDINATE_NAMES, type CurveDefinition } from '../../../plot/curveDefinition';
import { toLineEquation } from '../../../plot/lineEquation';
import type { EvaluatedRow } from '../../evaluateGraph';
import { formatLineEquation, formatCoordinate, getUnitSymbol } from '../../scene/coordinateText';
import { findSymmetry, transformSymmetry, type Symmetry } from './findSymmetry';

const MAX_LISTED_COUNT = 4;

const memoizeSymmetry = createMemoizer<CurveDefinition, Symmetry>();

/** Searches the original curve, so a pan or a moving transformation does not search again. */
export function getRowSymmetry({ row, result, transform }: EvaluatedRow): Symmetry | undefined {
  const originalResult = transform?.originalResult ?? result;
  if (!row.isShowingSymmetry || originalResult.kind !== 'curve') return undefined;

  const { curve } = originalResult;
  const symmetry = memoizeSymmetry(curve, [], () => findSymmetry(curve));
  return transform ? transformSymmetry(symmetry, transform.transformation) : symmetry;
}

function formatList<Item>(
  [singular, plural]: readonly [string, string],
  items: readonly Item[],
  formatItem: (item: Item) => string,
): string[] {
  if (items.length === 0) return [];

  const texts = items.slice(0, MAX_LISTED_COUNT).map(formatItem);
  if (items.length > MAX_LISTED_COUNT) texts.push('…');
  return [`${items.length === 1 ? singular : plural}: ${texts.join(', ')}`];
}

/** Returns one line for the axes and one for the centres. */
export function describeSymmetry(evaluatedRow: EvaluatedRow, angleUnit: AngleUnit): string[] {
  const symmetry = getRowSymmetry(evaluatedRow);
  if (symmetry === undefined || evaluatedRow.result.kind !== 'curve') return [];

  const { curve } = evaluatedRow.result;
  const axisLines = formatList(['Axis of symmetry', 'Axes'], symmetry.axes, (axis) => {
    const equation = toLineEquation(axis);
    return formatLineEquation(equation, getUnitSymbol(curve, equation.subject, angleUnit));
  });
  const centerLines = formatList(['Centre of symmetry', 'Centres'], symmetry.centers, (center) => {
    const coordinates = COORDINATE_NAMES.map((name) =>
      formatCoordinate(center[name], getUnitSymbol(curve, name, angleUnit)),
    );
    return `(${coordinates.join(', ')})`;
  });
  const lines = axisLines.concat(centerLines);
  return lines.length > 0 ? lines : ['No symmetry found'];
}
