import { useCallback, useMemo, type ReactElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createThemedStyles } from '../../theme/useTheme';
import {
  findNearestPosition,
  SHEET_ANIMATION,
  SHEET_HANDLE_HEIGHT,
  type PanelPosition,
  type SheetHeights,
} from './panelPosition';

const DRAG_THRESHOLD_PX = 8;
/** A released sheet is treated as if it kept its velocity for this long. */
const MOMENTUM_SECONDS = 0.15;

const NEXT_POSITIONS: Record<PanelPosition, PanelPosition> = {
  collapsed: 'half',
  half: 'full',
  full: 'collapsed',
};

interface SheetHandleProps {
  readonly position: PanelPosition;
  readonly height: SharedValue<number>;
  readonly heights: SheetHeights;
  readonly onPositionChange: (position: PanelPosition) => void;
  /** Drags the sheet too. */
  readonly children: ReactNode;
}

export function SheetHandle(props: SheetHandleProps): ReactElement {
  const { position, height, heights, onPositionChange, children } = props;
  const { collapsed: minHeight, full: maxHeight } = heights;
  const styles = useStyles();
  const dragOffset = useSharedValue(0);

  const handleRelease = useCallback(
    (projectedHeight: number) => {
      const nearestPosition = findNearestPosition(heights, projectedHeight);
      height.set(withTiming(heights[nearestPosition], SHEET_ANIMATION));
      onPositionChange(nearestPosition);
    },
    [height, heights, onPositionChange],
  );

  // Window coordinates, because the handle itself moves during the drag.
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetY([-DRAG_THRESHOLD_PX, DRAG_THRESHOLD_PX])
        .onStart(({ absoluteY }) => {
          'worklet';
          dragOffset.set(height.get() + absoluteY);
        })
        .onUpdate(({ absoluteY }) => {
          'worklet';
          height.set(Math.min(Math.max(dragOffset.get() - absoluteY, minHeight), maxHeight));
        })
        .onEnd(({ velocityY }) => {
          'worklet';
          scheduleOnRN(handleRelease, height.get() - velocityY * MOMENTUM_SECONDS);
        }),
    [dragOffset, handleRelease, height, maxHeight, minHeight],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>
        <Pressable
          role="button"
          aria-label={position === 'full' ? 'Collapse panel' : 'Expand panel'}
          onPress={() => onPositionChange(NEXT_POSITIONS[position])}
          style={styles.handle}
        >
          <View style={styles.indicator} />
        </Pressable>
        {children}
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // No `hitSlop`: on Android, a tap inside it would also reach the canvas's gesture.
  handle: {
    alignItems: 'center',
    justifyContent: 'center',
    height: SHEET_HANDLE_HEIGHT,
  },
  indicator: {
    width: 36,
    height: 5,
    borderRadius: 3,
    opacity: 0.4,
    backgroundColor: colors.secondaryText,
  },
}));
