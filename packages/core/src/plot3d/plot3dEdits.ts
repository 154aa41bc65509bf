import { tickStep } from 'd3-array';
import {
  findParameter,
  updateParameter,
  type ParameterChanges,
} from '../expression/parameterEdits';
import { addRow, resolveListRows, syncParameters } from '../expression/rows/rowEdits';
import { truncateSource } from '../expression/rows/sourceRow';
import { getLeastUsedCurveColor } from '../scene/curveColor';
import { roundAxisRange } from './axes/roundAxisRange';
import { evaluatePlot3d } from './evaluatePlot3d';
import { PLOT3D_LIST_RULES, type Plot3dContent } from './plot3dContent';
import { plot3dSettingsSchema, type Plot3dSettings } from './plot3dSettings';
import type { Plot3dRow } from './rows/plot3dRow';
import { buildSolid } from './solids/buildSolid';
import { MAX_SOLID_COUNT, type Solid, type SolidFieldName, type SolidKind } from './solids/solid';
import { SOLID_DEFINITIONS } from './solids/solidDefinitions';
import type { SurfaceStyle } from './surfaceStyle';

const SWEEP_SLIDER = { value: 360, min: 0, max: 360, step: 3 };
const HEIGHT_SLIDER_STEP_COUNT = 50;

function createNextStyle({ expressions, solids }: Plot3dContent): SurfaceStyle {
  return {
    color: getLeastUsedCurveColor([...expressions, ...solids].map(({ style }) => style.color)),
  };
}

export function createPlot3dRow(content: Plot3dContent, id: string, source: string): Plot3dRow {
  return { id, source, isHidden: false, style: createNextStyle(content), ranges: {} };
}

/** Changes that would make the settings invalid are ignored. */
export function updateSettings(
  content: Plot3dContent,
  changes: Partial<Plot3dSettings>,
): Plot3dContent {
  const settings = { ...content.settings, ...changes };
  return plot3dSettingsSchema.safeParse(settings).success ? { ...content, settings } : content;
}

function setSolids(content: Plot3dContent, solids: readonly Solid[]): Plot3dContent {
  if (solids.length > MAX_SOLID_COUNT) return content;
  return syncParameters({ ...content, solids }, PLOT3D_LIST_RULES);
}

export function addSolid(content: Plot3dContent, id: string, kind: SolidKind): Plot3dContent {
  const formulas = SOLID_DEFINITIONS[kind].defaultFormulas;
  const common = { id, isHidden: false, style: createNextStyle(content), formulas };
  const solid: Solid = kind === 'revolution' ? { ...common, kind, axis: 'x' } : { ...common, kind };
  return setSolids(content, [...content.solids, solid]);
}

export function updateSolid(
  content: Plot3dContent,
  solidId: string,
  editSolid: (solid: Solid) => Solid,
): Plot3dContent {
  const solids = content.solids.map((solid) => (solid.id === solidId ? editSolid(solid) : solid));
  return setSolids(content, solids);
}

export function setSolidFormula(
  content: Plot3dContent,
  solidId: string,
  fieldName: SolidFieldName,
  source: string,
): Plot3dContent {
  return updateSolid(content, solidId, (solid) => ({
    ...solid,
    formulas: { ...solid.formulas, [fieldName]: truncateSource(source) },
  }));
}

export function duplicateSolid(
  content: Plot3dContent,
  solidId: string,
  copyId: string,
): Plot3dContent {
  const solids = content.solids.flatMap((solid) =>
    solid.id === solidId ? [solid, { ...solid, id: copyId }] : solid,
  );
  return setSolids(content, solids);
}

export function deleteSolid(content: Plot3dContent, solidId: string): Plot3dContent {
  const solids = content.solids.filter(({ id }) => id !== solidId);
  return setSolids(content, solids);
}

function findUnusedName(content: Plot3dContent, letter: string): string {
  const { definedNames } = resolveListRows(content, PLOT3D_LIST_RULES);
  let name = letter;
  for (let index = 2; findParameter(content, name) || definedNames.includes(name); index++) {
    name = `${letter}_${index}`;
  }
  return name;
}

/** Makes the sweep of a solid of revolution a new slider from 0° to 360°. */
export function addSweepSlider(content: Plot3dContent, solidId: string): Plot3dContent {
  const name = findUnusedName(content, 'α');
  return updateParameter(
    setSolidFormula(content, solidId, 'sweepDegrees', name),
    name,
    SWEEP_SLIDER,
  );
}

/** A slider from the bottom of the solid to its top. No changes when the solid has an error. */
function getHeightSlider(content: Plot3dContent, solid: Solid): ParameterChanges {
  const { functions, scope } = evaluatePlot3d(content);
  const geometry = buildSolid(solid, functions, scope);
  const range = geometry.ok && roundAxisRange(geometry.value.box.z);
  if (!range) return {};

  const { min, max } = range;
  return { min, max, value: (min + max) / 2, step: tickStep(min, max, HEIGHT_SLIDER_STEP_COUNT) };
}

/** Adds a horizontal plane through `solid`, with a new slider for its height. */
export function addCuttingPlane(
  content: Plot3dContent,
  solid: Solid,
  rowId: string,
): Plot3dContent {
  const name = findUnusedName(content, 'k');
  const row = createPlot3dRow(content, rowId, `z=${name}`);
  return updateParameter(
    addRow(content, row, PLOT3D_LIST_RULES),
    name,
    getHeightSlider(content, solid),
  );
}
