import { resolveListRows } from '@app/core/expression/rows/rowEdits';
import { PLOT3D_LIST_RULES } from '@app/core/plot3d/plot3dContent';
import { setSolidFormula, updateSolid } from '@app/core/plot3d/plot3dEdits';
import type { PlaneAxis } from '@app/core/plot3d/solids/revolution';
import type { Solid, SolidFieldName } from '@app/core/plot3d/solids/solid';
import { getSolidFieldLabel } from '@app/core/plot3d/solids/solidDefinitions';
import { parseSolidFormula } from '@app/core/plot3d/solids/solidFormulas';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FormulaField } from '../../../expression/FormulaField';
import { AppText } from '../../../ui/AppText';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { usePlot3dSession } from '../plot3dSession';

const AXIS_OPTIONS = [
  { label: 'About the x axis', value: 'x' },
  { label: 'About the y axis', value: 'y' },
] as const;

interface SolidFieldsProps {
  readonly solid: Solid;
  readonly fieldNames: readonly SolidFieldName[];
}

export function SolidFields({ solid, fieldNames }: SolidFieldsProps): ReactElement {
  const { store } = usePlot3dSession();

  function validateFormula(fieldName: SolidFieldName, text: string): string | undefined {
    const { content } = store.getState();
    const { functions } = resolveListRows(content, PLOT3D_LIST_RULES);
    const formula = parseSolidFormula(fieldName, text, functions, content.settings.angleUnit);
    return formula.ok ? undefined : formula.error.message;
  }

  function changeFormula(fieldName: SolidFieldName, text: string): void {
    const mergeKey = `${solid.id}:${fieldName}`;
    store.commitEdit((content) => setSolidFormula(content, solid.id, fieldName, text), {
      mergeKey,
    });
  }

  return (
    <View style={[styles.item, styles.fields]}>
      {fieldNames.map((fieldName) => (
        <FormulaField
          key={fieldName}
          label={getSolidFieldLabel(solid.kind, fieldName)}
          value={solid.formulas[fieldName] ?? ''}
          validateText={(text) => validateFormula(fieldName, text)}
          onChange={(text) => changeFormula(fieldName, text)}
        />
      ))}
    </View>
  );
}

interface RevolutionAxisPickerProps {
  readonly solidId: string;
  readonly axis: PlaneAxis;
}

export function RevolutionAxisPicker({ solidId, axis }: RevolutionAxisPickerProps): ReactElement {
  const { store } = usePlot3dSession();

  function changeAxis(newAxis: PlaneAxis): void {
    store.commitEdit((content) =>
      updateSolid(content, solidId, (solid) => ({ ...solid, axis: newAxis })),
    );
  }

  return (
    <View style={styles.item}>
      <SegmentedControl
        label="Axis of revolution"
        options={AXIS_OPTIONS}
        value={axis}
        onChange={changeAxis}
      />
      <AppText variant="caption" color="secondaryText">
        For y = f(x), the region between the curve and the x axis turns. For the region beside the y
        axis, type x = g(y).
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: 8, paddingHorizontal: 16, paddingVertical: 6 },
  fields: { flexDirection: 'row' },
});
