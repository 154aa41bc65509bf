import {
  OPACITIES,
  resolveStyle,
  type StyleKind,
  type SurfaceStyle,
} from '@app/core/plot3d/surfaceStyle';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../ui/AppText';
import { ColorPicker } from '../../../ui/ColorPicker';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { SwitchRow } from '../../../ui/SwitchRow';

const OPACITY_OPTIONS = Object.values(OPACITIES).map((value) => ({
  label: `${100 * value}%`,
  value,
}));

interface SurfaceStylePickerProps {
  readonly kind: StyleKind;
  readonly value: SurfaceStyle;
  readonly onChange: (style: SurfaceStyle) => void;
}

export function SurfaceStylePicker({
  kind,
  value,
  onChange,
}: SurfaceStylePickerProps): ReactElement {
  const style = resolveStyle(value, kind);
  // The colour map would hide the colour that was just picked.
  const colorPicker = (
    <ColorPicker
      value={style.color}
      onChange={(color) => onChange({ ...value, color, hasColorMap: false })}
    />
  );
  if (kind === 'line') return colorPicker;

  return (
    <>
      {colorPicker}
      <AppText variant="label" color="secondaryText" aria-hidden>
        Opacity
      </AppText>
      <SegmentedControl
        label="Opacity"
        options={OPACITY_OPTIONS}
        value={style.opacity}
        onChange={(opacity) => onChange({ ...value, opacity })}
      />
      <View>
        <SwitchRow
          label="Colour map"
          value={style.hasColorMap}
          onChange={(hasColorMap) => onChange({ ...value, hasColorMap })}
        />
        <SwitchRow
          label="Mesh lines"
          value={style.hasMeshLines}
          onChange={(hasMeshLines) => onChange({ ...value, hasMeshLines })}
        />
      </View>
    </>
  );
}
