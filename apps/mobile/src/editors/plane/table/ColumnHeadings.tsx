import { TABLE_COLUMNS } from '@app/core/graph/table/dataTable';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { createThemedStyles } from '../../../theme/useTheme';
import { AppText } from '../../../ui/AppText';
import { usePlaneSession } from '../planeSession';
import { useTableStyles } from './tableStyles';

export const ColumnHeadings = memo(function ColumnHeadings({
  hasResiduals,
}: {
  readonly hasResiduals: boolean;
}): ReactElement {
  const styles = useStyles();
  const tableStyles = useTableStyles();
  const axes = useStore(usePlaneSession().store, ({ content }) => content.settings.axes);
  return (
    <View aria-hidden style={[tableStyles.row, styles.headings]}>
      <View style={tableStyles.edgeColumn} />
      {TABLE_COLUMNS.map((column) => (
        <View key={column} style={tableStyles.valueColumn}>
          <View style={[tableStyles.cellContent, styles.heading]}>
            <AppText variant="math">{column}</AppText>
            <AppText variant="caption" color="secondaryText" numberOfLines={1} style={styles.name}>
              {axes[`${column}Name`]}
            </AppText>
          </View>
        </View>
      ))}
      {hasResiduals && (
        <View style={[tableStyles.valueColumn, tableStyles.residualColumn]}>
          <AppText variant="caption" color="secondaryText" numberOfLines={1}>
            Residual
          </AppText>
        </View>
      )}
      <View style={tableStyles.edgeColumn} />
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  headings: { borderTopWidth: 1, backgroundColor: colors.background },
  heading: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: 8,
    paddingVertical: 4,
    paddingRight: 0,
  },
  name: { flexShrink: 1 },
}));
