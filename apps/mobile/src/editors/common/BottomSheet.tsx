import { useCallback, useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { RADII } from '../../theme/theme';
import { createThemedStyles } from '../../theme/useTheme';
import { SheetHandle } from './SheetHandle';
import {
  findNearestSheetPosition,
  getSheetHeights,
  getTypingSheetHeight,
  type SheetPosition,
} from './sheetPosition';

const SNAP_ANIMATION = { duration: 180 };

export interface PanelContainerProps {
  readonly position: SheetPosition;
  readonly onPositionChange: (position: SheetPosition) => void;
  /** A keyboard is open and space is short, so the tab bar is hidden. */
  readonly isTyping: boolean;
  readonly tabBar: ReactNode;
  readonly children: ReactNode;
}

/**
 * A non-modal sheet with three heights. It reserves its resting height in the layout, so the canvas
 * is resized once per move and not on every frame of a drag.
 */
export function BottomSheet(props: PanelContainerProps): ReactElement {
  const { position, onPositionChange, isTyping, tabBar, children } = props;
  const styles = useStyles();
  const windowHeight = useWindowDimensions().height;
  const heights = useMemo(() => getSheetHeights(windowHeight), [windowHeight]);
  const restingHeight = isTyping ? getTypingSheetHeight(windowHeight) : heights[position];
  const height = useSharedValue(restingHeight);
  const heightStyle = useAnimatedStyle(() => ({ height: height.get() }));

  useEffect(() => {
    height.set(isTyping ? restingHeight : withTiming(restingHeight, SNAP_ANIMATION));
  }, [height, isTyping, restingHeight]);

  const handleRelease = useCallback(
    (projectedHeight: number) => {
      const nearestPosition = findNearestSheetPosition(heights, projectedHeight);
      height.set(withTiming(heights[nearestPosition], SNAP_ANIMATION));
      onPositionChange(nearestPosition);
    },
    [height, heights, onPositionChange],
  );

  return (
    <View style={{ height: restingHeight }}>
      <Animated.View style={[styles.sheet, heightStyle]}>
        {!isTyping && (
          <SheetHandle
            position={position}
            height={height}
            minHeight={heights.collapsed}
            maxHeight={heights.full}
            onPositionChange={onPositionChange}
            onRelease={handleRelease}
          >
            {tabBar && <View style={styles.tabBar}>{tabBar}</View>}
          </SheetHandle>
        )}
        <View style={[styles.content, isTyping && styles.roundedContent]}>{children}</View>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadow }) => ({
  sheet: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadow,
  },
  tabBar: { paddingHorizontal: 16, paddingBottom: 8 },
  content: { flex: 1, overflow: 'hidden' },
  roundedContent: { borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
}));
