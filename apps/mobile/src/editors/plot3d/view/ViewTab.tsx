import type { ReactElement } from 'react';
import { StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import { InputList } from '../../../expression/InputList';
import { AxisRangeRow } from './AxisRangeRow';
import { CameraPresetButtons, ProjectionPicker } from './CameraControls';
import { AngleUnitSetting, AxesSwitch, ResolutionSlider } from './SettingControls';

const CONTROLS: readonly ReactElement[] = [
  <CameraPresetButtons key="presets" />,
  <ProjectionPicker key="projection" />,
  <AxisRangeRow key="x" axis="x" />,
  <AxisRangeRow key="y" axis="y" />,
  <AxisRangeRow key="z" axis="z" />,
  <AxesSwitch key="axes" />,
  <ResolutionSlider key="resolution" />,
  <AngleUnitSetting key="angleUnit" />,
];

function renderControl({ item }: ListRenderItemInfo<ReactElement>): ReactElement {
  return <View style={styles.control}>{item}</View>;
}

export function ViewTab(): ReactElement {
  return <InputList data={CONTROLS} renderItem={renderControl} />;
}

const styles = StyleSheet.create({ control: { paddingHorizontal: 16, paddingVertical: 4 } });
