import { createTypedPoint, listInputFields } from '../../edits/objectInputs';
import { MAX_PARENT_COUNT } from '../../model/geometryObject';
import { MIN_VERTEX_COUNT } from '../../values/polygons';
import { createKindTool, createPointSteps, type ConstructionTool } from './constructionTool';

const FOCUS_PROMPTS = ['Tap one focus', 'Tap the other focus', 'Tap a point on the curve'];

const segmentByLength: ConstructionTool = {
  name: 'Given length',
  steps: createPointSteps('Tap where the segment starts'),
  fields: [{ label: 'Length', quantity: 'length', defaultSource: '3' }],
  construct: (builder, { parentIds, formulas }) => {
    // The end lies on a hidden circle, so that it can be dragged round the start.
    const circleId = builder.addAuxiliaryObject({ kind: 'circleByRadius', parentIds, formulas });
    const endId = builder.addObject({
      kind: 'pointOnPath',
      parentIds: [circleId],
      pathParameter: 0,
    });
    builder.addObject({ kind: 'segment', parentIds: [...parentIds, endId] });
  },
};

const angleBySize: ConstructionTool = {
  name: 'Given angle',
  steps: createPointSteps('Tap the vertex', 'Tap a point on the first arm'),
  fields: [{ label: 'Angle anticlockwise', quantity: 'angle', defaultSource: '30' }],
  construct: (
    builder,
    { parentIds: [vertexId = '', armId = ''], formulas, formulaValues: [degrees = 0] = [] },
  ) => {
    const imageId = builder.addObject({ kind: 'rotation', parentIds: [armId, vertexId], formulas });
    builder.addObject({ kind: 'segment', parentIds: [vertexId, armId] });
    builder.addObject({ kind: 'segment', parentIds: [vertexId, imageId] });
    builder.addObject({
      kind: 'angle',
      parentIds: degrees < 0 ? [imageId, vertexId, armId] : [armId, vertexId, imageId],
      angleMode: 'counterclockwise',
    });
  },
};

export const DRAW_TOOLS = {
  // The step itself creates the point.
  point: { name: 'Point', steps: createPointSteps('Tap to add a point'), construct: () => {} },
  coordinates: {
    name: 'Coordinates',
    steps: [],
    fields: listInputFields('point'),
    construct: (builder, { formulas = [], formulaValues = [] }) => {
      builder.addObject(createTypedPoint(formulas, formulaValues));
    },
  },
  segment: createKindTool('segment', 'Segment', ['Tap one end', 'Tap the other end']),
  line: createKindTool('line', 'Line', ['Tap a point', 'Tap another point']),
  ray: createKindTool('ray', 'Ray', ['Tap where it starts', 'Tap a point on it']),
  vector: createKindTool('vector', 'Vector', ['Tap the tail', 'Tap the tip']),
  circle: createKindTool('circle', 'Circle', ['Tap the centre', 'Tap a point on it']),
  polygon: {
    ...createKindTool('polygon', 'Polygon', ['Tap the first vertex', 'Tap the next vertex']),
    variableCount: {
      minCount: MIN_VERTEX_COUNT,
      maxCount: MAX_PARENT_COUNT,
      finishLabel: 'Finish',
    },
  },
  circleByRadius: createKindTool('circleByRadius', 'Circle by radius', ['Tap the centre']),
  circleThroughThreePoints: createKindTool('circleThroughThreePoints', '3-point circle', [
    'Tap a point',
    'Tap a second point',
    'Tap a third point',
  ]),
  compass: {
    name: 'Compass',
    steps: createPointSteps('Tap one end of the radius', 'Tap its other end', 'Tap the centre'),
    canRepeatLastPick: true,
    construct: (builder, { parentIds }) => {
      builder.addObject({
        kind: 'compass',
        parentIds: [...parentIds.slice(2), ...parentIds.slice(0, 2)],
      });
    },
  },
  arc: createKindTool('arc', 'Arc', [
    'Tap the centre',
    'Tap the start',
    'Tap the end, anticlockwise',
  ]),
  regularPolygon: createKindTool('regularPolygon', 'Regular polygon', [
    'Tap a vertex',
    'Tap the next vertex',
  ]),
  segmentByLength,
  angleBySize,
  ellipse: createKindTool('ellipse', 'Ellipse', FOCUS_PROMPTS),
  hyperbola: createKindTool('hyperbola', 'Hyperbola', FOCUS_PROMPTS),
  parabola: {
    ...createKindTool('parabola', 'Parabola', ['Tap the focus', 'Tap the directrix']),
    isOrderFree: true,
  },
} satisfies Record<string, ConstructionTool>;
