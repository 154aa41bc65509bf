import { areBoundsOverlapping, getBoundsCenter } from '@app/core/math/bounds';
import { clampNumber } from '@app/core/math/scalar';
import { getWorldBounds, toScreenPoint, type Viewport } from '@app/core/math/viewport';
import { findRecolorableItems } from '@app/core/whiteboard/edits';
import {
  isFigureItem,
  isHighlighterStroke,
  isTypedItem,
  type FigureItem,
} from '@app/core/whiteboard/item';
import { BRUSH_COLORS } from '@app/core/whiteboard/tools/toolSettings';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_CONTROL_FONT_SCALE } from '../../../theme/theme';
import { AppText } from '../../../ui/AppText';
import { ColorPicker } from '../../../ui/ColorPicker';
import { Touchable } from '../../../ui/Touchable';
import { useBackButton } from '../../../ui/useBackButton';
import { useOpenFigure } from '../figures/openFigureContext';
import type { Selection } from '../useSelection';
import { useWhiteboard } from '../whiteboardContext';
import { AnchoredRow } from './AnchoredRow';
import { FloatingBar } from './FloatingBar';
import { useControlInsets } from './useControlInsets';

/** From the top of the menu to the top of the selection, which leaves the handles free. */
const MENU_OFFSET_PX = 80;
const MENU_HEIGHT_PX = 48;
const MIN_TOP_PX = 8;

interface ActionProps {
  readonly label: string;
  readonly isDestructive?: boolean;
  readonly onPress: () => void;
}

function Action({ label, isDestructive, onPress }: ActionProps): ReactElement {
  return (
    <Touchable onPress={() => onPress()} style={styles.action}>
      <AppText
        color={isDestructive ? 'error' : 'text'}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

interface SelectionMenuProps {
  readonly selection: Selection;
  readonly viewport: Viewport;
}

export function SelectionMenu({ selection, viewport }: SelectionMenuProps): ReactElement | null {
  const { store, controller } = useWhiteboard();
  const openFigure = useOpenFigure();
  const [isPickingColor, setIsPickingColor] = useState(false);
  const maxTop = viewport.height - useControlInsets().bottom - MENU_HEIGHT_PX;
  useBackButton(true, controller.clearSelection);

  const { items, worldBounds } = selection;
  if (!areBoundsOverlapping(worldBounds, getWorldBounds(viewport))) return null;

  const anchor = toScreenPoint(viewport, {
    x: getBoundsCenter(worldBounds).x,
    y: worldBounds.yMin,
  });
  const top = clampNumber(anchor.y - MENU_OFFSET_PX, MIN_TOP_PX, maxTop);
  const editableItem = items.length === 1 ? items.find(isTypedItem) : undefined;
  const figure = items.length === 1 ? items.find(isFigureItem) : undefined;
  const [coloredItem] = findRecolorableItems(items);

  function handleOpen(selectedFigure: FigureItem): void {
    // Deactivating the figure stops a slider that would keep playing behind the editor.
    controller.clearSelection();
    openFigure({ boardStore: store, figure: selectedFigure });
  }

  function handleColorChange(color: string): void {
    controller.setSelectionColor(color);
    setIsPickingColor(false);
  }

  return (
    <AnchoredRow top={top} xFraction={anchor.x / viewport.width}>
      <FloatingBar label="Selection">
        {isPickingColor && coloredItem ? (
          <ColorPicker
            options={BRUSH_COLORS[isHighlighterStroke(coloredItem) ? 'highlighter' : 'pen']}
            value={coloredItem.color}
            onChange={handleColorChange}
          />
        ) : (
          <>
            {editableItem && (
              <Action label="Edit" onPress={() => controller.setDraft(editableItem)} />
            )}
            {figure && <Action label="Open" onPress={() => handleOpen(figure)} />}
            {coloredItem && <Action label="Colour" onPress={() => setIsPickingColor(true)} />}
            <Action label="Duplicate" onPress={controller.duplicateSelection} />
            <Action label="Delete" isDestructive onPress={controller.deleteSelection} />
          </>
        )}
      </FloatingBar>
    </AnchoredRow>
  );
}

const styles = StyleSheet.create({ action: { paddingHorizontal: 12 } });
