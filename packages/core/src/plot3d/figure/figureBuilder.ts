import type { Result } from '../../common/result';
import type { ParameterValues } from '../../expression/scope';
import { createAxisFrame, getFigureSubject, type AxisFrame } from '../axes/axisFrame';
import { findAxisRanges } from '../axes/axisRanges';
import {
  evaluatePlot3d,
  serializeRowInputs,
  serializeSolidInputs,
  type ClassifiedRow,
  type Plot3dEvaluation,
} from '../evaluatePlot3d';
import { createKeyedCache, type KeyedCache } from '../keyedCache';
import type { Plot3dContent } from '../plot3dContent';
import { getRowStyleKind } from '../rows/classifyRow3d';
import { buildRowGeometry } from '../rows/rowGeometry';
import { buildSolid } from '../solids/buildSolid';
import { getVertexSuffix, listVertexLabels } from '../solids/vertexLabels';
import { intersectIntervals, isBoxEmpty, type Box } from '../space/box';
import { mapAxes } from '../space/vector3';
import { resolveStyle, type ResolvedStyle } from '../surfaceStyle';
import type { Figure, FigureGeometry, FigureObject } from './figure';
import { buildSections, type SectionCache } from './figureSections';
import { getGeometryBox } from './geometryBox';
import type { Measurements, ObjectMeasurement } from './measurements';

/** A lattice costs the cube of its resolution, so it is coarser while one of its sliders moves. */
const MAX_ANIMATED_LATTICE_RESOLUTION = 42;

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

function getRowResolution(
  { form, variableNames }: ClassifiedRow,
  resolution: number,
  overrides: ParameterValues,
): number {
  const hasLattice = form.kind === 'implicit' || form.kind === 'inequality';
  const isAnimated = variableNames.some((name) => name in overrides);
  return hasLattice && isAnimated
    ? Math.min(resolution, MAX_ANIMATED_LATTICE_RESOLUTION)
    : resolution;
}

function buildRows(
  { rows, scope, settings }: Plot3dEvaluation,
  overrides: ParameterValues,
  box: Box,
  cache: GeometryCache,
): BuiltObject[] {
  return rows.map((classifiedRow) => {
    const { row, form } = classifiedRow;
    const resolution = getRowResolution(classifiedRow, settings.resolution, overrides);
    const dependencies = [serializeRowInputs(classifiedRow, scope), box, resolution];
    const result = cache.getValue(`row:${row.id}`, dependencies, () =>
      buildRowGeometry(form, row, { scope, box, resolution }),
    );
    return { id: row.id, style: resolveStyle(row.style, getRowStyleKind(form)), result };
  });
}

function buildSolids(
  content: Plot3dContent,
  evaluation: Plot3dEvaluation,
  cache: GeometryCache,
): BuiltObject[] {
  const { solids, functions, scope } = evaluation;
  return solids.map((solid) => {
    const { id, style } = solid;
    const suffix = getVertexSuffix(content.solids, solid);
    const dependencies = [serializeSolidInputs(solid, evaluation), suffix];
    const result = cache.getValue(`solid:${id}`, dependencies, () => {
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

/** The returned function rebuilds only the objects whose inputs changed since its last call. */
export function createFigureBuilder(): BuildFigure {
  const extentCache = createKeyedCache<Box>();
  const frameCache = createKeyedCache<AxisFrame>();
  const geometryCache = createKeyedCache<GeometryResult>();
  const sectionCache: SectionCache = createKeyedCache();

  return (content, overrides = {}) => {
    const evaluation = evaluatePlot3d(content, overrides);
    const ranges = findAxisRanges(content, evaluation, extentCache);
    const subject = getFigureSubject(evaluation);
    const frame = frameCache.getValue(JSON.stringify(ranges), [subject], () =>
      createAxisFrame(ranges, subject),
    );

    const objects: FigureObject[] = [];
    const objectMeasurements: Measurements['objects'] = {};
    for (const { id, style, result } of [
      ...buildSolids(content, evaluation, geometryCache),
      ...buildRows(evaluation, overrides, frame.box, geometryCache),
    ]) {
      const measurement = measureObject(result, frame.box);
      if (measurement) objectMeasurements[id] = measurement;
      if (result?.ok) objects.push({ id, style, geometry: result.value });
    }
    const sections = buildSections(objects, sectionCache);
    for (const cache of [extentCache, frameCache, geometryCache, sectionCache]) {
      cache.evictUnusedValues();
    }

    return {
      figure: {
        frame,
        hasAxes: content.settings.hasAxes,
        objects: [...objects, ...sections.map(({ object }) => object)],
      },
      measurements: {
        ranges,
        objects: objectMeasurements,
        sections: sections.map(({ measurement }) => measurement),
      },
    };
  };
}
