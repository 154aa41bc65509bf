import {
  SUM_METHODS,
  type AreaSettings,
  type SumMethod,
} from '@app/core/graph/calculus/calculusSettings';
import { SUM_METHOD_NAMES } from '@app/core/graph/calculus/describeArea';
import { findExplicitCurve, listBaseRows } from '@app/core/graph/calculus/rowArea';
import { parseRange } from '@app/core/graph/rowRange';
import { setSumMethod, updateArea } from '@app/core/plane/curveTools/curveToolEdits';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { RangeFields } from '../../../expression/RangeFields';
import { ChipGroup } from '../../../ui/ChipGroup';
import type { ChoiceOption } from '../../../ui/choice';
import { useRowSelection, useSliderEdit } from '../curveTools/curveToolSession';
import { ToolCaption, ToolSlider } from '../curveTools/ToolSlider';
import { usePlaneSession } from '../planeSession';

const SUM_OPTIONS: readonly ChoiceOption<SumMethod | undefined>[] = [
  { value: undefined, label: 'None' },
  ...SUM_METHODS.map((method) => ({ value: method, label: SUM_METHOD_NAMES[method] })),
];

interface AreaControlsProps {
  readonly rowId: string;
  readonly settings: AreaSettings;
}

export function AreaControls({ rowId, settings }: AreaControlsProps): ReactElement {
  const { bounds, baseRowId, sum } = settings;
  const { store } = usePlaneSession();
  const commitSliderEdit = useSliderEdit();
  const variableName = useRowSelection(rowId, (row) => findExplicitCurve(row)?.variableName) ?? 'x';
  const baseRowIds = useRowSelection(rowId, (evaluatedRow, graph) =>
    listBaseRows(evaluatedRow, graph).map(({ row }) => row.id),
  );
  const rows = useStore(store, ({ history }) => history.present.expressions);
  const baseOptions: ChoiceOption<string | undefined>[] = [
    { value: undefined, label: `${variableName}-axis` },
    ...rows.flatMap(({ id, source }, index) =>
      baseRowIds?.includes(id) ? { value: id, label: `${index + 1}:  ${source}` } : [],
    ),
  ];

  function changeArea(changes: Partial<AreaSettings>, mergeKey?: string): void {
    store.commitEdit((content) => updateArea(content, rowId, changes), { mergeKey });
  }

  function changeMethod(method: SumMethod | undefined): void {
    if (method !== sum?.method) commitSliderEdit((content) => setSumMethod(content, rowId, method));
  }

  return (
    <View style={styles.controls}>
      <View style={styles.bounds}>
        <RangeFields
          variableName={variableName}
          range={bounds}
          onChange={(range) => changeArea({ bounds: range }, `${rowId}:bounds`)}
        />
      </View>
      {parseRange(bounds).parameterNames.map((name) => (
        <ToolSlider key={name} name={name} caption="Used in a bound" />
      ))}
      <ToolCaption>Riemann sum</ToolCaption>
      <ChipGroup
        label="Riemann sum"
        options={SUM_OPTIONS}
        value={sum?.method}
        onChange={changeMethod}
      />
      {sum && <ToolSlider name={sum.sliderName} caption="Number of strips" />}
      {(baseOptions.length > 1 || baseRowId !== undefined) && (
        <>
          <ToolCaption>Between the curve and</ToolCaption>
          <ChipGroup
            label="Between the curve and"
            options={baseOptions}
            value={baseRowId}
            onChange={(id) => changeArea({ baseRowId: id })}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { paddingBottom: 8 },
  bounds: { marginHorizontal: 16 },
});
