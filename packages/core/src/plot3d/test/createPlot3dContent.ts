import { setParameterValue } from '../../expression/parameterEdits';
import { addRow } from '../../expression/rows/rowEdits';
import type { ParameterValues } from '../../expression/scope';
import { DEFAULT_PLOT3D_CONTENT, PLOT3D_LIST_RULES, type Plot3dContent } from '../plot3dContent';
import { addSolid, createPlot3dRow, updateSettings, updateSolid } from '../plot3dEdits';
import type { Plot3dSettings } from '../plot3dSettings';
import type { PlaneAxis } from '../solids/revolution';
import type { Solid, SolidKind } from '../solids/solid';

export type SolidDescription = { kind: SolidKind; axis?: PlaneAxis } & Solid['formulas'];

export interface ContentDescription {
  /** Their ids are row0, row1, … */
  readonly sources?: readonly string[];
  /** Their ids are solid0, solid1, … */
  readonly solids?: readonly SolidDescription[];
  readonly values?: ParameterValues;
  readonly settings?: Partial<Plot3dSettings>;
}

export function createPlot3dContent({
  sources = [],
  solids = [],
  values = {},
  settings = {},
}: ContentDescription): Plot3dContent {
  let content = updateSettings(DEFAULT_PLOT3D_CONTENT, settings);
  solids.forEach(({ kind, axis, ...formulas }, index) => {
    const id = `solid${index}`;
    content = updateSolid(addSolid(content, id, kind), id, (solid) => ({
      ...solid,
      ...(axis && { axis }),
      formulas: { ...solid.formulas, ...formulas },
    }));
  });
  sources.forEach((source, index) => {
    content = addRow(content, createPlot3dRow(content, `row${index}`, source), PLOT3D_LIST_RULES);
  });
  for (const [name, value] of Object.entries(values)) {
    content = setParameterValue(content, name, value);
  }
  return content;
}
