import { findParameter } from '@app/core/expression/parameterEdits';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { SliderRow } from '../../../expression/sliders/SliderRow';
import { AppText } from '../../../ui/AppText';
import { usePlaneSession } from '../planeSession';

interface ToolSliderProps {
  readonly name: string;
  /** Says what the slider controls. */
  readonly caption: string;
}

export function ToolCaption({ children }: { readonly children: string }): ReactNode {
  return (
    <AppText variant="caption" color="secondaryText" style={styles.caption}>
      {children}
    </AppText>
  );
}

export function ToolSlider({ name, caption }: ToolSliderProps): ReactNode {
  const { store } = usePlaneSession();
  const parameter = useStore(store, ({ content }) => findParameter(content, name));
  if (parameter === undefined) return null;
  return (
    <View>
      <ToolCaption>{caption}</ToolCaption>
      <SliderRow parameter={parameter} />
    </View>
  );
}

const styles = StyleSheet.create({ caption: { marginTop: 8, marginHorizontal: 16 } });
