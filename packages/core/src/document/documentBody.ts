import * as z from 'zod';
import type { View2d } from '../math/viewport';
import {
  EMPTY_GEOMETRY_CONTENT,
  EMPTY_GRAPH_CONTENT,
  planeContentSchema,
  type PlaneContent,
} from '../plane/planeContent';
import { DEFAULT_PLANE_VIEW } from '../plane/planeView';
import { planeViewSchema } from '../plane/planeViewSchema';
import { cameraSchema, DEFAULT_CAMERA, type Camera } from '../plot3d/camera/camera';
import {
  DEFAULT_PLOT3D_CONTENT,
  plot3dContentSchema,
  type Plot3dContent,
} from '../plot3d/plot3dContent';
import {
  DEFAULT_WHITEBOARD_CONTENT,
  whiteboardContentSchema,
  type WhiteboardContent,
} from '../whiteboard/whiteboardContent';
import { DEFAULT_WHITEBOARD_VIEW, whiteboardViewSchema } from '../whiteboard/whiteboardView';
import type { DocumentType } from './documentType';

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
  z.strictObject({ type: z.literal('graph'), content: planeContentSchema, view: planeViewSchema }),
  z.strictObject({
    type: z.literal('geometry'),
    content: planeContentSchema,
    view: planeViewSchema,
  }),
  z.strictObject({ type: z.literal('3d'), content: plot3dContentSchema, view: cameraSchema }),
  z.strictObject({
    type: z.literal('whiteboard'),
    content: whiteboardContentSchema,
    view: whiteboardViewSchema,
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
