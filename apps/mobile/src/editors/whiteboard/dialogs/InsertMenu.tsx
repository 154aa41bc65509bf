import Camera from 'lucide-react-native/icons/camera';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import ImageIcon from 'lucide-react-native/icons/image';
import Type from 'lucide-react-native/icons/type';
import type { ReactElement } from 'react';
import type { PhotoSource } from '../../../services/photoPicker';
import { Menu } from '../../../ui/Menu';
import { useWhiteboard } from '../whiteboardContext';

interface InsertMenuProps {
  readonly onFigurePress: () => void;
  readonly onPhotoPress: (source: PhotoSource) => void;
  readonly onClose: () => void;
}

export function InsertMenu({
  onFigurePress,
  onPhotoPress,
  onClose,
}: InsertMenuProps): ReactElement {
  const { controller } = useWhiteboard();
  const items = [
    {
      label: 'Live figure',
      description: 'A copy of a Graph, Geometry or 3D document',
      icon: ChartSpline,
      onPress: onFigurePress,
    },
    { label: 'Choose a photo', icon: ImageIcon, onPress: () => onPhotoPress('library') },
    { label: 'Take a photo', icon: Camera, onPress: () => onPhotoPress('camera') },
    { label: 'Text', icon: Type, onPress: () => controller.selectTool('text') },
  ];
  return <Menu title="Add to board" items={items} onClose={onClose} />;
}
