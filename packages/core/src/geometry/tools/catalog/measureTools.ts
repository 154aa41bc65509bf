import { findTypedValue } from '../../evaluation/figure';
import { POLYGON_TYPES, SHAPE_TYPES } from '../../values/geometryValue';
import { findPartAt } from '../hitTest';
import { createKindTool, createPointSteps, type ConstructionTool } from './constructionTool';
import { addSegmentShortcut } from './segmentShortcut';

const angle: ConstructionTool = {
  name: 'Angle',
  steps: createPointSteps(
    'Tap a point, or inside a polygon',
    'Tap the vertex',
    'Tap a point on the other arm',
  ),
  tryShortcut: (builder, { figure, canvas: { viewport }, point }) => {
    const part = findPartAt(figure, { point, viewport, types: SHAPE_TYPES, prefersSides: true });
    const polygon = findTypedValue(figure, part?.id, POLYGON_TYPES);
    if (part === undefined || polygon === undefined || part.sideIndex !== undefined) return false;

    polygon.vertices.forEach((_, vertexIndex) =>
      builder.addObject({ kind: 'interiorAngle', parentIds: [part.id], vertexIndex }),
    );
    return true;
  },
  construct: (builder, { parentIds }) => {
    builder.addObject({ kind: 'angle', parentIds, angleMode: 'minor' });
  },
};

export const MEASURE_TOOLS = {
  angle,
  length: addSegmentShortcut({
    name: 'Length',
    steps: createPointSteps('Tap a segment or a point', 'Tap the other point'),
    construct: (builder, { parentIds }) => {
      builder.addObject({ kind: 'segment', parentIds }, { style: { labelMode: 'value' } });
    },
  }),
  calculation: createKindTool('calculation', 'Calculate', []),
} satisfies Record<string, ConstructionTool>;
