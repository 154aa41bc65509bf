import { createViewFromBounds, getWorldBounds } from '@app/core/math/viewport';
import { MAX_AXIS_NAME_LENGTH, type AxesSettings } from '@app/core/plane/axesSettings';
import {
  formatAxisRange,
  parseAxisRange,
  type AxisRangeInput,
} from '@app/core/plane/axisRangeInput';
import {
  updateAxesSettings,
  updatePlaneSettings,
  type PlaneSettings,
} from '@app/core/plane/planeContent';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AngleUnitPicker } from '../../../ui/AngleUnitPicker';
import { Dialog } from '../../../ui/Dialog';
import { SwitchRow } from '../../../ui/SwitchRow';
import { MATH_INPUT_PROPS, TextField } from '../../../ui/TextField';
import { usePlaneSession } from '../planeSession';
import { AxisRangeFields } from './AxisRangeFields';

const AXIS_NAME_FIELDS = [
  { key: 'xName', label: 'x axis name' },
  { key: 'yName', label: 'y axis name' },
] as const;

/** Settings apply at once. The ranges apply on closing, since a half-typed range is often invalid. */
export function ViewSettingsDialog({ onClose }: { readonly onClose: () => void }): ReactElement {
  const { store, canvasStore } = usePlaneSession();
  const { axes, angleUnit, isShowingMarkers } = useStore(store, ({ content }) => content.settings);
  // Read once: the keyboard resizes the canvas while the dialog is open.
  const [size] = useState(() => canvasStore.getState().size);
  const view = useStore(store, (state) => state.view);
  const { xMin, xMax, yMin, yMax } = getWorldBounds({ ...view, ...size });
  const [xInput, setXInput] = useState<AxisRangeInput>();
  const [yInput, setYInput] = useState<AxisRangeInput>();
  const xRange = xInput && parseAxisRange(xInput, angleUnit);
  const yRange = yInput && parseAxisRange(yInput, angleUnit);
  const xErrors = xRange?.ok === false ? xRange.error : undefined;
  const yErrors = yRange?.ok === false ? yRange.error : undefined;

  function updateSettings(change: Partial<PlaneSettings>): void {
    store.commitEdit((content) => updatePlaneSettings(content, change));
  }

  function updateAxes(change: Partial<AxesSettings>, mergeKey?: string): void {
    store.commitEdit((content) => updateAxesSettings(content, change), { mergeKey });
  }

  function handleClose(): void {
    if (xRange?.ok || yRange?.ok) {
      const x = xRange?.ok ? xRange.value : { min: xMin, max: xMax };
      const y = yRange?.ok ? yRange.value : { min: yMin, max: yMax };
      const bounds = { xMin: x.min, xMax: x.max, yMin: y.min, yMax: y.max };
      store.setView(createViewFromBounds(bounds, size));
    }
    onClose();
  }

  return (
    <Dialog
      title="Axes and grid"
      onClose={handleClose}
      actions={[{ label: 'Done', isDisabled: Boolean(xErrors ?? yErrors), onPress: handleClose }]}
    >
      <AxisRangeFields
        axisName="x"
        input={xInput ?? formatAxisRange({ min: xMin, max: xMax })}
        errors={xErrors}
        onChange={setXInput}
      />
      <AxisRangeFields
        axisName="y"
        input={yInput ?? formatAxisRange({ min: yMin, max: yMax })}
        errors={yErrors}
        onChange={setYInput}
      />
      <View style={styles.row}>
        {AXIS_NAME_FIELDS.map(({ key, label }) => (
          <TextField
            key={key}
            {...MATH_INPUT_PROPS}
            label={label}
            value={axes[key]}
            maxLength={MAX_AXIS_NAME_LENGTH}
            onChangeText={(name) => updateAxes({ [key]: name.slice(0, MAX_AXIS_NAME_LENGTH) }, key)}
            containerStyle={styles.field}
          />
        ))}
      </View>
      <AngleUnitPicker value={angleUnit} onChange={(unit) => updateSettings({ angleUnit: unit })} />
      <View>
        <SwitchRow
          label={angleUnit === 'radians' ? 'Mark the x axis in π' : 'Mark the x axis in degrees'}
          value={axes.hasAngleTicks}
          onChange={(hasAngleTicks) => updateAxes({ hasAngleTicks })}
        />
        <SwitchRow
          label="Show axes"
          value={axes.hasAxes}
          onChange={(hasAxes) => updateAxes({ hasAxes })}
        />
        <SwitchRow
          label="Show grid"
          value={axes.hasGrid}
          onChange={(hasGrid) => updateAxes({ hasGrid })}
        />
        <SwitchRow
          label="Show holes and asymptotes"
          value={isShowingMarkers}
          onChange={(value) => updateSettings({ isShowingMarkers: value })}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12 },
  field: { flex: 1 },
});
