import * as z from 'zod';
import { idSchema } from '../../common/id';
import { pointSchema } from '../../math/vector';
import { MAX_LATEX_LENGTH } from '../../scene/formulaLayout';
import { lineStyleSchema } from '../../scene/lineStyle';
import { geometryFormulaSchema } from './geometryFormula';

export const MAX_OBJECT_COUNT = 2000;
export const MAX_PARENT_COUNT = 100;
export const MAX_LABEL_LENGTH = 12;
export const MAX_TEXT_LENGTH = MAX_LATEX_LENGTH;
const MAX_MARK_COUNT = 3;

const objectStyleSchema = lineStyleSchema.extend({
  fillOpacity: z.number().min(0).max(1),
  isHidden: z.boolean(),
  isTraced: z.boolean(),
  labelMode: z.enum(['none', 'name', 'value', 'both']),
  /** Pixels from the label's anchor to its centre. Absent while it is positioned automatically. */
  labelOffset: pointSchema.optional(),
  /** Equality marks: one entry for a segment or an angle, one for each side of a polygon. */
  markCounts: z.array(z.int().min(0).max(MAX_MARK_COUNT)).max(MAX_PARENT_COUNT).readonly(),
});

const commonFieldsSchema = z.strictObject({
  id: idSchema,
  label: z.string().min(1).max(MAX_LABEL_LENGTH),
  style: objectStyleSchema,
  /** Ids of earlier objects, or of expression rows. */
  parentIds: z.array(idSchema).max(MAX_PARENT_COUNT).readonly(),
  formulas: z.array(geometryFormulaSchema).readonly().optional(),
});

const branchSchema = z.literal([1, -1]);

/** Kinds that are fully defined by their parents and formulas. */
const plainKindSchema = z.enum([
  'coordinatePoint',
  'midpoint',
  'otherIntersection',
  'segment',
  'line',
  'ray',
  'vector',
  'perpendicular',
  'parallel',
  'perpendicularBisector',
  'angleBisector',
  'tangent',
  'circle',
  'circleByRadius',
  'circleThroughThreePoints',
  'compass',
  'arc',
  'ellipse',
  'hyperbola',
  'parabola',
  'polygon',
  'regularPolygon',
  'locus',
  'reflection',
  'rotation',
  'translation',
  'dilation',
  'force',
  'calculation',
]);

const geometryObjectSchema = z.discriminatedUnion('kind', [
  commonFieldsSchema.extend({ kind: plainKindSchema }),
  commonFieldsSchema.extend({ kind: z.literal('point'), position: pointSchema }),
  commonFieldsSchema.extend({ kind: z.literal('pointOnPath'), pathParameter: z.number() }),
  commonFieldsSchema.extend({
    kind: z.enum(['intersection', 'tangentPoint']),
    branch: branchSchema,
  }),
  commonFieldsSchema.extend({
    kind: z.literal('curveIntersection'),
    pathParameter: z.number(),
    branch: branchSchema,
  }),
  commonFieldsSchema.extend({
    kind: z.enum(['polygonVertex', 'interiorAngle']),
    vertexIndex: z.int().min(0),
  }),
  commonFieldsSchema.extend({
    kind: z.literal('angle'),
    angleMode: z.enum(['minor', 'reflex', 'counterclockwise']),
  }),
  commonFieldsSchema.extend({
    kind: z.literal('forceAlongLine'),
    quarterTurnCount: z.int().min(0).max(3),
  }),
  commonFieldsSchema.extend({
    kind: z.literal('resultant'),
    guide: z.enum(['none', 'parallelogram', 'tipToTail']),
  }),
  commonFieldsSchema.extend({
    kind: z.enum(['axisComponent', 'lineComponent']),
    /** Selects the component perpendicular to the x axis or to the line. */
    isNormal: z.boolean(),
  }),
  commonFieldsSchema.extend({
    kind: z.literal('text'),
    position: pointSchema,
    text: z.string().min(1).max(MAX_TEXT_LENGTH),
    format: z.enum(['plain', 'latex']),
    fontSize: z.number().min(8).max(96),
  }),
]);

/** Checks each object's fields. `findDependencyError` checks the references between objects. */
export const geometryObjectsSchema = z.array(geometryObjectSchema).max(MAX_OBJECT_COUNT).readonly();

export type GeometryObject = Readonly<z.infer<typeof geometryObjectSchema>>;
export type ObjectKind = GeometryObject['kind'];
export type PlainKind = z.infer<typeof plainKindSchema>;
export type ObjectOfKind<Kind extends ObjectKind> = GeometryObject & { readonly kind: Kind };
export type ObjectStyle = Readonly<z.infer<typeof objectStyleSchema>>;
export type Branch = z.infer<typeof branchSchema>;

type WithoutIdentity<Member> = Member extends unknown
  ? Omit<Member, 'id' | 'label' | 'style'>
  : never;

/** The fields of an object that determine its value. */
export type Construction = WithoutIdentity<GeometryObject>;
