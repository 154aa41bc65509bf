import { snapToStep, type ParameterRange } from '@app/core/expression/parameter';
import { clampNumber } from '@app/core/math/scalar';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { MIN_TARGET_SIZE } from '../theme/theme';
import { createThemedStyles } from '../theme/useTheme';
import { THUMB_SIZE, useSliderGesture } from './useSliderGesture';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SliderProps extends ParameterRange {
  /** Read by screen readers, as is `valueText`. */
  readonly label: string;
  readonly valueText: string;
  readonly value: number;
  /** Called during a drag. Keep both callbacks stable, or each render rebuilds the gesture. */
  readonly onDrag: (value: number) => void;
  /** Called once for each drag, tap or accessibility action. */
  readonly onCommit: (value: number) => void;
}

/** Fills the remaining width of a row. Reported values are snapped to `step`. */
export function Slider({
  label,
  valueText,
  value,
  min,
  max,
  step,
  onDrag,
  onCommit,
}: SliderProps): ReactElement {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const valueFraction = clampNumber((value - min) / (max - min), 0, 1);
  const thumbFraction = useSharedValue(valueFraction);
  const isDragging = useSharedValue(false);

  useEffect(() => {
    if (!isDragging.get()) thumbFraction.set(valueFraction);
  }, [isDragging, thumbFraction, valueFraction]);

  const toValue = useCallback(
    (fraction: number) => snapToStep({ min, max, step }, min + fraction * (max - min)),
    [max, min, step],
  );
  const handleDrag = useCallback(
    (fraction: number) => onDrag(toValue(fraction)),
    [onDrag, toValue],
  );
  const handleRelease = useCallback(
    (fraction: number) => {
      const snappedValue = toValue(fraction);
      thumbFraction.set((snappedValue - min) / (max - min));
      onCommit(snappedValue);
    },
    [max, min, onCommit, thumbFraction, toValue],
  );
  const gesture = useSliderGesture({
    width,
    thumbFraction,
    isDragging,
    onDrag: handleDrag,
    onRelease: handleRelease,
  });

  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: thumbFraction.get() }] }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: thumbFraction.get() * Math.max(width - THUMB_SIZE, 0) }],
  }));

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const change = nativeEvent.actionName === 'increment' ? step : -step;
    onCommit(snapToStep({ min, max, step }, value + change));
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.target}
      >
        <View style={styles.track}>
          <Animated.View style={[styles.fill, fillStyle]} />
        </View>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors, scene }) => ({
  target: {
    flex: 1,
    minWidth: 2 * THUMB_SIZE,
    height: MIN_TARGET_SIZE,
    marginHorizontal: 4,
    justifyContent: 'center',
  },
  track: {
    height: 4,
    marginHorizontal: THUMB_SIZE / 2,
    borderRadius: 2,
    overflow: 'hidden',
    backgroundColor: scene.isDark ? colors.raisedFill : colors.border,
  },
  fill: { flex: 1, transformOrigin: 'left', backgroundColor: colors.accent },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: scene.isDark ? colors.text : colors.surface,
    boxShadow: `0 1px 4px ${colors.scrim}`,
  },
}));
