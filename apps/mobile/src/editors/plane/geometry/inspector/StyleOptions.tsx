import { FILL_OPACITIES } from '@app/core/geometry/edits/objectDefaults';
import { updateStyle } from '@app/core/geometry/edits/updateObjects';
import { findValue, findValueType, type Figure } from '@app/core/geometry/evaluation/figure';
import type { GeometryObject, ObjectStyle } from '@app/core/geometry/model/geometryObject';
import { getPartName } from '@app/core/geometry/naming/objectNames';
import type { ValueType } from '@app/core/geometry/values/geometryValue';
import type { ReactNode } from 'react';
import { ColorPicker } from '../../../../ui/ColorPicker';
import { LineStylePicker } from '../../../../ui/LineStylePicker';
import { SwitchRow } from '../../../../ui/SwitchRow';
import { usePlaneSession } from '../../planeSession';
import { useCommittedFigure } from '../geometrySession';
import { OptionRow } from './OptionRow';

const FILLED_TYPES: readonly (ValueType | undefined)[] = ['polygon', 'circle', 'arc', 'angle'];

const FILL_OPTIONS = [
  { value: FILL_OPACITIES.none, label: 'None' },
  { value: FILL_OPACITIES.light, label: 'Light' },
  { value: FILL_OPACITIES.medium, label: 'Medium' },
  { value: FILL_OPACITIES.strong, label: 'Strong' },
];

const LABEL_MODE_OPTIONS = [
  { value: 'none', label: 'None' },
  { value: 'name', label: 'Name' },
  { value: 'value', label: 'Value' },
  { value: 'both', label: 'Both' },
] as const;

const MARK_OPTIONS = ['None', 'One', 'Two', 'Three'].map((label, value) => ({ label, value }));

/** One title for each entry of the style's `markCounts`. */
function listMarkTitles(figure: Figure, { id }: GeometryObject): string[] {
  const value = findValue(figure, id);
  if (value?.type === 'segment') return ['Equal-length marks'];
  if (value?.type === 'angle') return ['Equal-angle marks'];
  if (value?.type !== 'polygon') return [];
  return value.vertices.map(
    (_, sideIndex) => `Equal-length marks on ${getPartName(figure, { id, sideIndex })}`,
  );
}

export function StyleOptions({ object }: { readonly object: GeometryObject }): ReactNode {
  const { store } = usePlaneSession();
  const figure = useCommittedFigure();
  const { style } = object;
  const valueType = findValueType(figure, object.id);
  const markTitles = listMarkTitles(figure, object);

  function changeStyle(changes: Partial<ObjectStyle>): void {
    store.commitEdit((content) => updateStyle(content, object.id, changes));
  }

  function changeMarkCount(changedIndex: number, markCount: number): void {
    changeStyle({
      markCounts: markTitles.map((_, index) =>
        index === changedIndex ? markCount : (style.markCounts[index] ?? 0),
      ),
    });
  }

  const colorPicker = (
    <ColorPicker value={style.color} onChange={(color) => changeStyle({ color })} />
  );
  if (valueType === 'text' || valueType === 'number') return colorPicker;

  return (
    <>
      {valueType === 'point' ? (
        colorPicker
      ) : (
        <LineStylePicker value={style} onChange={changeStyle} />
      )}
      {valueType === 'point' && (
        <SwitchRow
          label="Leave a trace"
          value={style.isTraced}
          onChange={(isTraced) => changeStyle({ isTraced })}
        />
      )}
      <OptionRow
        label="Label"
        options={LABEL_MODE_OPTIONS}
        value={style.labelMode}
        onChange={(labelMode) => changeStyle({ labelMode, labelOffset: undefined })}
      />
      {FILLED_TYPES.includes(valueType) && (
        <OptionRow
          label="Fill"
          options={FILL_OPTIONS}
          value={style.fillOpacity}
          onChange={(fillOpacity) => changeStyle({ fillOpacity })}
        />
      )}
      {markTitles.map((title, index) => (
        <OptionRow
          key={index}
          label={title}
          options={MARK_OPTIONS}
          value={style.markCounts[index] ?? 0}
          onChange={(markCount) => changeMarkCount(index, markCount)}
        />
      ))}
    </>
  );
}
