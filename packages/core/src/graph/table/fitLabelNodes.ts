import { ORIGIN, type Point } from '../../math/vector';
import { toScreenPoint, toWorldPoint, type Viewport } from '../../math/viewport';
import type { TextNode } from '../../scene/sceneNode';
import type { SceneTheme } from '../../scene/sceneTheme';
import { estimateTextWidth } from '../../scene/textWidth';
import { formatRSquared } from '../regression/fitEquation';
import type { Fit } from '../regression/fitPoints';
import { getTableColors } from './tableColors';

const FONT_SIZE = 14;
const EXPONENT_FONT_SIZE = 11;
const EXPONENT_RISE_PX = 6;
const LINE_HEIGHT_PX = 19;
const EDGE_MARGIN_PX = 12;
/** Clears the buttons that float at the top right of the canvas. */
const CONTROLS_MARGIN_PX = 68;
const CONTROLS_BOTTOM_PX = 180;
const MAX_WIDTH_FRACTION = 0.7;
/** The first baseline, as a fraction of the canvas height. */
const UPPER_POSITION = 0.2;
const LOWER_POSITION = 0.68;
/** A first baseline less than this far above the x axis would overprint the axis name. */
const AXIS_NAME_CLEARANCE_PX = 46;

function wrapTerms(terms: readonly string[], maxWidthPx: number): string[] {
  const lines: string[] = [];
  let line = '';
  for (const term of terms) {
    const extendedLine = `${line} ${term}`.trim();
    const isOverflowing = line !== '' && estimateTextWidth(extendedLine, FONT_SIZE) > maxWidthPx;
    if (isOverflowing) lines.push(line);
    line = isOverflowing ? term : extendedLine;
  }
  return [...lines, line];
}

/** Returns the right end of the first baseline: below the curve if that is high there, else above. */
function getLabelPosition(fit: Fit, viewport: Viewport): Point {
  const { width, height, centerY } = viewport;
  const { x } = toWorldPoint(viewport, { x: (1 - MAX_WIDTH_FRACTION / 2) * width, y: 0 });
  const preferredY = (fit.evaluate(x) > centerY ? LOWER_POSITION : UPPER_POSITION) * height;
  const axisY = toScreenPoint(viewport, ORIGIN).y;
  const raisedY = axisY - AXIS_NAME_CLEARANCE_PX;
  const isOnAxis = preferredY > raisedY && preferredY < axisY + 2 * LINE_HEIGHT_PX;
  const y = isOnAxis && raisedY >= LINE_HEIGHT_PX ? raisedY : preferredY;
  return { x: width - (y < CONTROLS_BOTTOM_PX ? CONTROLS_MARGIN_PX : EDGE_MARGIN_PX), y };
}

/** Writes the equation and R² on the canvas, so that they appear in exports and presentations. */
export function buildFitLabelNodes(fit: Fit, viewport: Viewport, theme: SceneTheme): TextNode[] {
  const { terms, exponent = '' } = fit.equation;
  const { x, y } = getLabelPosition(fit, viewport);
  const exponentX = x - estimateTextWidth(exponent, EXPONENT_FONT_SIZE);
  const lines = wrapTerms(terms, MAX_WIDTH_FRACTION * viewport.width);
  const style = {
    kind: 'text',
    font: 'sans',
    fontSize: FONT_SIZE,
    anchor: 'end',
    color: getTableColors(theme).fit,
    haloColor: theme.background,
  } as const;

  const nodes: TextNode[] = [
    ...lines.map((text, index) => ({
      ...style,
      id: `table:equation${index}`,
      text,
      x: exponentX,
      y: y + index * LINE_HEIGHT_PX,
    })),
    {
      ...style,
      id: 'table:exponent',
      text: exponent,
      x: exponentX,
      y: y - EXPONENT_RISE_PX,
      fontSize: EXPONENT_FONT_SIZE,
      anchor: 'start',
    },
    {
      ...style,
      id: 'table:rSquared',
      text: formatRSquared(fit.rSquared),
      x,
      y: y + lines.length * LINE_HEIGHT_PX,
    },
  ];
  return nodes.filter(({ text }) => text !== '');
}
