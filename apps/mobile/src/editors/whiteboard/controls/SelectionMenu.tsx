import { areBoundsOverlapping } from '@app/core/math/bounds';
import { getWorldBounds, type Viewport } from '@app/core/math/viewport';
import { findRecolorableItems } from '@app/core/whiteboard/edits';
import { findFigure } from '@app/core/whiteboard/figures/figureStores';
import {
  isFigureItem,
  isHighlighterStroke,
  isTypedItem,
  type FigureItem,
} from '@app/core/whiteboard/item';
import { BRUSH_COLORS } from '@app/core/whiteboard/tools/toolSettings';
import { toScreenBounds } from '@app/core/whiteboard/whiteboardView';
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
import { getSelectionMenuAnchor } from './selectionMenuAnchor';
import { useFloatingArea } from './useControlInsets';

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
  const area = useFloatingArea(viewport);
  useBackButton(true, controller.clearSelection);

  const { items, worldBounds } = selection;
  if (!areBoundsOverlapping(worldBounds, getWorldBounds(viewport))) return null;

  const editableItem = items.length === 1 ? items.find(isTypedItem) : undefined;
  const figure = items.length === 1 ? items.find(isFigureItem) : undefined;
  const [coloredItem] = findRecolorableItems(items);
  const screenBounds = toScreenBounds(viewport, worldBounds);
  const anchor = getSelectionMenuAnchor(screenBounds, area, {
    hasSlidersBelow: figure !== undefined,
  });

  function handleOpen(selectedFigure: FigureItem): void {
    // Deactivating the figure stops its sliders and commits their values, which replaces the item.
    controller.clearSelection();
    const currentFigure = findFigure(store.getState().content, selectedFigure);
    if (currentFigure) openFigure({ boardStore: store, figure: currentFigure });
  }

  function handleColorChange(color: string): void {
    controller.setSelectionColor(color);
    setIsPickingColor(false);
  }

  return (
    <AnchoredRow {...anchor}>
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
