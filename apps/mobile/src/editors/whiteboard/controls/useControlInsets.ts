import type { Insets } from '@app/core/whiteboard/whiteboardView';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayoutMode } from '../../common/useLayoutMode';

const BAR_HEIGHT_PX = 56;
const MARGIN_PX = 24;

/** Returns the edges of the canvas that bars and the safe area cover, with a margin. */
export function useControlInsets(): Insets {
  const { left, right, bottom } = useSafeAreaInsets();
  const isLandscapePhone = useLayoutMode() === 'landscapePhone';
  const topBarCount = isLandscapePhone ? 0 : 1;
  const bottomBarCount = isLandscapePhone ? 1 : 2;
  return {
    left: MARGIN_PX + left,
    right: MARGIN_PX + right,
    top: MARGIN_PX + topBarCount * BAR_HEIGHT_PX,
    bottom: MARGIN_PX + bottom + bottomBarCount * BAR_HEIGHT_PX,
  };
}
