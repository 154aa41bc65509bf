import { getWorldBounds, type Size } from '@app/core/math/viewport';
import { describeWhiteboard } from '@app/core/whiteboard/describeWhiteboard';
import { WHITEBOARD_SCALE_LIMITS } from '@app/core/whiteboard/whiteboardView';
import { useEffect, useEffectEvent, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Canvas } from '../../canvas/Canvas';
import { useIsPresenting } from '../../presentation/presentationContext';
import { SelectionMenu } from './controls/SelectionMenu';
import { FigureSliders } from './figures/FigureSliders';
import { useActiveFigure } from './figures/useActiveFigure';
import { BoardLayers } from './layers/BoardLayers';
import { useSceneResources } from './useSceneResources';
import { useSelection } from './useSelection';
import { useWhiteboard } from './whiteboardContext';
import { WhiteboardControls } from './WhiteboardControls';

export function WhiteboardCanvas({ size }: { readonly size: Size }): ReactElement {
  const { store, controller } = useWhiteboard();
  const [isNavigating, setIsNavigating] = useState(false);
  const isPresenting = useIsPresenting();
  const resources = useSceneResources();
  const selection = useSelection();
  const activeFigure = useActiveFigure(resources.formulaLayouts);
  const items = useStore(store, ({ content }) => content.items);
  const view = useStore(store, (state) => state.view);
  const viewport = useMemo(() => ({ ...view, ...size }), [view, size]);
  const description = useMemo(() => describeWhiteboard(items), [items]);

  const showSliders = useEffectEvent(() =>
    controller.activateFigureInBounds(getWorldBounds(viewport)),
  );
  useEffect(() => {
    if (isPresenting) showSliders();
  }, [isPresenting]);

  return (
    <View style={{ flex: 1, backgroundColor: resources.theme.background }}>
      <Canvas
        viewport={viewport}
        scaleLimits={WHITEBOARD_SCALE_LIMITS}
        redrawMode="afterGesture"
        description={description}
        onViewChange={store.setView}
        onNavigatingChange={setIsNavigating}
        onPointerEvent={(activeFigure ?? controller).handlePointerEvent}
      >
        <BoardLayers viewport={viewport} resources={resources} activeFigure={activeFigure} />
      </Canvas>
      {activeFigure && (
        <FigureSliders figure={activeFigure} viewport={viewport} isNavigating={isNavigating} />
      )}
      <WhiteboardControls viewport={viewport} />
      {selection && !isNavigating && !isPresenting && (
        <SelectionMenu selection={selection} viewport={viewport} />
      )}
    </View>
  );
}
