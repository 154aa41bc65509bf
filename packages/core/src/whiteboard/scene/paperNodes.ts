import { range } from 'd3-array';
import { getModulo } from '../../math/scalar';
import { ORIGIN } from '../../math/vector';
import { toScreenPoint, type Viewport } from '../../math/viewport';
import { formatSegment } from '../../scene/pathData';
import type { PathNode } from '../../scene/sceneNode';
import type { SceneTheme } from '../../scene/sceneTheme';
import type { Paper } from '../page';

const SPACINGS = { dotted: 24, squared: 24, ruled: 36 } as const;

/** The spacing doubles as often as it takes to stay above this. */
const MIN_SPACING_PX = 16;
const DOT_LENGTH_PX = 0.1;

export function buildPaperNodes(paper: Paper, viewport: Viewport, theme: SceneTheme): PathNode[] {
  if (paper === 'plain') return [];

  const { width, height } = viewport;
  const baseSpacingPx = SPACINGS[paper] * viewport.scaleX;
  const doublingCount = Math.max(0, Math.ceil(Math.log2(MIN_SPACING_PX / baseSpacingPx)));
  const spacingPx = baseSpacingPx * 2 ** doublingCount;
  const origin = toScreenPoint(viewport, ORIGIN);
  const firstX = getModulo(origin.x, spacingPx) - spacingPx;
  const rows = range(getModulo(origin.y, spacingPx), height, spacingPx).map((y) =>
    formatSegment({ x: firstX, y }, { x: width, y }),
  );
  const columns = (paper === 'squared' ? range(firstX, width, spacingPx) : []).map((x) =>
    formatSegment({ x, y: 0 }, { x, y: height }),
  );

  // A row of dots is one dashed line with round caps.
  const dashPattern = [DOT_LENGTH_PX, spacingPx - DOT_LENGTH_PX];
  const stroke =
    paper === 'dotted'
      ? { color: theme.text, opacity: 0.22, width: 2, dashPattern }
      : { color: theme.text, opacity: 0.11, width: 1 };
  return [{ kind: 'path', id: 'paper', pathData: rows.concat(columns).join(''), stroke }];
}
