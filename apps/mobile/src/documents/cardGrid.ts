import { useWindowDimensions } from 'react-native';

const PREFERRED_COLUMN_WIDTH = 208;

/** Half of the gap between two cards. */
export const CARD_MARGIN = 6;
export const GRID_PADDING = 16 - CARD_MARGIN;

export function useCardColumnCount(): number {
  const { width, fontScale } = useWindowDimensions();
  const columnWidth = PREFERRED_COLUMN_WIDTH * Math.sqrt(Math.max(1, fontScale));
  return Math.max(1, Math.round(width / columnWidth));
}
