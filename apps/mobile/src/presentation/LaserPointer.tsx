import type { Size } from '@app/core/math/viewport';
import { buildLaserNodes, pruneLaserTrail, type LaserSample } from '@app/core/scene/laserTrail';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { SceneLayerView } from '../canvas/SceneView';
import { useServices } from '../services/appServices';

/** Covers the canvas, and draws a short-lived trail under the finger instead of editing. */
export function LaserPointer({ size }: { readonly size: Size }): ReactElement {
  const { clock } = useServices();
  const [trail, setTrail] = useState<readonly LaserSample[]>([]);
  const [isPointing, setIsPointing] = useState(false);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .minDistance(0)
        .onBegin(({ x, y }) => {
          setIsPointing(true);
          setTrail([{ x, y, timeMs: clock.getTimeMs() }]);
        })
        .onUpdate(({ x, y }) => {
          const timeMs = clock.getTimeMs();
          setTrail((samples) => pruneLaserTrail([...samples, { x, y, timeMs }], timeMs));
        })
        .onFinalize(() => setIsPointing(false)),
    [clock],
  );

  const hasTail = trail.length > 1;
  useEffect(() => {
    if (!hasTail) return undefined;
    const frameRequestId = requestAnimationFrame(() =>
      setTrail((samples) => pruneLaserTrail(samples, clock.getTimeMs())),
    );
    return () => cancelAnimationFrame(frameRequestId);
  }, [clock, hasTail, trail]);

  return (
    <GestureDetector gesture={gesture}>
      <View testID="laser-pointer" collapsable={false} style={StyleSheet.absoluteFill}>
        {(isPointing || hasTail) && <SceneLayerView nodes={buildLaserNodes(trail)} {...size} />}
      </View>
    </GestureDetector>
  );
}
