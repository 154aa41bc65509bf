import { evaluatePlot3d } from './evaluatePlot3d';
import type { Plot3dContent } from './plot3dContent';
import type { RowForm3d } from './rows/classifyRow3d';
import { getSolidName } from './solids/solidDefinitions';

/** The name that the user sees for each object, by the object's id. */
type ObjectNames = Readonly<Record<string, string>>;

function getRowNames(content: Plot3dContent, kinds: readonly RowForm3d['kind'][]): ObjectNames {
  const rows = evaluatePlot3d(content).rows.filter(({ form }) => kinds.includes(form.kind));
  return Object.fromEntries(rows.map(({ row }) => [row.id, row.source]));
}

export function getVisiblePlaneNames(content: Plot3dContent): ObjectNames {
  return getRowNames(content, ['plane']);
}

/** Includes the solids that inequalities define. */
export function getVisibleSolidNames(content: Plot3dContent): ObjectNames {
  const solids = content.solids.filter(({ isHidden }) => !isHidden);
  return {
    ...Object.fromEntries(solids.map((solid) => [solid.id, getSolidName(content.solids, solid)])),
    ...getRowNames(content, ['inequality']),
  };
}

/** What a screen reader says for the figure. */
export function describePlot3d(content: Plot3dContent): string {
  const names = Object.values({
    ...getVisibleSolidNames(content),
    ...getRowNames(content, ['explicit', 'implicit', 'plane', 'tuple']),
  });
  return names.length === 0 ? 'Empty 3D figure' : `3D figure of ${names.join('; ')}`;
}
