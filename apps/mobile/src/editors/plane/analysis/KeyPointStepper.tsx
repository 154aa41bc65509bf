import { formatFocus } from '@app/core/graph/analysis/selectionAnalysis';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { MIN_TARGET_SIZE } from '../../../theme/theme';
import { usePlaneSession } from '../planeSession';
import { useSelectionAnalysis, type TraceViewProps } from './traceSession';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Lets a screen reader step through the key points. It draws nothing and takes no touches. */
export function KeyPointStepper(props: TraceViewProps): ReactNode {
  const analysis = useSelectionAnalysis(props);
  const hasCurves = useStore(usePlaneSession().evaluationStore, ({ graph }) =>
    graph.rows.some(({ result }) => result.kind === 'curve' || result.kind === 'region'),
  );
  if (!hasCurves) return null;

  const valueText = analysis?.focus
    ? `${formatFocus(analysis.focus)} on ${analysis.source}`
    : 'None selected';
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label="Key points"
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        props.traceSession.selectAdjacentPoint(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      style={styles.stepper}
    />
  );
}

const styles = StyleSheet.create({
  stepper: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    pointerEvents: 'box-none',
  },
});
