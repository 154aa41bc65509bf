import { setViewZoom } from '@app/core/whiteboard/whiteboardView';
import Maximize from 'lucide-react-native/icons/maximize';
import PaintBucket from 'lucide-react-native/icons/paint-bucket';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { CanvasControls } from '../../../canvas/CanvasControls';
import { MAX_CONTROL_FONT_SCALE } from '../../../theme/theme';
import { AppText } from '../../../ui/AppText';
import { IconButton } from '../../../ui/IconButton';
import { SwitchRow } from '../../../ui/SwitchRow';
import { Touchable } from '../../../ui/Touchable';
import { useWhiteboard } from '../whiteboardContext';
import { BarDivider, FloatingBar } from './FloatingBar';

const WINDOW_MARGIN_PX = 12;
const PEN_ONLY_LABEL_WIDTH_PX = 72;
/** The switch, with the padding and the gap of its row. */
const PEN_ONLY_SWITCH_WIDTH_PX = 84;

interface ViewControlsProps {
  readonly onFitPress: () => void;
  readonly onPagePress: () => void;
}

export function ViewControls({ onFitPress, onPagePress }: ViewControlsProps): ReactElement {
  const { store, controller } = useWhiteboard();
  const zoomPercent = useStore(store, ({ view }) => Math.round(view.scaleX * 100));
  const isPenOnly = useStore(controller, ({ settings }) => settings.isPenOnly);
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const penOnlyWidth = PEN_ONLY_LABEL_WIDTH_PX * fontScale + PEN_ONLY_SWITCH_WIDTH_PX;

  return (
    <CanvasControls>
      <View style={[styles.row, { maxWidth: windowWidth - 2 * WINDOW_MARGIN_PX }]}>
        <FloatingBar label="View">
          <Touchable
            aria-label={`Zoom ${zoomPercent}%`}
            accessibilityHint="Resets the zoom to 100%"
            onPress={() => store.setView(setViewZoom(store.getState().view, 1))}
          >
            <AppText
              variant="number"
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              style={styles.zoom}
            >
              {`${zoomPercent}%`}
            </AppText>
          </Touchable>
          <IconButton icon={Maximize} label="Fit all" onPress={onFitPress} />
          <BarDivider />
          <IconButton icon={PaintBucket} label="Page colour and paper" onPress={onPagePress} />
        </FloatingBar>
        {isPenOnly !== undefined && (
          <FloatingBar label="Stylus">
            <View style={[styles.penOnly, { width: penOnlyWidth }]}>
              <SwitchRow
                label="Pen only"
                value={isPenOnly}
                onChange={(value) => controller.updateSettings({ isPenOnly: value })}
              />
            </View>
          </FloatingBar>
        )}
      </View>
    </CanvasControls>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row-reverse', flexWrap: 'wrap', gap: 4 },
  zoom: { minWidth: 52, paddingLeft: 10, fontSize: 14, textAlign: 'center' },
  penOnly: { marginVertical: -4, paddingHorizontal: 8 },
});
