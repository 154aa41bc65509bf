import { LINE_WIDTHS } from '../../../scene/lineStyle';
import { listInputFields } from '../../edits/objectInputs';
import { findObject } from '../../evaluation/figure';
import { MAX_PARENT_COUNT } from '../../model/geometryObject';
import { createLabel } from '../../naming/labels';
import { LINEAR_TYPES, POINT_TYPES, VECTOR_TYPES } from '../../values/geometryValue';
import type { ConstructionTool, ToolStep } from './constructionTool';

const ORIGIN_STEP: ToolStep = { prompt: 'Tap where the force acts', types: POINT_TYPES };

/** For the parallel and the normal component: Wx and Wy, or Wt and Wn. */
const COMPONENT_SUFFIXES = { axisComponent: ['x', 'y'], lineComponent: ['t', 'n'] } as const;

const resolve: ConstructionTool = {
  name: 'Resolve',
  steps: [
    { prompt: 'Tap a force or vector', types: VECTOR_TYPES },
    { prompt: 'Tap a line', types: LINEAR_TYPES },
  ],
  variableCount: { minCount: 1, maxCount: 2, finishLabel: 'Use the axes' },
  construct: (builder, { parentIds }) => {
    const vector = findObject(builder.getFigure(), parentIds[0]);
    if (vector === undefined) return;

    const kind = parentIds.length === 1 ? 'axisComponent' : 'lineComponent';
    COMPONENT_SUFFIXES[kind].forEach((suffix, index) =>
      builder.addObject(
        { kind, parentIds, isNormal: index === 1 },
        {
          label: createLabel(builder.getFigure(), [vector.label + suffix]),
          style: {
            color: vector.style.color,
            width: LINE_WIDTHS.thin,
            dash: 'dashed',
            labelMode: 'value',
          },
        },
      ),
    );
  },
};

export const FORCE_TOOLS = {
  force: {
    name: 'Force',
    steps: [ORIGIN_STEP],
    fields: listInputFields('force'),
    formOptions: ['label'],
    construct: (builder, { parentIds, formulas, label }) => {
      builder.addObject({ kind: 'force', parentIds, formulas }, { label });
    },
  },
  forceAlongLine: {
    name: 'Force by line',
    steps: [ORIGIN_STEP, { prompt: 'Tap the line it acts along or across', types: LINEAR_TYPES }],
    fields: listInputFields('forceAlongLine'),
    formOptions: ['label', 'quarterTurnCount'],
    construct: (builder, { parentIds, formulas, label, quarterTurnCount = 0 }) => {
      builder.addObject(
        { kind: 'forceAlongLine', parentIds, formulas, quarterTurnCount },
        { label },
      );
    },
  },
  resultant: {
    name: 'Resultant',
    steps: [{ prompt: 'Tap each force or vector', types: VECTOR_TYPES }],
    variableCount: { minCount: 2, maxCount: MAX_PARENT_COUNT, finishLabel: 'Finish' },
    construct: (builder, { parentIds }) => {
      const guide = parentIds.length === 2 ? 'parallelogram' : 'tipToTail';
      builder.addObject({ kind: 'resultant', parentIds, guide });
    },
  },
  resolve,
} satisfies Record<string, ConstructionTool>;
