import { formatCoordinates } from '@app/core/geometry/measurements/formatMeasure';
import { clampNumber } from '@app/core/math/scalar';
import type { Point } from '@app/core/math/vector';
import { toScreenPoint, type Viewport } from '@app/core/math/viewport';
import { buildPlaneScene } from '@app/core/plane/buildPlaneScene';
import type { GroupNode } from '@app/core/scene/sceneNode';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { SceneLayerView } from '../../../../canvas/SceneView';
import { RADII } from '../../../../theme/theme';
import { createThemedStyles, useTheme } from '../../../../theme/useTheme';
import { AppText } from '../../../../ui/AppText';
import { usePlaneSession, usePlotQuality } from '../../planeSession';
import { useGeometrySession, useToolState } from '../geometrySession';

const LENS_SIZE = 92;
const MAGNIFICATION = 1.6;
const FRAME = { width: 150, height: 122 };
const FINGER_CLEARANCE = 36;

/** Above the finger or, near the top of the canvas, beside it. */
function getFramePosition({ x, y }: Point, canvasWidth: number): { left: number; top: number } {
  const top = y - FINGER_CLEARANCE - FRAME.height;
  if (top >= 0) {
    return { top, left: clampNumber(x - FRAME.width / 2, 0, canvasWidth - FRAME.width) };
  }
  return { top: 0, left: x > canvasWidth / 2 ? x - FRAME.width : x };
}

/** Shows the part of the canvas that the finger covers, with the coordinates of the point. */
export function Magnifier({ viewport }: { readonly viewport: Viewport }): ReactNode {
  const cursor = useToolState((state) => state.cursor);
  const styles = useStyles();
  const evaluation = useStore(usePlaneSession().evaluationStore);
  // The canvas's own options, so that every path comes from its cache.
  const { layers } = buildPlaneScene(evaluation, {
    viewport,
    theme: useTheme().scene,
    formulaLayouts: useStore(useGeometrySession().displayStore, (state) => state.formulaLayouts),
    quality: usePlotQuality(),
  });
  if (cursor === undefined) return null;

  const worldPoint = cursor.snap.position;
  const focus = toScreenPoint(viewport, worldPoint);
  const magnifiedPaths: GroupNode = {
    kind: 'group',
    id: 'magnified',
    children: layers.map(({ id, nodes }) => ({
      kind: 'group',
      id,
      children: nodes.filter(({ kind }) => kind === 'path'),
    })),
    transform: {
      scale: MAGNIFICATION,
      translateX: LENS_SIZE / 2 - MAGNIFICATION * focus.x,
      translateY: LENS_SIZE / 2 - MAGNIFICATION * focus.y,
    },
  };

  return (
    <View
      aria-hidden
      testID="magnifier"
      style={[styles.frame, getFramePosition(cursor.fingerPoint, viewport.width)]}
    >
      <View style={styles.caption}>
        <AppText
          variant="caption"
          color="inverseText"
          numberOfLines={1}
          allowFontScaling={false}
          style={styles.coordinates}
        >
          {formatCoordinates(worldPoint, evaluation.figure.settings)}
        </AppText>
      </View>
      <View style={styles.rim}>
        <View style={styles.lens}>
          <SceneLayerView nodes={[magnifiedPaths]} width={LENS_SIZE} height={LENS_SIZE} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, scene, shadow }) => ({
  frame: { position: 'absolute', ...FRAME, alignItems: 'center', gap: 4 },
  caption: {
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: RADII.pill,
    backgroundColor: colors.text,
  },
  coordinates: { fontVariant: ['tabular-nums'] },
  rim: { borderRadius: RADII.pill, borderWidth: 2, borderColor: colors.border, boxShadow: shadow },
  lens: {
    width: LENS_SIZE,
    height: LENS_SIZE,
    borderRadius: RADII.pill,
    overflow: 'hidden',
    backgroundColor: scene.background,
  },
}));
