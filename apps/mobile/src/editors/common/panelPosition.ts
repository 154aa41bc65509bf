const PANEL_POSITIONS = ['collapsed', 'half', 'full'] as const;

/** A side panel has one width, so `half` and `full` differ only for a sheet. */
export type PanelPosition = (typeof PANEL_POSITIONS)[number];
export type SheetHeights = Readonly<Record<PanelPosition, number>>;

export const SHEET_ANIMATION = { duration: 180 };
export const SHEET_HANDLE_HEIGHT = 24;
const TAB_BAR_HEIGHT = 52;
const HALF_HEIGHT_FRACTION = 0.41;
const FULL_HEIGHT_FRACTION = 0.7;
const MAX_TYPING_HEIGHT = 176;
const TYPING_HEIGHT_FRACTION = 0.21;

export function getSheetHeights(windowHeight: number): SheetHeights {
  return {
    collapsed: SHEET_HANDLE_HEIGHT + TAB_BAR_HEIGHT,
    half: Math.round(windowHeight * HALF_HEIGHT_FRACTION),
    full: Math.round(windowHeight * FULL_HEIGHT_FRACTION),
  };
}

/** The sheet's height above a keyboard: about two rows, so that the canvas stays in view. */
export function getTypingSheetHeight(windowHeight: number): number {
  return Math.min(MAX_TYPING_HEIGHT, Math.round(windowHeight * TYPING_HEIGHT_FRACTION));
}

export function findNearestPosition(heights: SheetHeights, height: number): PanelPosition {
  return PANEL_POSITIONS.reduce((nearest, position) =>
    Math.abs(heights[position] - height) < Math.abs(heights[nearest] - height) ? position : nearest,
  );
}
