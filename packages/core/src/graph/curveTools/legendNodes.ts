import { formatPolygon } from '../../scene/pathData';
import type { PathNode, SceneNode, TextNode } from '../../scene/sceneNode';
import { resolveContentColor } from '../../scene/sceneTheme';
import type { GraphEvaluation } from '../evaluateGraph';
import type { GraphSceneOptions } from '../scene/markerNodes';
import { listDescriptionLines, listRowsWithTools } from './describeCurveTools';

const FONT_SIZE = 13;
const LINE_HEIGHT = 19;
const MARGIN_PX = 10;
const PADDING_PX = 5;
/** The buttons in the top right corner of the editor cover this much. */
const RIGHT_MARGIN_PX = 60;
const MEAN_CHARACTER_WIDTH_PX = 0.52 * FONT_SIZE;
const BACKDROP_OPACITY = 0.85;

/** Breaks after a comma if possible, so that a step or an equation stays on one line. */
function wrapLine(line: string, maxLength: number): string[] {
  if (line.length <= maxLength) return [line];

  const part = `\\S.{0,${maxLength}}`;
  return line.match(new RegExp(`${part}(?:$|,)|${part}(?= )|${part}`, 'g')) ?? [];
}

function formatBackdrop({ text, x, y }: TextNode): string {
  const left = x - PADDING_PX;
  const right = x + text.length * MEAN_CHARACTER_WIDTH_PX + PADDING_PX;
  const bottom = y + PADDING_PX;
  const top = bottom - LINE_HEIGHT;
  return formatPolygon([
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
  ]);
}

/** Lists the tools' results in their rows' colours, within the top half of the canvas. */
export function buildLegendNodes(
  graph: GraphEvaluation,
  { viewport, theme, isThumbnail }: GraphSceneOptions,
): SceneNode[] {
  if (isThumbnail) return [];

  const availableWidth = viewport.width - MARGIN_PX - RIGHT_MARGIN_PX;
  const maxLength = Math.max(1, Math.floor(availableWidth / MEAN_CHARACTER_WIDTH_PX));
  const lines = listRowsWithTools(graph).flatMap((evaluatedRow) => {
    const color = resolveContentColor(evaluatedRow.row.style.color, theme);
    return listDescriptionLines(evaluatedRow, graph)
      .flatMap((line) => wrapLine(line, maxLength))
      .map((text) => ({ text, color }));
  });
  const textNodes = lines
    .slice(0, Math.floor(viewport.height / 2 / LINE_HEIGHT))
    .map(({ text, color }, index): TextNode => ({
      kind: 'text',
      id: `legend:line${index}`,
      text,
      x: MARGIN_PX,
      y: MARGIN_PX + FONT_SIZE + index * LINE_HEIGHT,
      font: 'sans',
      fontSize: FONT_SIZE,
      color,
      anchor: 'start',
    }));
  const backdropNode: PathNode = {
    kind: 'path',
    id: 'legend:backdrop',
    pathData: textNodes.map(formatBackdrop).join(''),
    fill: { color: theme.background, opacity: BACKDROP_OPACITY },
  };
  return [backdropNode, ...textNodes];
}
