import * as z from 'zod';
import { angleUnitSchema } from '../expression/angleUnit';
import { parametersSchema } from '../expression/parameter';
import { findDependencyError } from '../geometry/evaluation/dependencies';
import {
  DEFAULT_GEOMETRY_SETTINGS,
  geometrySettingsSchema,
} from '../geometry/model/geometryContent';
import { geometryObjectsSchema } from '../geometry/model/geometryObject';
import { dataTableSchema, EMPTY_TABLE } from '../graph/table/dataTable';
import { expressionRowsSchema } from '../graph/graphContent';
import { axesSettingsSchema, type AxesSettings } from './axesSettings';

const planeSettingsSchema = z.strictObject({
  angleUnit: angleUnitSchema,
  /** Marks holes, jumps and asymptotes. */
  isShowingMarkers: z.boolean(),
  axes: axesSettingsSchema,
  geometry: geometrySettingsSchema,
});

/** The content of Graph and Geometry documents. Each field may depend only on those before it. */
export const planeContentSchema = z
  .strictObject({
    settings: planeSettingsSchema,
    parameters: parametersSchema,
    expressions: expressionRowsSchema,
    table: dataTableSchema,
    objects: geometryObjectsSchema,
  })
  .superRefine(({ expressions, objects }, context) => {
    const rowIds = expressions.map(({ id }) => id);
    const message = findDependencyError(objects, rowIds);
    if (message !== undefined) context.addIssue({ code: 'custom', path: ['objects'], message });
  });

export type PlaneSettings = Readonly<z.infer<typeof planeSettingsSchema>>;
export type PlaneContent = Readonly<z.infer<typeof planeContentSchema>>;

export const EMPTY_GRAPH_CONTENT: PlaneContent = {
  settings: {
    angleUnit: 'radians',
    isShowingMarkers: true,
    axes: { hasAxes: true, hasGrid: true, hasAngleTicks: false, xName: '', yName: '' },
    geometry: DEFAULT_GEOMETRY_SETTINGS,
  },
  parameters: [],
  expressions: [],
  table: EMPTY_TABLE,
  objects: [],
};

export function updatePlaneSettings(
  content: PlaneContent,
  change: Partial<PlaneSettings>,
): PlaneContent {
  return { ...content, settings: { ...content.settings, ...change } };
}

export function updateAxesSettings(
  content: PlaneContent,
  change: Partial<AxesSettings>,
): PlaneContent {
  return updatePlaneSettings(content, { axes: { ...content.settings.axes, ...change } });
}

export const EMPTY_GEOMETRY_CONTENT: PlaneContent = updateAxesSettings(
  updatePlaneSettings(EMPTY_GRAPH_CONTENT, { angleUnit: 'degrees' }),
  { hasAxes: false, hasGrid: false },
);
