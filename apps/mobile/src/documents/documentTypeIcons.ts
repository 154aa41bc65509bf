import type { DocumentType } from '@app/core/document/documentType';
import Box from 'lucide-react-native/icons/box';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import PenLine from 'lucide-react-native/icons/pen-line';
import Triangle from 'lucide-react-native/icons/triangle';
import type { IconComponent } from '../ui/Icon';

export const DOCUMENT_TYPE_ICONS: Readonly<Record<DocumentType, IconComponent>> = {
  graph: ChartSpline,
  geometry: Triangle,
  '3d': Box,
  whiteboard: PenLine,
};
