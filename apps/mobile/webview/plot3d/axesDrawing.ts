import { AXIS_NAMES, type AxisName } from '@app/core/plot3d/space/vector3';
import { CONTENT_COLORS, resolveContentColor } from '@app/core/scene/sceneTheme';
import { RENDER_ORDERS, type Drawing, type DrawingContext, type Marker } from './drawing';
import { createLineMeshes } from './lineMeshes';

const AXIS_COLORS: Record<AxisName, string> = {
  x: CONTENT_COLORS.red.color,
  y: CONTENT_COLORS.green.color,
  z: CONTENT_COLORS.blue.color,
};
const AXIS_LINE = { width: 1.25, hiddenOpacity: 0.8, renderOrder: RENDER_ORDERS.axis };
const GRID_LINE = { width: 1, renderOrder: RENDER_ORDERS.grid };
const TICK_RADIUS = 1.75;

function drawAxis(name: AxisName, context: DrawingContext): Drawing {
  const { frame, theme } = context;
  const { start, arrowTip, ticks } = frame.axes[name];
  const color = resolveContentColor(AXIS_COLORS[name], theme);
  return {
    meshes: createLineMeshes([[start, arrowTip]], { ...AXIS_LINE, color }, context),
    markers: [
      { kind: 'arrowhead', point: arrowTip, tail: start, color },
      { kind: 'name', point: arrowTip, anchor: start, color, text: name },
      ...ticks.flatMap(({ point, label }): Marker[] => [
        { kind: 'dot', point, color, radius: TICK_RADIUS },
        { kind: 'tick', point, anchor: arrowTip, color: theme.text, text: label },
      ]),
    ],
  };
}

export function drawAxes(context: DrawingContext): Drawing {
  const { frame, theme } = context;
  const axes = AXIS_NAMES.map((name) => drawAxis(name, context));
  return {
    meshes: [
      ...createLineMeshes(frame.gridLines, { ...GRID_LINE, color: theme.majorGrid }, context),
      ...axes.flatMap(({ meshes }) => meshes),
    ],
    markers: axes.flatMap(({ markers }) => markers),
  };
}
