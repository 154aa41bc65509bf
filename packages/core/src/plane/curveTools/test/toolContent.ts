import type { AngleUnit } from '../../../expression/angleUnit';
import { setParameterValue } from '../../../expression/parameterEdits';
import type { ParameterValues } from '../../../expression/scope';
import {
  describeCurveTools,
  type ToolDescriptions,
} from '../../../graph/curveTools/describeCurveTools';
import type { CurveToolKind } from '../../../graph/curveTools/toolSliders';
import { evaluateGraph } from '../../../graph/evaluateGraph';
import { createGraphContent } from '../../../graph/test/createGraphContent';
import type { Reflection } from '../../../graph/transform/transformation';
import { EMPTY_GRAPH_CONTENT, updatePlaneSettings, type PlaneContent } from '../../planeContent';
import { DEFAULT_PLANE_VIEW } from '../../planeView';
import { addCurveTool } from '../addCurveTool';
import { updateArea, updateRowTools } from '../curveToolEdits';

export const PHONE_VIEWPORT = { ...DEFAULT_PLANE_VIEW, width: 390, height: 400 };

/** Returns a graph of `sources` whose first row, row0, has each of `kinds`. */
export function createToolContent(
  sources: readonly string[],
  kinds: readonly CurveToolKind[],
  angleUnit: AngleUnit = 'radians',
): PlaneContent {
  const { parameters, expressions } = createGraphContent(sources);
  return kinds.reduce(
    (content, kind) => addCurveTool(content, 'row0', kind, PHONE_VIEWPORT),
    updatePlaneSettings({ ...EMPTY_GRAPH_CONTENT, parameters, expressions }, { angleUnit }),
  );
}

export function setSliders(content: PlaneContent, values: ParameterValues): PlaneContent {
  return Object.entries(values).reduce(
    (updated, [name, value]) => setParameterValue(updated, name, value),
    content,
  );
}

/** `values` may set the transformation's sliders: a_1 and b_1 stretch; h_1 and k_1 shift. */
export function createTransformedContent(
  source: string,
  values: ParameterValues,
  reflection: Reflection = 'none',
): PlaneContent {
  const content = setSliders(createToolContent([source], ['transform']), values);
  const transform = { ...content.expressions[0].transform, reflection };
  return updateRowTools(content, 'row0', { transform });
}

export function describeFirstRow(content: PlaneContent): ToolDescriptions {
  const graph = evaluateGraph(content);
  return describeCurveTools(graph.rows[0], graph);
}

/** The area is under the only one of `sources`, or between the two. */
export function createAreaContent(
  sources: readonly string[],
  min: string,
  max: string,
): PlaneContent {
  const content = createToolContent(sources, ['area']);
  return updateArea(content, 'row0', {
    bounds: { min, max },
    baseRowId: content.expressions[1]?.id,
  });
}
