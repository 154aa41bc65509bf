import type { Bounds } from '../math/bounds';
import type { Size } from '../math/viewport';

/**
 * The display list. Coordinates and lengths are screen pixels, except inside `pathData`.
 * An `id` is unique among its siblings. Renderers skip a node, or a layer's `nodes`, whose object
 * identity is unchanged, so a builder reuses those that an edit did not affect.
 */
export type SceneNode = PathNode | TextNode | ImageNode | GroupNode;

export interface Stroke {
  readonly color: string;
  readonly width: number;
  readonly opacity?: number;
  /** Alternating dash and gap lengths. */
  readonly dashPattern?: readonly number[];
  /** Defaults to round. Joins are always round. */
  readonly lineCap?: 'round' | 'butt';
}

export interface Fill {
  readonly color: string;
  readonly opacity?: number;
  /** Defaults to nonzero. */
  readonly rule?: 'nonzero' | 'evenodd';
}

export interface PathNode {
  readonly kind: 'path';
  readonly id: string;
  /** SVG path data in path units: see `PATH_UNITS_PER_PIXEL`. */
  readonly pathData: string;
  readonly stroke?: Stroke;
  readonly fill?: Fill;
}

export type SceneFont = 'sans' | 'sansBold' | 'serif' | 'serifItalic';

/** The stroke width of the outline that `haloColor` draws around text and formulas. */
export const HALO_WIDTH_PX = 3;

/** One line of text, with its baseline at `y`. */
export interface TextNode {
  readonly kind: 'text';
  readonly id: string;
  readonly text: string;
  readonly x: number;
  readonly y: number;
  readonly font: SceneFont;
  readonly fontSize: number;
  readonly color: string;
  readonly anchor: 'start' | 'middle' | 'end';
  /** Outlines the glyphs so that they stay legible over lines. */
  readonly haloColor?: string;
}

export interface ImageNode extends Size {
  readonly kind: 'image';
  readonly id: string;
  /** A `data:` URI, so that an exported file is self-contained. */
  readonly uri: string;
  readonly x: number;
  readonly y: number;
}

/** Maps a child's point p to `scale * p + translation`. */
export interface GroupTransform {
  readonly translateX: number;
  readonly translateY: number;
  readonly scale: number;
}

export interface GroupNode {
  readonly kind: 'group';
  readonly id: string;
  readonly children: readonly SceneNode[];
  readonly transform?: GroupTransform;
  /** In the children's coordinate space. */
  readonly clipBounds?: Bounds;
}

/** Each layer is one native bitmap, redrawn whole when any of its nodes changes. */
export interface SceneLayer {
  readonly id: string;
  readonly nodes: readonly SceneNode[];
}

export interface Scene extends Size {
  readonly backgroundColor: string;
  /** Back to front. */
  readonly layers: readonly SceneLayer[];
}
