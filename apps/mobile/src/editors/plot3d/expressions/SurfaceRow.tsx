import { updateRow } from '@app/core/expression/rows/rowEdits';
import { getRangeSources } from '@app/core/graph/rowRange';
import { findRowForm } from '@app/core/plot3d/evaluatePlot3d';
import { formatEstimate } from '@app/core/plot3d/figure/formatMeasure';
import { PLOT3D_LIST_RULES } from '@app/core/plot3d/plot3dContent';
import { getRowStyleKind } from '@app/core/plot3d/rows/classifyRow3d';
import type { Plot3dRow } from '@app/core/plot3d/rows/plot3dRow';
import { resolveStyle } from '@app/core/plot3d/surfaceStyle';
import { memo, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { ExpressionRowView } from '../../../expression/list/ExpressionRowView';
import type { RowProps } from '../../../expression/list/rowProps';
import { RangeFields } from '../../../expression/RangeFields';
import { ObjectMeasures } from '../measures/ObjectMeasures';
import { PlaneSections } from '../measures/SectionMeasures';
import { useAngleUnit, usePlot3dSession } from '../plot3dSession';
import { ColorMapSwatch } from '../style/ColorMapSwatch';
import { SurfaceStylePicker } from '../style/SurfaceStylePicker';
import { ConstantValue } from './ConstantValue';

export const SurfaceRow = memo(function SurfaceRow(props: RowProps<Plot3dRow>): ReactElement {
  const { row } = props;
  const { store } = usePlot3dSession();
  const form = useStore(store, ({ content }) => findRowForm(content, row.id));
  const angleUnit = useAngleUnit();
  const styleKind = getRowStyleKind(form);
  const isDrawn = form.kind !== 'value' && (form.kind !== 'empty' || row.source === '');

  function changeRow(changes: Partial<Plot3dRow>, mergeKey?: string): void {
    store.commitEdit((content) => updateRow(content, row.id, changes, PLOT3D_LIST_RULES), {
      mergeKey,
    });
  }

  return (
    <ExpressionRowView
      {...props}
      error={form.kind === 'error' ? form.error : undefined}
      color={isDrawn ? row.style.color : undefined}
      swatchFill={resolveStyle(row.style, styleKind).hasColorMap ? <ColorMapSwatch /> : undefined}
      menuContent={
        isDrawn && (
          <SurfaceStylePicker
            kind={styleKind}
            value={row.style}
            onChange={(style) => changeRow({ style })}
          />
        )
      }
      onToggleHidden={() => changeRow({ isHidden: !row.isHidden })}
    >
      {form.kind === 'value' && <ConstantValue expression={form.expression} />}
      {form.kind === 'tuple' &&
        form.variables.map((variable) => (
          <RangeFields
            key={variable}
            variableName={variable}
            range={getRangeSources({ range: row.ranges[variable] }, angleUnit)}
            onChange={(range) =>
              changeRow({ ranges: { ...row.ranges, [variable]: range } }, `${row.id}:${variable}`)
            }
          />
        ))}
      {form.kind === 'plane' && !row.isHidden && <PlaneSections planeId={row.id} />}
      <ObjectMeasures objectId={row.id} formatValue={formatEstimate} />
    </ExpressionRowView>
  );
});
