import { expandBounds, type Bounds } from '@app/core/math/bounds';
import type { Size } from '@app/core/math/viewport';
import type { Insets } from '@app/core/whiteboard/whiteboardView';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useLayoutMode } from '../../common/useLayoutMode';
import { useWhiteboard } from '../whiteboardContext';

const BAR_HEIGHT_PX = 56;
const MARGIN_PX = 24;
const FLOATING_MARGIN_PX = 8;

/** Returns the edges of the canvas that bars and the safe area cover, with a margin. */
export function useControlInsets(): Insets {
  const { left, right, bottom } = useSafeAreaInsets();
  const isLandscapePhone = useLayoutMode() === 'landscapePhone';
  const hasShapeBar = useStore(
    useWhiteboard().controller,
    ({ settings }) => settings.tool === 'shape',
  );
  const topBarCount = isLandscapePhone ? 0 : 1;
  const bottomBarCount = (isLandscapePhone ? 1 : 2) + (hasShapeBar ? 1 : 0);
  return {
    left: MARGIN_PX + left,
    right: MARGIN_PX + right,
    top: MARGIN_PX + topBarCount * BAR_HEIGHT_PX,
    bottom: MARGIN_PX + bottom + bottomBarCount * BAR_HEIGHT_PX,
  };
}

/** Returns the part of the canvas, in pixels, where the selection's menu and sliders may float. */
export function useFloatingArea({ width, height }: Size): Bounds {
  const { left, right, top, bottom } = useControlInsets();
  const itemArea = { xMin: left, xMax: width - right, yMin: top, yMax: height - bottom };
  return expandBounds(itemArea, MARGIN_PX - FLOATING_MARGIN_PX);
}
