import { MIN_TARGET_SIZE } from '../../../theme/theme';
import { createThemedStyles } from '../../../theme/useTheme';

/** The columns that the heading and the rows share. */
export const useTableStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.border },
  errorRow: { paddingHorizontal: 16, paddingTop: 4, backgroundColor: colors.errorBackground },
  edgeColumn: { width: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
  valueColumn: { flex: 1, borderLeftWidth: 1, borderColor: colors.border },
  residualColumn: { alignItems: 'flex-end', justifyContent: 'center' },
  cellContent: { paddingHorizontal: 12 },
}));
