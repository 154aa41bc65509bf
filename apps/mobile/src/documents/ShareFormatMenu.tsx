import type { DocumentType } from '@app/core/document/documentType';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import FileText from 'lucide-react-native/icons/file-text';
import PenTool from 'lucide-react-native/icons/pen-tool';
import type { ReactElement } from 'react';
import { Menu } from '../ui/Menu';
import type { ExportFormat } from './exportDocument';

const FORMAT_OPTIONS = [
  {
    format: 'json',
    label: 'Editable file',
    description: 'Anyone with this app can import it',
    icon: FilePenLine,
  },
  { format: 'pdf', label: 'PDF', description: 'An A4 page, ready to print', icon: FileText },
  {
    format: 'svg',
    label: 'SVG',
    description: 'Sharp at any size in slides and worksheets',
    icon: PenTool,
  },
] as const;

interface ShareFormatMenuProps {
  readonly documentType: DocumentType;
  readonly onSelect: (format: ExportFormat) => void;
  readonly onClose: () => void;
}

export function ShareFormatMenu({
  documentType,
  onSelect,
  onClose,
}: ShareFormatMenuProps): ReactElement {
  // The picture of a 3D document is a bitmap, which gains nothing from SVG.
  const items = FORMAT_OPTIONS.filter(
    ({ format }) => documentType !== '3d' || format !== 'svg',
  ).map(({ format, ...item }) => ({ ...item, onPress: () => onSelect(format) }));
  return <Menu title="Share as file" items={items} onClose={onClose} />;
}
