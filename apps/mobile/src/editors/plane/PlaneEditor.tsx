import type { Size } from '@app/core/math/viewport';
import { useMemo, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { SliderList } from '../../expression/sliders/SliderList';
import { SliderProvider } from '../../expression/sliders/SliderProvider';
import type { EditorTab } from '../common/EditorLayout';
import { MathEditorLayout } from '../common/MathEditorLayout';
import { ExpressionsTab } from './graph/ExpressionsTab';
import { TableTab } from './graph/TableTab';
import { PlaneCanvas } from './PlaneCanvas';
import { createPlaneSession, PlaneSessionContext, type PlaneStore } from './planeSession';

const EXPRESSIONS_TAB: EditorTab = { label: 'Expressions', content: <ExpressionsTab /> };
const TABLE_TAB: EditorTab = { label: 'Table', content: <TableTab /> };
const TOOLS_TAB: EditorTab = { label: 'Tools', content: null };
const MEASUREMENTS_TAB: EditorTab = { label: 'Measurements', content: null };
const STEPS_TAB: EditorTab = { label: 'Steps', content: null };

const GRAPH_TABS = [EXPRESSIONS_TAB, TABLE_TAB, TOOLS_TAB];
const GEOMETRY_TABS = [TOOLS_TAB, MEASUREMENTS_TAB, STEPS_TAB, EXPRESSIONS_TAB];

interface EditorProps {
  readonly store: PlaneStore;
}

interface LayoutProps {
  readonly tabs: readonly EditorTab[];
}

function renderCanvas(size: Size): ReactElement {
  return <PlaneCanvas size={size} />;
}

function PlaneSliders(): ReactElement {
  const parameters = useStore(usePlaneSession().store, ({ content }) => content.parameters);
  return <SliderList parameters={parameters} />;
}

function PlaneLayout({ tabs }: LayoutProps): ReactElement {
  return (
    <MathEditorLayout
      keyboardVariant="2d"
      renderCanvas={renderCanvas}
      sliders={<PlaneSliders />}
      tabs={tabs}
    />
  );
}

function PlaneEditor({ store, tabs }: EditorProps & LayoutProps): ReactElement {
  const session = useMemo(() => createPlaneSession(store), [store]);
  return (
    <PlaneSessionContext value={session}>
      <SliderProvider store={store} overrideStore={session.overrideStore}>
        <PlaneLayout tabs={tabs} />
      </SliderProvider>
    </PlaneSessionContext>
  );
}

export function GraphEditor({ store }: EditorProps): ReactElement {
  return <PlaneEditor store={store} tabs={GRAPH_TABS} />;
}

export function GeometryEditor({ store }: EditorProps): ReactElement {
  return <PlaneEditor store={store} tabs={GEOMETRY_TABS} />;
}
