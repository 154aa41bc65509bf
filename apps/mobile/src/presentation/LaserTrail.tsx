import type { Size } from '@app/core/math/viewport';
import { buildLaserNodes } from '@app/core/scene/laserTrail';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { SceneLayerView } from '../canvas/SceneView';
import type { Laser } from './laser';

interface LaserTrailProps {
  readonly laser: Laser;
  readonly size: Size;
}

export function LaserTrail({ laser, size }: LaserTrailProps): ReactElement {
  const { trail, isPointing } = useStore(laser);
  const hasTail = trail.length > 1;

  useEffect(() => {
    if (!hasTail) return undefined;
    let frameRequestId = requestAnimationFrame(function handleFrame() {
      frameRequestId = requestAnimationFrame(handleFrame);
      laser.pruneTrail();
    });
    return () => cancelAnimationFrame(frameRequestId);
  }, [hasTail, laser]);

  return (
    <View testID="laser-trail" style={[StyleSheet.absoluteFill, styles.trail]}>
      {(isPointing || hasTail) && <SceneLayerView nodes={buildLaserNodes(trail)} {...size} />}
    </View>
  );
}

const styles = StyleSheet.create({ trail: { pointerEvents: 'none' } });
