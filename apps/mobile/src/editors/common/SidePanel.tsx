import PanelLeftClose from 'lucide-react-native/icons/panel-left-close';
import PanelLeftOpen from 'lucide-react-native/icons/panel-left-open';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/useTheme';
import { IconButton } from '../../ui/IconButton';
import type { PanelContainerProps } from './BottomSheet';

const MAX_PANEL_WIDTH = 384;

/** The collapsible left panel of landscape phones and tablets. */
export function SidePanel(props: PanelContainerProps): ReactElement {
  const { position, onPositionChange, isTyping, tabBar, children } = props;
  const styles = useStyles();
  const leftInset = useSafeAreaInsets().left;
  const width = Math.min(MAX_PANEL_WIDTH + leftInset, useWindowDimensions().width / 2);

  if (position === 'collapsed') {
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

  return (
    <View style={[styles.panel, { width, paddingLeft: leftInset }]}>
      {!isTyping && tabBar && (
        <View style={styles.header}>
          <View style={styles.content}>{tabBar}</View>
          <IconButton
            icon={PanelLeftClose}
            label="Collapse panel"
            onPress={() => onPositionChange('collapsed')}
          />
        </View>
      )}
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: { borderRightWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  header: { flexDirection: 'row', paddingLeft: 12, paddingRight: 4, paddingVertical: 8 },
  content: { flex: 1 },
  expandButton: { position: 'absolute', top: 12, left: 12, zIndex: 1 },
}));
