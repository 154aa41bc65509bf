import { PLOT3D_LIST_RULES } from '@app/core/plot3d/plot3dContent';
import { createPlot3dRow } from '@app/core/plot3d/plot3dEdits';
import { useCallback, type ReactElement } from 'react';
import { ExpressionList } from '../../../expression/list/ExpressionList';
import { usePlot3dSession } from '../plot3dSession';
import { SurfaceRow } from './SurfaceRow';

const EXAMPLE_SOURCES = [
  'z=a(x^2-y^2)',
  'z=sin(x)cos(y)',
  'x^2+y^2+z^2=9',
  'x^2+y^2≤z≤3',
  '(3cos(3t), 3sin(3t), t-3)',
  '((3+cos(v))cos(u), (3+cos(v))sin(u), sin(v))',
];

export function SurfacesTab(): ReactElement {
  const { store } = usePlot3dSession();
  const createRow = useCallback(
    (id: string, source: string) => createPlot3dRow(store.getState().content, id, source),
    [store],
  );
  return (
    <ExpressionList
      store={store}
      rules={PLOT3D_LIST_RULES}
      createRow={createRow}
      RowComponent={SurfaceRow}
      addLabel="Add surface"
      exampleSources={EXAMPLE_SOURCES}
    />
  );
}
