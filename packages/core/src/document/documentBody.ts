import { z } from 'zod';
import { view2dSchema, type View2d } from '../math/viewport';
import {
  DEFAULT_WHITEBOARD_CONTENT,
  whiteboardContentSchema,
  type WhiteboardContent,
} from '../whiteboard/whiteboardContent';
import { DEFAULT_WHITEBOARD_VIEW } from '../whiteboard/whiteboardView';
import type { DocumentType } from './documentType';

// PENDING-PLANE
const planeContentSchema = z.strictObject({});
type PlaneContent = z.infer<typeof planeContentSchema>;
const EMPTY_GRAPH_CONTENT = {};
const EMPTY_GEOMETRY_CONTENT = {};
const DEFAULT_PLANE_VIEW = DEFAULT_WHITEBOARD_VIEW;
// PENDING-3D
const plot3dContentSchema = z.strictObject({});
type Plot3dContent = z.infer<typeof plot3dContentSchema>;
const cameraSchema = view2dSchema;
type Camera = View2d;
const DEFAULT_PLOT3D_CONTENT = {};
const DEFAULT_CAMERA = DEFAULT_WHITEBOARD_VIEW;
// END-PENDING

export interface ContentByType {
  readonly graph: PlaneContent;
  readonly geometry: PlaneContent;
  readonly '3d': Plot3dContent;
  readonly whiteboard: WhiteboardContent;
}

export interface ViewByType {
  readonly graph: View2d;
  readonly geometry: View2d;
  readonly '3d': Camera;
  readonly whiteboard: View2d;
}

/**
 * A union with one member for each of `Types`. As a mapped type, it lets a generic function pass a
 * body to the entry for its type in a table.
 */
export type DocumentBody<Types extends DocumentType = DocumentType> = {
  [Type in Types]: {
    readonly type: Type;
    readonly content: ContentByType[Type];
    readonly view: ViewByType[Type];
  };
}[Types];

export const documentBodySchema: z.ZodType<DocumentBody> = z.discriminatedUnion('type', [
  z.strictObject({ type: z.literal('graph'), content: planeContentSchema, view: view2dSchema }),
  z.strictObject({ type: z.literal('geometry'), content: planeContentSchema, view: view2dSchema }),
  z.strictObject({ type: z.literal('3d'), content: plot3dContentSchema, view: cameraSchema }),
  z.strictObject({
    type: z.literal('whiteboard'),
    content: whiteboardContentSchema,
    view: view2dSchema,
  }),
]);

export const EMPTY_BODIES: { readonly [Type in DocumentType]: DocumentBody<Type> } = {
  graph: { type: 'graph', content: EMPTY_GRAPH_CONTENT, view: DEFAULT_PLANE_VIEW },
  geometry: { type: 'geometry', content: EMPTY_GEOMETRY_CONTENT, view: DEFAULT_PLANE_VIEW },
  '3d': { type: '3d', content: DEFAULT_PLOT3D_CONTENT, view: DEFAULT_CAMERA },
  whiteboard: {
    type: 'whiteboard',
    content: DEFAULT_WHITEBOARD_CONTENT,
    view: DEFAULT_WHITEBOARD_VIEW,
  },
};
