import type { Viewport } from '@app/core/math/viewport';
import type { ReactElement } from 'react';
import { TextEditor } from '../forms/TextEditor';
import { useGeometrySession, useToolState } from '../geometrySession';
import { Magnifier } from './Magnifier';
import { ToolHintPill } from './ToolHintPill';

/** The views that the current tool shows over the canvas. */
export function GeometryOverlay({ viewport }: { readonly viewport: Viewport }): ReactElement {
  const { controller } = useGeometrySession();
  const { cursor, textPosition } = useToolState((state) => state);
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
          initialFormat="plain"
          initialText=""
          onSubmit={controller.insertText}
          onClose={() => controller.selectTool('drag')}
        />
      )}
    </>
  );
}
