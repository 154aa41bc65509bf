import { getTablePoints, type DataTable } from '@app/core/graph/table/dataTable';
import { getTableFit } from '@app/core/graph/table/evaluateTable';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../../ui/Notice';
import { FitModelChips, FitOptions } from './FitControls';
import { FitSummary } from './FitSummary';
import { ResidualPlot } from './ResidualPlot';

export function FitPanel({ table }: { readonly table: DataTable }): ReactElement {
  const settings = table.fit;
  const fit = getTableFit(table);
  return (
    <>
      <FitModelChips model={settings?.model} />
      {settings && fit && (
        <View style={styles.details}>
          {!fit.ok && <Notice tone="info" message={fit.error} />}
          <View style={styles.summaryRow}>
            {fit.ok && <FitSummary fit={fit.value} />}
            <FitOptions {...settings} />
          </View>
          {fit.ok && settings.isShowingResiduals && (
            <ResidualPlot fit={fit.value} points={getTablePoints(table)} />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  details: { gap: 8, paddingHorizontal: 16, paddingVertical: 8 },
  summaryRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
});
