import PanelLeftClose from 'lucide-react-native/icons/panel-left-close';
import PanelLeftOpen from 'lucide-react-native/icons/panel-left-open';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII } from '../../theme/theme';
import { createThemedStyles } from '../../theme/useTheme';
import { IconButton } from '../../ui/IconButton';
import {
  getSheetHeights,
  getTypingSheetHeight,
  SHEET_ANIMATION,
  type PanelPosition,
} from './panelPosition';
import { SheetHandle } from './SheetHandle';

const MAX_SIDE_PANEL_WIDTH = 384;

interface EditorPanelProps {
  /** A sheet below the canvas, with three heights. Otherwise a collapsible panel to its left. */
  readonly isSheet: boolean;
  readonly position: PanelPosition;
  readonly onPositionChange: (position: PanelPosition) => void;
  /** A keyboard is open and space is short, so the tab bar is hidden. */
  readonly isTyping: boolean;
  readonly tabBar: ReactElement | undefined;
  readonly children: ReactNode;
}

/**
 * Both forms share one element tree, so that rotating the device keeps `children` mounted, with
 * their focus and scroll position. A sheet reserves its resting height in the layout, so the canvas
 * is resized once per move and not on every frame of a drag.
 */
export function EditorPanel(props: EditorPanelProps): ReactElement {
  const { isSheet, position, onPositionChange, isTyping, tabBar, children } = props;
  const styles = useStyles();
  const leftInset = useSafeAreaInsets().left;
  const { width: windowWidth, height: windowHeight } = useWindowDimensions();
  const heights = useMemo(() => getSheetHeights(windowHeight), [windowHeight]);
  const restingHeight = isTyping ? getTypingSheetHeight(windowHeight) : heights[position];
  const sheetHeight = useSharedValue(restingHeight);
  const heightStyle = useAnimatedStyle(() => ({ height: isSheet ? sheetHeight.get() : '100%' }));

  useEffect(() => {
    sheetHeight.set(isTyping ? restingHeight : withTiming(restingHeight, SHEET_ANIMATION));
  }, [sheetHeight, isTyping, restingHeight]);

  const isCollapsed = position === 'collapsed';
  if (isCollapsed && !isSheet) {
    return (
      <View style={[styles.expandButton, { marginLeft: leftInset }]}>
        <IconButton
          icon={PanelLeftOpen}
          label="Expand panel"
          isFloating
          onPress={() => onPositionChange('half')}
        />
      </View>
    );
  }

  const sheetHeader = (
    <SheetHandle
      position={position}
      height={sheetHeight}
      heights={heights}
      onPositionChange={onPositionChange}
    >
      {tabBar && <View style={styles.sheetTabBar}>{tabBar}</View>}
    </SheetHandle>
  );
  const sidePanelHeader = tabBar && (
    <View style={styles.sidePanelHeader}>
      <View style={styles.sidePanelTabBar}>{tabBar}</View>
      <IconButton
        icon={PanelLeftClose}
        label="Collapse panel"
        onPress={() => onPositionChange('collapsed')}
      />
    </View>
  );
  const sidePanelWidth = Math.min(MAX_SIDE_PANEL_WIDTH + leftInset, windowWidth / 2);

  return (
    <View style={isSheet ? { height: restingHeight } : { width: sidePanelWidth }}>
      <Animated.View
        style={[
          styles.surface,
          isSheet ? styles.sheet : styles.sidePanel,
          { paddingLeft: leftInset },
          heightStyle,
        ]}
      >
        {!isTyping && (isSheet ? sheetHeader : sidePanelHeader)}
        <View style={[styles.content, isSheet && isTyping && styles.roundedContent]}>
          {children}
        </View>
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadow }) => ({
  surface: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: colors.surface },
  sheet: { borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet, boxShadow: shadow },
  sheetTabBar: { paddingHorizontal: 16, paddingBottom: 8 },
  sidePanel: { borderRightWidth: 1, borderColor: colors.border },
  sidePanelHeader: { flexDirection: 'row', paddingLeft: 12, paddingRight: 4, paddingVertical: 8 },
  sidePanelTabBar: { flex: 1 },
  content: { flex: 1, overflow: 'hidden' },
  roundedContent: { borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  expandButton: { position: 'absolute', top: 12, left: 12, zIndex: 1 },
}));
