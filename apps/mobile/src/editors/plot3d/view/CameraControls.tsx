import { CAMERA_PRESETS } from '@app/core/plot3d/camera/camera';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../../ui/Button';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { changeCamera, usePlot3dSession } from '../plot3dSession';

const PRESETS = [
  { label: 'Top', preset: CAMERA_PRESETS.top },
  { label: 'Front', preset: CAMERA_PRESETS.front },
  { label: 'Side', preset: CAMERA_PRESETS.side },
  { label: 'Reset', preset: CAMERA_PRESETS.reset },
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
          key={label}
          label={label}
          variant="secondary"
          onPress={() => changeCamera(session, preset)}
          style={styles.preset}
        />
      ))}
    </View>
  );
}

export function ProjectionPicker(): ReactElement {
  const session = usePlot3dSession();
  const value = useStore(session.store, ({ view }) => view.projection);
  return (
    <SegmentedControl
      label="Projection"
      options={PROJECTION_OPTIONS}
      value={value}
      onChange={(projection) => changeCamera(session, { projection })}
    />
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  preset: { flexGrow: 1, paddingHorizontal: 8 },
});
