import type { ConstructionTool } from './constructionTool';
import { CONSTRUCT_TOOLS } from './constructTools';
import { DRAW_TOOLS } from './drawTools';
import { FORCE_TOOLS } from './forceTools';
import { MEASURE_TOOLS } from './measureTools';
import { TRANSFORM_TOOLS } from './transformTools';

const CONSTRUCTION_TOOLS = {
  ...DRAW_TOOLS,
  ...CONSTRUCT_TOOLS,
  ...MEASURE_TOOLS,
  ...TRANSFORM_TOOLS,
  ...FORCE_TOOLS,
};

const TOOLS = {
  ...CONSTRUCTION_TOOLS,
  drag: { name: 'Drag' },
  text: { name: 'Text' },
  relation: { name: 'Check relation' },
};

export type ToolId = keyof typeof TOOLS;

export const TOOL_GROUPS = {
  Draw: ['drag', 'point', 'segment', 'line', 'ray', 'vector', 'circle', 'polygon', 'angle', 'text'],
  Construct: [
    'drag',
    'midpoint',
    'perpendicular',
    'parallel',
    'intersection',
    'pointOnPath',
    'angleBisector',
    'perpendicularBisector',
    'tangents',
    'locus',
  ],
  Shapes: [
    'drag',
    'circleByRadius',
    'circleThroughThreePoints',
    'compass',
    'arc',
    'regularPolygon',
    'ellipse',
    'hyperbola',
    'parabola',
  ],
  Measure: [
    'drag',
    'length',
    'angle',
    'calculation',
    'relation',
    'coordinates',
    'segmentByLength',
    'angleBySize',
  ],
  Transform: ['drag', 'reflect', 'rotate', 'translate', 'dilate', 'vector'],
  Forces: ['drag', 'force', 'forceAlongLine', 'resultant', 'resolve', 'vector', 'angleBySize'],
} as const satisfies Record<string, readonly ToolId[]>;

export type ToolGroup = keyof typeof TOOL_GROUPS;

export function getToolName(toolId: ToolId): string {
  return TOOLS[toolId].name;
}

export function findConstructionTool(toolId: ToolId): ConstructionTool | undefined {
  const tool: ConstructionTool | Pick<ConstructionTool, 'name'> = TOOLS[toolId];
  return 'steps' in tool ? tool : undefined;
}
