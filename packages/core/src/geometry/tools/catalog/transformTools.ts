import { CONTENT_COLORS } from '../../../scene/sceneTheme';
import type { FigureBuilder } from '../../edits/figureBuilder';
import { findObject, findValueType } from '../../evaluation/figure';
import type { PlainKind } from '../../model/geometryObject';
import { createLabel } from '../../naming/labels';
import { findLabel } from '../../naming/objectNames';
import { createKindTool, type ConstructionTool, type ToolInputs } from './constructionTool';

/** Adds the image of the first parent. That of a polygon or segment joins its points' images. */
function addImage(builder: FigureBuilder, kind: PlainKind, inputs: ToolInputs): string {
  const { parentIds, formulas } = inputs;
  const [sourceId = '', ...otherParentIds] = parentIds;
  const figure = builder.getFigure();
  const source = findObject(figure, sourceId);
  const sourceLabel = findLabel(figure, sourceId);
  const appearance = {
    label: sourceLabel && createLabel(figure, [`${sourceLabel}'`]),
    style:
      findValueType(figure, sourceId) === 'point'
        ? undefined
        : { color: CONTENT_COLORS.orange.color },
  };
  if (source?.kind !== 'polygon' && source?.kind !== 'segment') {
    return builder.addObject({ kind, parentIds, formulas }, appearance);
  }

  const imageIds = source.parentIds.map((pointId) =>
    addImage(builder, kind, { ...inputs, parentIds: [pointId, ...otherParentIds] }),
  );
  return builder.addObject({ kind: source.kind, parentIds: imageIds }, appearance);
}

function createTransformTool(
  kind: PlainKind,
  name: string,
  secondPrompt: string,
): ConstructionTool {
  return {
    ...createKindTool(kind, name, [`Tap what to ${name.toLowerCase()}`, secondPrompt]),
    construct: (builder, inputs) => {
      addImage(builder, kind, inputs);
    },
  };
}

export const TRANSFORM_TOOLS = {
  reflect: createTransformTool('reflection', 'Reflect', 'Tap the mirror line or point'),
  rotate: createTransformTool('rotation', 'Rotate', 'Tap the centre'),
  translate: createTransformTool('translation', 'Translate', 'Tap a vector'),
  dilate: createTransformTool('dilation', 'Dilate', 'Tap the centre'),
} satisfies Record<string, ConstructionTool>;
