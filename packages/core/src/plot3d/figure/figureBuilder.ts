import type { Result } from '../../common/result';
import type { ParameterValues } from '../../expression/scope';
import type { Plot3dContent } from '../plot3dContent';
import { getRowStyleKind } from '../rows/classifyRow3d';
import { buildRowGeometry } from '../rows/rowGeometry';
import { buildSolid } from '../solids/buildSolid';
import { listSolidVariableNames } from '../solids/solidFormulas';
import { getVertexSuffix, listVertexLabels } from '../solids/vertexLabels';
import { intersectIntervals, isBoxEmpty, type Box } from '../space/box';
import { mapAxes } from '../space/vector3';
import { resolveStyle, type ResolvedStyle } from '../surfaceStyle';
import { createAxisFrame, type AxisFrame } from './axisFrame';
import { findAutomaticZRange, getFigureSubject, getReferenceValues } from './axisRanges';
import { evaluatePlot3d, type Plot3dEvaluation } from './evaluation';
import type { Figure, FigureGeometry, FigureObject } from './figure';
import { buildSections, type SectionCache } from './figureSections';
import { createKeyedCache, type KeyedCache } from './keyedCache';
import { getGeometryBox } from './geometryBox';
import type { Measurements, ObjectMeasurement } from './measurements';

interface MeasuredFigure {
  readonly figure: Figure;
  readonly measurements: Measurements;
}

export type BuildFigure = (content: Plot3dContent, overrides?: ParameterValues) => MeasuredFigure;

type GeometryResult = Result<FigureGeometry> | undefined;
type GeometryCache = KeyedCache<GeometryResult>;

interface BuiltObject {
  readonly id: string;
  readonly style: ResolvedStyle;
  readonly result: GeometryResult;
}

function buildRows(
  { rows, scope }: Plot3dEvaluation,
  box: Box,
  resolution: number,
  cache: GeometryCache,
): BuiltObject[] {
  return rows.map(({ row, form, variableNames }) => {
    const values = variableNames.map((name) => scope.values[name]);
    const inputJson = JSON.stringify([form, row.ranges, values, box, resolution]);
    const result = cache.getValue(`row:${row.id}`, [inputJson], () =>
      buildRowGeometry(form, row, { scope, box, resolution }),
    );
    return { id: row.id, style: resolveStyle(row.style, getRowStyleKind(form)), result };
  });
}

function buildSolids(
  content: Plot3dContent,
  { solids, functions, scope }: Plot3dEvaluation,
  cache: GeometryCache,
): BuiltObject[] {
  return solids.map((solid) => {
    const { id, style, ...definition } = solid;
    const suffix = getVertexSuffix(content.solids, solid);
    const values = listSolidVariableNames(solid, functions).map((name) => scope.values[name]);
    const inputJson = JSON.stringify([definition, suffix, values, [...functions]]);
    const result = cache.getValue(`solid:${id}`, [inputJson], () => {
      const geometry = buildSolid(solid, functions, scope);
      if (!geometry.ok) return geometry;
      const vertexLabels = listVertexLabels(solid.kind, geometry.value, suffix);
      return { ok: true, value: { kind: 'solid', solid: geometry.value, vertexLabels } };
    });
    return { id, style: resolveStyle(style, 'solid'), result };
  });
}

function measureObject(result: GeometryResult, box: Box): ObjectMeasurement | undefined {
  if (!result) return undefined;
  if (!result.ok) return { kind: 'error', message: result.error };

  const geometry = result.value;
  if (geometry.kind === 'solid' && !isBoxEmpty(geometry.solid.box)) {
    const { volume, surfaceArea, isClipped = false } = geometry.solid;
    return { kind: 'solid', volume, surfaceArea, isClipped };
  }
  const geometryBox = getGeometryBox(geometry);
  const visibleBox = mapAxes((axis) => intersectIntervals(geometryBox[axis], box[axis]));
  return isBoxEmpty(visibleBox) ? { kind: 'outOfRange' } : undefined;
}

/** The result keeps its identity while it is equal, and a moving slider costs no fitting. */
function createAxisFrameBuilder(): (content: Plot3dContent) => AxisFrame {
  let previous: { readonly inputJson: string; readonly frame: AxisFrame } | undefined;

  return (content) => {
    const { parameters, settings } = content;
    const referenceValues = getReferenceValues(parameters);
    const inputJson = JSON.stringify({ ...content, parameters: referenceValues });
    if (previous?.inputJson === inputJson) return previous.frame;

    const reference = evaluatePlot3d(content, referenceValues);
    const z = settings.zRange ?? findAutomaticZRange(reference, settings);
    const frame = createAxisFrame(
      { x: settings.xRange, y: settings.yRange, z },
      getFigureSubject(reference),
    );
    const isEqual = JSON.stringify(frame) === JSON.stringify(previous?.frame);
    previous = { inputJson, frame: previous && isEqual ? previous.frame : frame };
    return previous.frame;
  };
}

/** The returned function rebuilds only the objects whose inputs changed since its last call. */
export function createFigureBuilder(): BuildFigure {
  const buildAxisFrame = createAxisFrameBuilder();
  const geometryCache = createKeyedCache<GeometryResult>();
  const sectionCache: SectionCache = createKeyedCache();

  return (content, overrides) => {
    const { settings } = content;
    const frame = buildAxisFrame(content);
    const evaluation = evaluatePlot3d(content, overrides);
    const objects: FigureObject[] = [];
    const objectMeasurements: Measurements['objects'] = {};
    for (const { id, style, result } of [
      ...buildSolids(content, evaluation, geometryCache),
      ...buildRows(evaluation, frame.box, settings.resolution, geometryCache),
    ]) {
      const measurement = measureObject(result, frame.box);
      if (measurement) objectMeasurements[id] = measurement;
      if (result?.ok) objects.push({ id, style, geometry: result.value });
    }
    const sections = buildSections(objects, sectionCache);
    geometryCache.evictUnusedValues();
    sectionCache.evictUnusedValues();

    return {
      figure: {
        frame,
        hasAxes: settings.hasAxes,
        objects: [...objects, ...sections.map(({ object }) => object)],
      },
      measurements: {
        zRange: frame.box.z,
        objects: objectMeasurements,
        sections: sections.map(({ measurement }) => measurement),
      },
    };
  };
}
