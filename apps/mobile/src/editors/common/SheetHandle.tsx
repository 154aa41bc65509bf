import { useMemo, type ReactElement, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createThemedStyles } from '../../theme/useTheme';
import { SHEET_HANDLE_HEIGHT, type SheetPosition } from './sheetPosition';

const DRAG_THRESHOLD_PX = 8;
/** A released sheet is treated as if it kept its velocity for this long. */
const MOMENTUM_SECONDS = 0.15;
const HANDLE_HIT_SLOP = { top: 20 };

const NEXT_POSITIONS: Record<SheetPosition, SheetPosition> = {
  collapsed: 'half',
  half: 'full',
  full: 'collapsed',
};

interface SheetHandleProps {
  readonly position: SheetPosition;
  readonly height: SharedValue<number>;
  readonly minHeight: number;
  readonly maxHeight: number;
  readonly onPositionChange: (position: SheetPosition) => void;
  readonly onRelease: (projectedHeight: number) => void;
  /** Drags the sheet too. */
  readonly children: ReactNode;
}

export function SheetHandle(props: SheetHandleProps): ReactElement {
  const { position, height, minHeight, maxHeight, onPositionChange, onRelease, children } = props;
  const styles = useStyles();
  const dragOffset = useSharedValue(0);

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
          scheduleOnRN(onRelease, height.get() - velocityY * MOMENTUM_SECONDS);
        }),
    [dragOffset, height, maxHeight, minHeight, onRelease],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>
        <Pressable
          role="button"
          aria-label={position === 'full' ? 'Collapse panel' : 'Expand panel'}
          hitSlop={HANDLE_HIT_SLOP}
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
  handle: {
    alignSelf: 'center',
    justifyContent: 'center',
    height: SHEET_HANDLE_HEIGHT,
    paddingHorizontal: 24,
  },
  indicator: {
    width: 36,
    height: 5,
    borderRadius: 3,
    opacity: 0.4,
    backgroundColor: colors.secondaryText,
  },
}));
