import { toFileName } from '@app/core/document/documentTitle';
import { canAddRow } from '@app/core/expression/rows/rowEdits';
import { formatTableCsv } from '@app/core/graph/table/csv/formatTableCsv';
import { addFitExpression, changeTable, swapTableColumns } from '@app/core/plane/tableEdits';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Scan from 'lucide-react-native/icons/scan';
import Share from 'lucide-react-native/icons/share';
import SquareFunction from 'lucide-react-native/icons/square-function';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../../services/appServices';
import { Menu, type MenuItem } from '../../../ui/Menu';
import { useToast } from '../../../ui/Toast';
import { fitPlaneView, usePlaneSession } from '../planeSession';

interface TableMenuProps {
  readonly importItems: readonly MenuItem[];
  readonly onClose: () => void;
}

export function TableMenu({ importItems, onClose }: TableMenuProps): ReactElement {
  const session = usePlaneSession();
  const { store } = session;
  const { createId, fileSharer } = useServices();
  const showToast = useToast();
  const rows = useStore(store, ({ content }) => content.table.rows);
  const canAddExpression = useStore(store, ({ content }) => canAddRow(content));
  const { points, fit } = useStore(session.evaluationStore, ({ table }) => table);

  function exportTable(): void {
    const { axes } = store.getState().content.settings;
    const title = axes.xName && axes.yName ? `${axes.yName} against ${axes.xName}` : 'Table';
    fileSharer
      .shareFile({
        fileName: toFileName(title, 'csv'),
        mimeType: 'text/csv',
        data: formatTableCsv(rows, axes),
        encoding: 'utf8',
      })
      .catch(() => showToast('Exporting didn’t work. Check that this device has free space.'));
  }

  function swapColumns(): void {
    store.commitEdit(swapTableColumns);
    if (points.length > 0) fitPlaneView(session);
  }

  function copyFit(): void {
    if (fit === undefined) return;
    const rowId = createId();
    store.commitEdit((content) => addFitExpression(content, fit.equation, rowId));
    showToast('Added to Expressions. Tap the curve to read values from it.');
  }

  const items: MenuItem[] = [
    ...importItems,
    { label: 'Export CSV', icon: Share, isDisabled: rows.length === 0, onPress: exportTable },
    {
      label: 'Swap x and y',
      icon: ArrowLeftRight,
      isDisabled: rows.length === 0,
      onPress: swapColumns,
    },
    {
      label: 'Fit view to data',
      icon: Scan,
      isDisabled: points.length === 0,
      onPress: () => fitPlaneView(session),
    },
    {
      label: 'Add best fit to Expressions',
      icon: SquareFunction,
      isDisabled: !fit?.equation.canBePlotted || !canAddExpression,
      onPress: copyFit,
    },
    {
      label: 'Clear table',
      icon: Trash,
      isDestructive: true,
      isDisabled: rows.length === 0,
      onPress: () => store.commitEdit((content) => changeTable(content, { rows: [] })),
    },
  ];
  return <Menu title="Table" items={items} onClose={onClose} />;
}
