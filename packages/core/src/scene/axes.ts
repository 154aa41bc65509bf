import { clampNumber } from '../math/scalar';
import { ORIGIN } from '../math/vector';
import { getWorldBounds, toScreenPoint, type Viewport } from '../math/viewport';
import { formatSegment } from './pathData';
import type { PathNode, SceneNode, TextNode } from './sceneNode';
import type { SceneTheme } from './sceneTheme';
import {
  estimateLabelWidth,
  getAxisTicks,
  selectLabeledTicks,
  TICK_FONT_SIZE,
  type AxisTicks,
  type TickUnit,
} from './ticks';

const AXIS_WIDTH_PX = 1.25;
const GRID_WIDTH_PX = 1;
const LABEL_GAP_PX = 6;
const NAME_FONT_SIZE = 17;

export interface AxesOptions {
  readonly hasAxes: boolean;
  readonly hasGrid: boolean;
  readonly xTickUnit: TickUnit;
  readonly xName: string;
  readonly yName: string;
}

export interface PlaneTicks {
  readonly x: AxisTicks;
  readonly y: AxisTicks;
}

type LabelLayout = Pick<TextNode, 'id' | 'text' | 'x' | 'y' | 'anchor'>;

export function getPlaneTicks(viewport: Viewport, xTickUnit: TickUnit): PlaneTicks {
  const { xMin, xMax, yMin, yMax } = getWorldBounds(viewport);
  return {
    x: getAxisTicks({ min: xMin, max: xMax, pixelsPerUnit: viewport.scaleX, unit: xTickUnit }),
    y: getAxisTicks({ min: yMin, max: yMax, pixelsPerUnit: viewport.scaleY, unit: 'number' }),
  };
}

/** Returns one path of the visible vertical lines at `xValues` and horizontal lines at `yValues`. */
function formatLines(
  viewport: Viewport,
  xValues: readonly number[],
  yValues: readonly number[],
): string {
  const { width, height } = viewport;
  const verticalLines = xValues
    .map((value) => toScreenPoint(viewport, { x: value, y: 0 }).x)
    .filter((x) => x >= 0 && x <= width)
    .map((x) => formatSegment({ x, y: 0 }, { x, y: height }));
  const horizontalLines = yValues
    .map((value) => toScreenPoint(viewport, { x: 0, y: value }).y)
    .filter((y) => y >= 0 && y <= height)
    .map((y) => formatSegment({ x: 0, y }, { x: width, y }));
  return [...verticalLines, ...horizontalLines].join('');
}

function createLineNode(id: string, pathData: string, color: string, width: number): PathNode {
  return { kind: 'path', id, pathData, stroke: { color, width, lineCap: 'butt' } };
}

function buildGridNodes(viewport: Viewport, { x, y }: PlaneTicks, theme: SceneTheme): PathNode[] {
  const minorLines = formatLines(viewport, x.minorValues, y.minorValues);
  const majorLines = formatLines(
    viewport,
    x.majorTicks.map(({ value }) => value),
    y.majorTicks.map(({ value }) => value),
  );
  return [
    createLineNode('minorGrid', minorLines, theme.minorGrid, GRID_WIDTH_PX),
    createLineNode('majorGrid', majorLines, theme.majorGrid, GRID_WIDTH_PX),
  ];
}

/** Labels follow their axis, and stay at the nearest edge when it leaves the canvas. */
function layoutTickLabels(viewport: Viewport, ticks: PlaneTicks): LabelLayout[] {
  const { width, height } = viewport;
  const origin = toScreenPoint(viewport, ORIGIN);
  const lineHeight = TICK_FONT_SIZE + LABEL_GAP_PX;
  const xBaseline = clampNumber(origin.y + lineHeight, lineHeight, height - LABEL_GAP_PX);
  const labels: Omit<LabelLayout, 'id'>[] = [];

  for (const { value, label } of selectLabeledTicks(ticks.x, viewport.scaleX)) {
    const { x } = toScreenPoint(viewport, { x: value, y: 0 });
    const isWhole = Math.min(x, width - x) >= estimateLabelWidth(label) / 2;
    if (value !== 0 && isWhole) labels.push({ text: label, x, y: xBaseline, anchor: 'middle' });
  }
  for (const { value, label } of ticks.y.majorTicks) {
    const y = toScreenPoint(viewport, { x: 0, y: value }).y + TICK_FONT_SIZE / 3;
    const x =
      clampNumber(origin.x, estimateLabelWidth(label) + 2 * LABEL_GAP_PX, width) - LABEL_GAP_PX;
    const isClear = y >= TICK_FONT_SIZE && y <= height && Math.abs(y - xBaseline) > TICK_FONT_SIZE;
    if (value !== 0 && isClear) labels.push({ text: label, x, y, anchor: 'end' });
  }
  // Ids are positions in the list, so a pan updates native views instead of replacing them.
  return labels.map((label, index) => ({ id: `tick${index}`, ...label }));
}

function layoutAxisNames(viewport: Viewport, { xName, yName }: AxesOptions): LabelLayout[] {
  const { width, height } = viewport;
  const origin = toScreenPoint(viewport, ORIGIN);
  const margin = 2 * NAME_FONT_SIZE;
  const maxYNameX = width - 2 * margin - (yName.length * NAME_FONT_SIZE) / 2;
  const names: LabelLayout[] = [
    {
      id: 'xName',
      text: xName,
      x: width - LABEL_GAP_PX,
      y: clampNumber(origin.y, 2 * margin, height - NAME_FONT_SIZE) - LABEL_GAP_PX,
      anchor: 'end',
    },
    {
      id: 'yName',
      text: yName,
      x: Math.max(Math.min(origin.x, maxYNameX), margin) + LABEL_GAP_PX,
      y: NAME_FONT_SIZE + LABEL_GAP_PX,
      anchor: 'start',
    },
  ];
  return names.filter(({ text }) => text !== '');
}

function buildAxisNodes(
  viewport: Viewport,
  ticks: PlaneTicks,
  options: AxesOptions,
  theme: SceneTheme,
): SceneNode[] {
  const style = { kind: 'text', haloColor: theme.background } as const;
  const tickStyle = {
    ...style,
    font: 'sans',
    fontSize: TICK_FONT_SIZE,
    color: theme.secondaryText,
  } as const;
  const nameStyle = {
    ...style,
    font: 'serifItalic',
    fontSize: NAME_FONT_SIZE,
    color: theme.text,
  } as const;
  return [
    createLineNode('axes', formatLines(viewport, [0], [0]), theme.axis, AXIS_WIDTH_PX),
    ...layoutTickLabels(viewport, ticks).map((label) => ({ ...label, ...tickStyle })),
    ...layoutAxisNames(viewport, options).map((label) => ({ ...label, ...nameStyle })),
  ];
}

export function buildAxesNodes(
  viewport: Viewport,
  options: AxesOptions,
  theme: SceneTheme,
): SceneNode[] {
  const ticks = getPlaneTicks(viewport, options.xTickUnit);
  return [
    ...(options.hasGrid ? buildGridNodes(viewport, ticks, theme) : []),
    ...(options.hasAxes ? buildAxisNodes(viewport, ticks, options, theme) : []),
  ];
}
