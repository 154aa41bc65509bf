import { updateSettings } from '@app/core/plot3d/plot3dEdits';
import { MAX_RESOLUTION, MIN_RESOLUTION } from '@app/core/plot3d/plot3dSettings';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AngleUnitPicker } from '../../../ui/AngleUnitPicker';
import { AppText } from '../../../ui/AppText';
import { Slider } from '../../../ui/Slider';
import { SwitchRow } from '../../../ui/SwitchRow';
import { useAngleUnit, usePlot3dSession } from '../plot3dSession';

export function AngleUnitSetting(): ReactElement {
  const { store } = usePlot3dSession();
  return (
    <AngleUnitPicker
      value={useAngleUnit()}
      onChange={(angleUnit) =>
        store.commitEdit((content) => updateSettings(content, { angleUnit }))
      }
    />
  );
}

export function AxesSwitch(): ReactElement {
  const { store } = usePlot3dSession();
  return (
    <SwitchRow
      label="Axes and grid"
      value={useStore(store, ({ content }) => content.settings.hasAxes)}
      onChange={(hasAxes) => store.commitEdit((content) => updateSettings(content, { hasAxes }))}
    />
  );
}

export function ResolutionSlider(): ReactElement {
  const { store } = usePlot3dSession();
  const value = useStore(store, ({ content }) => content.settings.resolution);
  const previewResolution = useCallback(
    (resolution: number) => store.previewEdit((content) => updateSettings(content, { resolution })),
    [store],
  );
  const commitResolution = useCallback(
    (resolution: number) => store.commitEdit((content) => updateSettings(content, { resolution })),
    [store],
  );

  return (
    <View style={styles.row}>
      <AppText aria-hidden style={styles.label}>
        Mesh resolution
      </AppText>
      <Slider
        label="Mesh resolution"
        valueText={String(value)}
        value={value}
        min={MIN_RESOLUTION}
        max={MAX_RESOLUTION}
        step={1}
        onDrag={previewResolution}
        onCommit={commitResolution}
      />
      <AppText aria-hidden variant="number" style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  label: { maxWidth: '45%' },
  value: { minWidth: 32, textAlign: 'right' },
});
