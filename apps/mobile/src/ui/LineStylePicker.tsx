import { LINE_WIDTHS, type LineStyle } from '@app/core/scene/lineStyle';
import type { ReactElement } from 'react';
import type { ChoiceOption } from './choice';
import { ColorPicker } from './ColorPicker';
import { SegmentedControl } from './SegmentedControl';

const WIDTH_OPTIONS: readonly ChoiceOption<number>[] = [
  { value: LINE_WIDTHS.thin, label: 'Thin' },
  { value: LINE_WIDTHS.medium, label: 'Medium' },
  { value: LINE_WIDTHS.thick, label: 'Thick' },
];

const DASH_OPTIONS: readonly ChoiceOption<LineStyle['dash']>[] = [
  { value: 'solid', label: 'Solid' },
  { value: 'dashed', label: 'Dashed' },
  { value: 'dotted', label: 'Dotted' },
];

interface LineStylePickerProps {
  readonly value: LineStyle;
  /** Receives only the property that changed. */
  readonly onChange: (change: Partial<LineStyle>) => void;
}

export function LineStylePicker({ value, onChange }: LineStylePickerProps): ReactElement {
  return (
    <>
      <ColorPicker value={value.color} onChange={(color) => onChange({ color })} />
      <SegmentedControl
        label="Line width"
        options={WIDTH_OPTIONS}
        value={value.width}
        onChange={(width) => onChange({ width })}
      />
      <SegmentedControl
        label="Line style"
        options={DASH_OPTIONS}
        value={value.dash}
        onChange={(dash) => onChange({ dash })}
      />
    </>
  );
}
