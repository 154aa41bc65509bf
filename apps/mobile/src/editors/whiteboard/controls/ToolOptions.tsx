import type { Brush, ShapeKind } from '@app/core/whiteboard/item';
import {
  BRUSH_COLORS,
  BRUSH_WIDTHS,
  ERASER_DIAMETERS_PX,
} from '@app/core/whiteboard/tools/toolSettings';
import Circle from 'lucide-react-native/icons/circle';
import MoveUpRight from 'lucide-react-native/icons/move-up-right';
import Slash from 'lucide-react-native/icons/slash';
import Square from 'lucide-react-native/icons/square';
import Triangle from 'lucide-react-native/icons/triangle';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { MAX_CONTROL_FONT_SCALE } from '../../../theme/theme';
import { AppText } from '../../../ui/AppText';
import { ColorPicker } from '../../../ui/ColorPicker';
import type { IconComponent } from '../../../ui/Icon';
import { IconButton } from '../../../ui/IconButton';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { useSelection } from '../useSelection';
import { useWhiteboard } from '../whiteboardContext';
import { AxesIcon } from './AxesIcon';
import { BarDivider, FloatingBar } from './FloatingBar';
import { SizePicker } from './SizePicker';

const SHAPES: readonly { shape: ShapeKind; label: string; icon: IconComponent }[] = [
  { shape: 'line', label: 'Line', icon: Slash },
  { shape: 'arrow', label: 'Arrow', icon: MoveUpRight },
  { shape: 'rectangle', label: 'Rectangle', icon: Square },
  { shape: 'ellipse', label: 'Ellipse', icon: Circle },
  { shape: 'triangle', label: 'Triangle', icon: Triangle },
  { shape: 'axes', label: 'Axes', icon: AxesIcon },
];

const ERASER_MODES = [
  { value: 'whole', label: 'Whole stroke' },
  { value: 'partial', label: 'Part' },
] as const;

function BrushOptions({ brush }: { readonly brush: Brush }): ReactElement {
  const { controller } = useWhiteboard();
  const style = useStore(controller, ({ settings }) => settings[brush]);
  return (
    <FloatingBar label="Colour and width">
      <SizePicker
        sizes={BRUSH_WIDTHS[brush]}
        value={style.width}
        onChange={(width) => controller.updateSettings({ [brush]: { ...style, width } })}
      />
      <BarDivider />
      <ColorPicker
        options={BRUSH_COLORS[brush]}
        value={style.color}
        onChange={(color) => controller.updateSettings({ [brush]: { ...style, color } })}
      />
    </FloatingBar>
  );
}

function ShapeOptions(): ReactElement {
  const { controller } = useWhiteboard();
  const selectedShape = useStore(controller, ({ settings }) => settings.shape);
  return (
    <FloatingBar label="Shape">
      {SHAPES.map(({ shape, label, icon }) => (
        <IconButton
          key={shape}
          icon={icon}
          label={label}
          isSelected={shape === selectedShape}
          onPress={() => controller.updateSettings({ shape })}
        />
      ))}
    </FloatingBar>
  );
}

function EraserOptions(): ReactElement {
  const { controller } = useWhiteboard();
  const settings = useStore(controller, (session) => session.settings);
  return (
    <FloatingBar label="Eraser options">
      <View style={styles.eraserModes}>
        <SegmentedControl
          label="Erase"
          options={ERASER_MODES}
          value={settings.eraserMode}
          onChange={(eraserMode) => controller.updateSettings({ eraserMode })}
        />
      </View>
      <SizePicker
        sizes={ERASER_DIAMETERS_PX}
        value={settings.eraserDiameterPx}
        onChange={(eraserDiameterPx) => controller.updateSettings({ eraserDiameterPx })}
      />
    </FloatingBar>
  );
}

function ToolHint({ text }: { readonly text: string }): ReactNode {
  const selection = useSelection();
  const hasGesture = useStore(useWhiteboard().controller, ({ gesture }) => gesture !== undefined);
  if (selection || hasGesture) return null;

  return (
    <FloatingBar label="Hint">
      <AppText
        variant="caption"
        color="secondaryText"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.hint}
      >
        {text}
      </AppText>
    </FloatingBar>
  );
}

export function ToolOptions(): ReactElement {
  const tool = useStore(useWhiteboard().controller, ({ settings }) => settings.tool);
  switch (tool) {
    case 'select':
      return <ToolHint text="Tap an item, or draw around several" />;
    case 'text':
      return <ToolHint text="Tap where the text should go" />;
    case 'pen':
    case 'highlighter':
      return <BrushOptions brush={tool} />;
    case 'eraser':
      return <EraserOptions />;
    case 'shape':
      return (
        <>
          <ShapeOptions />
          <BrushOptions brush="pen" />
        </>
      );
  }
}

const styles = StyleSheet.create({
  eraserModes: { width: 176 },
  hint: { paddingHorizontal: 12, paddingVertical: 6 },
});
