import type { AngleUnit } from '@app/core/expression/angleUnit';
import type { ReactElement } from 'react';
import type { ChoiceOption, ChoiceProps } from './choice';
import { SegmentedControl } from './SegmentedControl';

const OPTIONS: readonly ChoiceOption<AngleUnit>[] = [
  { value: 'radians', label: 'Radians' },
  { value: 'degrees', label: 'Degrees' },
];

export function AngleUnitPicker(
  props: Pick<ChoiceProps<AngleUnit>, 'value' | 'onChange'>,
): ReactElement {
  return <SegmentedControl label="Angle unit" options={OPTIONS} {...props} />;
}
