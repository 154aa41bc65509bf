import { updateGeometrySettings } from '@app/core/geometry/edits/updateObjects';
import Eraser from 'lucide-react-native/icons/eraser';
import Magnet from 'lucide-react-native/icons/magnet';
import Pause from 'lucide-react-native/icons/pause';
import { memo } from 'react';
import { useStore } from 'zustand';
import { IconButton } from '../../../../ui/IconButton';
import { usePlaneSession } from '../../planeSession';
import { useGeometrySession, useToolState } from '../geometrySession';

/** Floating buttons for `CanvasControls`. Each appears only while it has something to act on. */
export const GeometryControls = memo(function GeometryControls() {
  const { store } = usePlaneSession();
  const { animator, displayStore } = useGeometrySession();
  const isSnappingEnabled = useStore(
    store,
    ({ content }) => content.settings.geometry.isSnappingEnabled,
  );
  const hasObjects = useStore(store, ({ history }) => history.present.objects.length > 0);
  const hasTool = useToolState(({ toolId }) => toolId !== 'drag');
  const isAnimating = useStore(animator.animationStore, (animations) => animations.length > 0);
  const hasTraces = useStore(displayStore, ({ traces }) =>
    traces.some(({ points }) => points.length > 1),
  );

  function toggleSnapping(): void {
    store.commitEdit((content) =>
      updateGeometrySettings(content, { isSnappingEnabled: !isSnappingEnabled }),
    );
  }

  return (
    <>
      {(hasObjects || hasTool) && (
        <IconButton
          icon={Magnet}
          label="Snapping"
          isFloating
          isSelected={isSnappingEnabled}
          onPress={toggleSnapping}
        />
      )}
      {isAnimating && (
        <IconButton
          icon={Pause}
          label="Pause moving points"
          isFloating
          onPress={animator.pausePoints}
        />
      )}
      {hasTraces && (
        <IconButton
          icon={Eraser}
          label="Clear traces"
          isFloating
          onPress={() => displayStore.setState({ traces: [] })}
        />
      )}
    </>
  );
});
