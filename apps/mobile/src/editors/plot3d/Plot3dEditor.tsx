import type { Size } from '@app/core/math/viewport';
import { useMemo, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { SliderList } from '../../expression/sliders/SliderList';
import { SliderProvider } from '../../expression/sliders/SliderProvider';
import type { EditorTab } from '../common/EditorLayout';
import { MathEditorLayout } from '../common/MathEditorLayout';
import { SurfacesTab } from './expressions/SurfacesTab';
import { createPlot3dSession, Plot3dSessionContext, type Plot3dStore } from './plot3dSession';
import { SolidsTab } from './solids/SolidsTab';
import { ViewTab } from './view/ViewTab';
import { LaserSurface } from './viewport/LaserSurface';
import { Plot3dViewport } from './viewport/Plot3dViewport';

const TABS: readonly EditorTab[] = [
  { label: 'Expressions', content: <SurfacesTab /> },
  { label: 'Solids', content: <SolidsTab /> },
  { label: 'View', content: <ViewTab /> },
];

const VIEWPORT = <Plot3dViewport />;

function renderCanvas(size: Size): ReactElement {
  return (
    <>
      {VIEWPORT}
      <LaserSurface size={size} />
    </>
  );
}

export function Plot3dEditor({ store }: { readonly store: Plot3dStore }): ReactElement {
  const session = useMemo(() => createPlot3dSession(store), [store]);
  const parameters = useStore(store, ({ content }) => content.parameters);
  return (
    <Plot3dSessionContext value={session}>
      <SliderProvider store={store} overrideStore={session.overrideStore}>
        <MathEditorLayout
          keyboardVariant="3d"
          renderCanvas={renderCanvas}
          tabs={TABS}
          sliders={<SliderList parameters={parameters} />}
        />
      </SliderProvider>
    </Plot3dSessionContext>
  );
}
