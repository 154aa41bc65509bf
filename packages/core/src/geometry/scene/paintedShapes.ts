import { createStroke, LINE_WIDTHS } from '../../scene/lineStyle';
import type { PathNode } from '../../scene/sceneNode';
import { resolveContentColor, type SceneTheme } from '../../scene/sceneTheme';
import type { ObjectStyle } from '../model/geometryObject';

/** Back to front. */
const PAINT_ROLES = [
  'fill',
  'guide',
  'outline',
  'mark',
  'arrowhead',
  'pointHalo',
  'point',
] as const;

type PaintRole = (typeof PAINT_ROLES)[number];
type Paint = Pick<PathNode, 'stroke' | 'fill'>;

/** Path data, and the part of an object's style with which it is painted. */
export interface PaintedShape {
  readonly role: PaintRole;
  readonly style: ObjectStyle;
  readonly pathData: string;
}

const styleKeys = new WeakMap<ObjectStyle, string>();

function getStyleKey(style: ObjectStyle): string {
  const cachedKey = styleKeys.get(style);
  if (cachedKey !== undefined) return cachedKey;

  const key = [style.color, style.width, style.dash, style.fillOpacity].join('-');
  styleKeys.set(style, key);
  return key;
}

function createPaint(role: PaintRole, style: ObjectStyle, theme: SceneTheme): Paint {
  const color = resolveContentColor(style.color, theme);
  switch (role) {
    case 'fill':
      return { fill: { color, opacity: style.fillOpacity } };
    case 'guide':
      return {
        stroke: { color: theme.secondaryText, width: 1, opacity: 0.7, dashPattern: [5, 5] },
      };
    case 'outline':
      return { stroke: createStroke(style, theme) };
    case 'mark':
      return { stroke: { color, width: LINE_WIDTHS.thin } };
    case 'arrowhead':
      return { fill: { color } };
    case 'pointHalo':
      return { fill: { color, opacity: 0.16 } };
    case 'point':
      return { fill: { color }, stroke: { color: theme.background, width: 1.5 } };
  }
}

/** Merges the shapes that are painted alike, because each path is a native view. */
export function mergeShapes(shapes: readonly PaintedShape[], theme: SceneTheme): PathNode[] {
  const groups = new Map<string, { role: PaintRole; style: ObjectStyle; pathData: string }>();
  shapes.forEach(({ role, style, pathData }) => {
    if (pathData === '') return;
    const id = role + getStyleKey(style);
    const group = groups.get(id);
    if (group) group.pathData += pathData;
    else groups.set(id, { role, style, pathData });
  });
  return [...groups]
    .sort(([, a], [, b]) => PAINT_ROLES.indexOf(a.role) - PAINT_ROLES.indexOf(b.role))
    .map(([id, { role, style, pathData }]) => ({
      kind: 'path',
      id,
      pathData,
      ...createPaint(role, style, theme),
    }));
}
