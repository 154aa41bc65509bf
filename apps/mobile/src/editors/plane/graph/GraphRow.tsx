import { deleteRow, updateRow } from '@app/core/expression/rows/rowEdits';
import { countDependents, deleteWithDependents } from '@app/core/geometry/edits/deleteObjects';
import type { RowForm } from '@app/core/graph/classifyRow';
import type { ExpressionRow } from '@app/core/graph/expressionRow';
import { getRangeSources } from '@app/core/graph/rowRange';
import { deleteToolSliders } from '@app/core/plane/curveTools/curveToolEdits';
import { PLANE_LIST_RULES } from '@app/core/plane/planeListRules';
import { memo, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { ExpressionRowView } from '../../../expression/list/ExpressionRowView';
import type { RowProps } from '../../../expression/list/rowProps';
import { RangeFields } from '../../../expression/RangeFields';
import { ConfirmDialog } from '../../../ui/ConfirmDialog';
import { LineStylePicker } from '../../../ui/LineStylePicker';
import { CurveToolButtons } from '../curveTools/CurveToolButtons';
import { useCurveToolMenuItems } from '../curveTools/useCurveToolMenuItems';
import { usePlaneSession } from '../planeSession';
import { RowValue } from './RowValue';
import { useEvaluatedRow } from './useEvaluatedRow';

const RANGE_VARIABLE_NAMES: Partial<Record<RowForm['kind'], string>> = {
  parametric: 't',
  polar: 'θ',
};

export const GraphRow = memo(function GraphRow(props: RowProps<ExpressionRow>): ReactElement {
  const { row, rowNumber } = props;
  const { store } = usePlaneSession();
  const angleUnit = useStore(store, ({ content }) => content.settings.angleUnit);
  const formKind = useEvaluatedRow(rowNumber, ({ form }) => form.kind) ?? 'empty';
  const error = useEvaluatedRow(rowNumber, ({ result }) =>
    result.kind === 'error' ? result.error : undefined,
  );
  const menuItems = useCurveToolMenuItems(row, rowNumber);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const isDrawn = formKind !== 'value' && (formKind !== 'empty' || row.source === '');
  const rangeVariableName = RANGE_VARIABLE_NAMES[formKind];

  function changeRow(changes: Partial<ExpressionRow>, mergeKey?: string): void {
    store.commitEdit((content) => updateRow(content, row.id, changes, PLANE_LIST_RULES), {
      mergeKey,
    });
  }

  function getDependentCount(): number {
    return countDependents(store.getState().content.objects, row.id);
  }

  function deleteRowWithDependents(): void {
    store.commitEdit((content) =>
      deleteToolSliders(
        deleteRow(deleteWithDependents(content, row.id), row.id, PLANE_LIST_RULES),
        row,
      ),
    );
  }

  function requestDeletion(): void {
    if (getDependentCount() > 0) setIsConfirmingDeletion(true);
    else deleteRowWithDependents();
  }

  return (
    <ExpressionRowView
      {...props}
      error={error}
      color={isDrawn ? row.style.color : undefined}
      menuContent={
        isDrawn && (
          <LineStylePicker
            value={row.style}
            onChange={(change) => changeRow({ style: { ...row.style, ...change } })}
          />
        )
      }
      menuItems={menuItems}
      onToggleHidden={() => changeRow({ isHidden: !row.isHidden })}
      onDelete={requestDeletion}
    >
      <RowValue rowNumber={rowNumber} />
      {rangeVariableName !== undefined && (
        <RangeFields
          variableName={rangeVariableName}
          range={getRangeSources(row, angleUnit)}
          onChange={(range) => changeRow({ range }, `${row.id}:range`)}
        />
      )}
      <CurveToolButtons row={row} />
      {isConfirmingDeletion && (
        <ConfirmDialog
          title={`Delete ${getDependentCount() + 1} objects?`}
          message="This expression and everything constructed from it will be deleted. You can undo this."
          confirmLabel="Delete"
          isDestructive
          onConfirm={deleteRowWithDependents}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </ExpressionRowView>
  );
});
