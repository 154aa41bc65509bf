import * as z from 'zod';
import type { EditorStore } from '../editor/editorStore';
import type { View2d } from '../math/viewport';
import { listPlaneLatex } from '../plane/buildPlaneScene';
import { whiteboardItemSchema } from './item';
import { pageSchema } from './page';

export const MAX_ITEM_COUNT = 50_000;

export const whiteboardContentSchema = z.strictObject({
  page: pageSchema,
  /** Oldest first. */
  items: z.array(whiteboardItemSchema).max(MAX_ITEM_COUNT),
});

export type WhiteboardContent = Readonly<z.infer<typeof whiteboardContentSchema>>;
export type WhiteboardStore = EditorStore<WhiteboardContent, View2d>;

export const DEFAULT_WHITEBOARD_CONTENT: WhiteboardContent = {
  page: { color: 'automatic', paper: 'dotted' },
  items: [],
};

/** Lists each image that the board refers to, once. */
export function listAssetHashes({ items }: WhiteboardContent): string[] {
  const assetHashes = items.filter((item) => 'assetHash' in item).map((item) => item.assetHash);
  return Array.from(new Set(assetHashes));
}

export function listWhiteboardLatex({ items }: WhiteboardContent): string[] {
  return [
    ...items.filter((item) => item.kind === 'formula').map(({ latex }) => latex),
    ...items
      .filter((item) => item.kind === 'planeFigure')
      .flatMap(({ content }) => listPlaneLatex(content)),
  ];
}
