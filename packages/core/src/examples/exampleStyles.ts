import { LINE_WIDTHS, type LineStyle } from '../scene/lineStyle';
import { CONTENT_COLORS } from '../scene/sceneTheme';

export const BLUE = CONTENT_COLORS.blue.color;
export const RED = CONTENT_COLORS.red.color;
export const GREEN = CONTENT_COLORS.green.color;
export const ORANGE = CONTENT_COLORS.orange.color;
export const PURPLE = CONTENT_COLORS.purple.color;
const GRAY = CONTENT_COLORS.gray.color;
export const BLACK = CONTENT_COLORS.black.color;

export const THIN_LINE: LineStyle = { color: GRAY, width: LINE_WIDTHS.thin, dash: 'solid' };
export const GUIDE_LINE: LineStyle = { ...THIN_LINE, dash: 'dashed' };
export const HIDDEN = { isHidden: true };
