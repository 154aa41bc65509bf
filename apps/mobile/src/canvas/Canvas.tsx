import type { CanvasPointerHandler } from '@app/core/editor/pointerEvent';
import type { ScaleLimits, View2d, Viewport } from '@app/core/math/viewport';
import { useContext, useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { LaserContext } from '../presentation/presentationContext';
import { createGestureDispatcher, type GestureTarget } from './gestureDispatcher';
import { getPanZoomLimits, IDENTITY_PAN_ZOOM, type PanZoom } from './panZoom';
import { useCanvasGesture } from './useCanvasGesture';

// Native transforms are 32-bit floats, so the accumulated transform is reset beyond these values.
const MAX_ACCUMULATED_SCALE = 16;
const MAX_ACCUMULATED_TRANSLATION_PX = 100_000;

interface CanvasProps {
  readonly viewport: Viewport;
  readonly scaleLimits: ScaleLimits;
  readonly redrawMode: GestureTarget['redrawMode'];
  /** Describes the content for screen readers. */
  readonly description: string;
  readonly onViewChange: (view: View2d) => void;
  readonly onNavigatingChange?: (isNavigating: boolean) => void;
  readonly onPointerEvent?: CanvasPointerHandler;
  /** The content, drawn for `viewport`. It receives no touches, and may be remounted. */
  readonly children?: ReactNode;
}

function isPrecisionExhausted({ x, y, scale }: PanZoom): boolean {
  return (
    Math.max(scale, 1 / scale) > MAX_ACCUMULATED_SCALE ||
    Math.hypot(x, y) > MAX_ACCUMULATED_TRANSLATION_PX
  );
}

/**
 * The outer view applies all pan and zoom so far, on the UI thread. The inner view undoes the part
 * that `children` already shows, in the same React commit as `children`. The content therefore
 * follows the fingers however late a redraw is, and never jumps when one arrives.
 */
function GestureSurface(props: CanvasProps & { readonly onReset: () => void }): ReactElement {
  const { viewport, scaleLimits } = props;
  const { width, height } = viewport;
  const [drawnPanZoom, setDrawnPanZoom] = useState(IDENTITY_PAN_ZOOM);
  const { minScale, maxScale } = getPanZoomLimits(viewport, drawnPanZoom, scaleLimits);
  const panZoom = useSharedValue(IDENTITY_PAN_ZOOM);
  const constraints = useSharedValue({ width, height, minScale, maxScale });
  const uncapturedSequenceId = useSharedValue(0);
  const laser = useContext(LaserContext);

  const target: GestureTarget = {
    viewport,
    redrawMode: props.redrawMode,
    onPointerEvent: laser?.handlePointerEvent ?? props.onPointerEvent,
    onPointerUncaptured: (sequenceId) => uncapturedSequenceId.set(sequenceId),
    onViewChange: (view, newPanZoom) => {
      setDrawnPanZoom(newPanZoom);
      props.onViewChange(view);
    },
    onNavigatingChange: (isNavigating) => {
      props.onNavigatingChange?.(isNavigating);
      if (!isNavigating && isPrecisionExhausted(panZoom.get())) props.onReset();
    },
  };
  const [dispatcher] = useState(() => createGestureDispatcher(target));
  useLayoutEffect(() => dispatcher.setTarget(target));
  useLayoutEffect(
    () => constraints.set({ width, height, minScale, maxScale }),
    [constraints, width, height, minScale, maxScale],
  );

  const onMessage = dispatcher.dispatchMessage;
  const gesture = useCanvasGesture({ panZoom, constraints, uncapturedSequenceId, onMessage });

  const gestureStyle = useAnimatedStyle(() => {
    const { x, y, scale } = panZoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  const inverseTransform = [
    { scale: 1 / drawnPanZoom.scale },
    { translateX: -drawnPanZoom.x },
    { translateY: -drawnPanZoom.y },
  ];

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={props.description}
        testID="canvas"
        collapsable={false}
        style={[styles.surface, { width, height }]}
      >
        <Animated.View style={[StyleSheet.absoluteFill, gestureStyle]}>
          <View style={[styles.content, { transform: inverseTransform }]}>{props.children}</View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

/** The surface of every 2D editor. One pointer goes to the tool; two fingers pan and zoom. */
export function Canvas(props: CanvasProps): ReactElement {
  const [resetCount, setResetCount] = useState(0);
  return (
    <GestureSurface key={resetCount} {...props} onReset={() => setResetCount(resetCount + 1)} />
  );
}

const styles = StyleSheet.create({
  surface: { overflow: 'hidden' },
  content: { flex: 1, pointerEvents: 'none' },
});
