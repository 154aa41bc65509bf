import type { Viewport } from '@app/core/math/viewport';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useIsPresenting } from '../../../../presentation/presentationContext';
import { TextEditor } from '../forms/TextEditor';
import { useGeometrySession, useToolState } from '../geometrySession';
import { Magnifier } from './Magnifier';
import { ToolHintPill } from './ToolHintPill';

/** The delay keeps the magnifier from flashing during a quick tap. */
const MAGNIFIER_ANIMATION = FadeIn.delay(140).duration(100);

/** The views that the current tool shows over the canvas. */
export function GeometryOverlay({ viewport }: { readonly viewport: Viewport }): ReactElement {
  const { controller } = useGeometrySession();
  const hasCursor = useToolState(({ cursor }) => cursor !== undefined);
  const isTypingText = useToolState(({ textPosition }) => textPosition !== undefined);
  const isPresenting = useIsPresenting();

  return (
    <>
      <ToolHintPill />
      {hasCursor && !isPresenting && (
        <Animated.View entering={MAGNIFIER_ANIMATION} style={styles.magnifierArea}>
          <Magnifier viewport={viewport} />
        </Animated.View>
      )}
      {isTypingText && (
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

const styles = StyleSheet.create({
  // Above the floating buttons.
  magnifierArea: { position: 'absolute', inset: 0, zIndex: 1, pointerEvents: 'none' },
});
