import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../../ui/Button';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { showCameraPreset, usePlot3dSession } from '../plot3dSession';

const PRESETS = [
  { label: 'Top', preset: 'top' },
  { label: 'Front', preset: 'front' },
  { label: 'Side', preset: 'side' },
  { label: 'Reset', preset: 'reset' },
] as const;

const PROJECTION_OPTIONS = [
  { label: 'Perspective', value: 'perspective' },
  { label: 'Orthographic', value: 'orthographic' },
] as const;

export function CameraPresetButtons(): ReactElement {
  const session = usePlot3dSession();
  return (
    <View style={styles.presets}>
      {PRESETS.map(({ label, preset }) => (
        <Button
          key={preset}
          label={label}
          variant="secondary"
          onPress={() => showCameraPreset(session, preset)}
          style={styles.preset}
        />
      ))}
    </View>
  );
}

export function ProjectionPicker(): ReactElement {
  const { store } = usePlot3dSession();
  const camera = useStore(store, ({ view }) => view);
  return (
    <SegmentedControl
      label="Projection"
      options={PROJECTION_OPTIONS}
      value={camera.projection}
      onChange={(projection) => store.setView({ ...camera, projection })}
    />
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  preset: { flexGrow: 1, paddingHorizontal: 8 },
});
