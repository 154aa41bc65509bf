import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import Type from 'lucide-react-native/icons/type';
import type { ReactElement } from 'react';
import type { PhotoSource } from '../../../services/photoPicker';
import { Menu } from '../../../ui/Menu';
import { useWhiteboard } from '../whiteboardContext';

interface InsertMenuProps {
  readonly onPhotoPress: (source: PhotoSource) => void;
  readonly onClose: () => void;
}

export function InsertMenu({ onPhotoPress, onClose }: InsertMenuProps): ReactElement {
  const { controller } = useWhiteboard();
  const items = [
    { label: 'Choose a photo', icon: ImageIcon, onPress: () => onPhotoPress('library') },
    { label: 'Take a photo', icon: Camera, onPress: () => onPhotoPress('camera') },
    { label: 'Text', icon: Type, onPress: () => controller.selectTool('text') },
  ];
  return <Menu title="Add to board" items={items} onClose={onClose} />;
}
