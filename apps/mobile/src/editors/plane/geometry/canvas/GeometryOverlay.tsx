import type { Viewport } from '@app/core/math/viewport';
import type { ReactElement } from 'react';
import { TextEditor } from '../forms/TextEditor';
import { useGeometrySession, useToolState } from '../geometrySession';
import { Magnifier } from './Magnifier';
import { ToolHintPill } from './ToolHintPill';

/** The views that the current tool shows over the canvas. */
export function GeometryOverlay({ viewport }: { readonly viewport: Viewport }): ReactElement {
  const { controller } = useGeometrySession();
  const { toolId, cursor, textPosition } = useToolState((state) => state);
  const textFormat = toolId === 'formula' ? 'latex' : 'plain';
  return (
    <>
      <ToolHintPill />
      {cursor && (
        <Magnifier
          viewport={viewport}
          fingerPoint={cursor.fingerPoint}
          worldPoint={cursor.snap.position}
        />
      )}
      {textPosition && (
        <TextEditor
          format={textFormat}
          initialText=""
          onSubmit={(text) => controller.insertText(text, textFormat)}
          onClose={() => controller.selectTool('drag')}
        />
      )}
    </>
  );
}
