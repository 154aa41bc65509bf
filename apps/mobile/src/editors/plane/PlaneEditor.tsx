import type { Size } from '@app/core/math/viewport';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { createStore, useStore } from 'zustand';
import { SliderList } from '../../expression/sliders/SliderList';
import { SliderProvider } from '../../expression/sliders/SliderProvider';
import type { EditorTab } from '../common/EditorLayout';
import { MathEditorLayout } from '../common/MathEditorLayout';
import { OpenToolStoreContext, type CurveToolKey } from './curveTools/curveToolSession';
import { useCurveToolInspector } from './curveTools/useCurveToolInspector';
import { GeometryProvider } from './geometry/GeometryProvider';
import { useGeometryInspector } from './geometry/useGeometryInspector';
import { MeasurementsTab } from './geometry/panels/MeasurementsTab';
import { StepsTab } from './geometry/panels/StepsTab';
import { ToolsTab } from './geometry/panels/ToolsTab';
import { ExpressionsTab } from './graph/ExpressionsTab';
import { PlaneCanvas } from './PlaneCanvas';
import {
  createPlaneSession,
  PlaneSessionContext,
  usePlaneSession,
  type PlaneStore,
} from './planeSession';
import { PlayTableRow } from './table/PlayTableButton';
import { TableTab } from './table/TableTab';
import { syncViewWithAngleUnit } from './view/angleView';

const GRAPH_TABS: readonly EditorTab[] = [
  { label: 'Expressions', content: <ExpressionsTab /> },
  { label: 'Table', content: <TableTab /> },
  { label: 'Tools', content: <ToolsTab includesLists /> },
];

const GEOMETRY_TABS: readonly EditorTab[] = [
  { label: 'Tools', content: <ToolsTab /> },
  { label: 'Measurements', content: <MeasurementsTab /> },
  { label: 'Steps', content: <StepsTab /> },
  { label: 'Expressions', content: <ExpressionsTab /> },
];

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
  return (
    <>
      <SliderList parameters={parameters} />
      <PlayTableRow />
    </>
  );
}

function PlaneLayout({ tabs }: LayoutProps): ReactElement {
  const geometryInspector = useGeometryInspector();
  const curveToolInspector = useCurveToolInspector();
  return (
    <MathEditorLayout
      keyboardVariant="2d"
      renderCanvas={renderCanvas}
      inspector={geometryInspector ?? curveToolInspector}
      sliders={<PlaneSliders />}
      tabs={tabs}
    />
  );
}

function PlaneEditor({ store, tabs }: EditorProps & LayoutProps): ReactElement {
  const session = useMemo(() => createPlaneSession(store), [store]);
  useEffect(() => syncViewWithAngleUnit(session), [session]);
  const [openToolStore] = useState(() => createStore<CurveToolKey | undefined>(() => undefined));
  return (
    <PlaneSessionContext value={session}>
      <SliderProvider store={store} overrideStore={session.overrideStore}>
        <GeometryProvider>
          <OpenToolStoreContext value={openToolStore}>
            <PlaneLayout tabs={tabs} />
          </OpenToolStoreContext>
        </GeometryProvider>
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
