import { EMPTY_BODIES } from '@app/core/document/documentBody';
import {
  DOCUMENT_TYPE_NAMES,
  DOCUMENT_TYPES,
  type DocumentType,
} from '@app/core/document/documentType';
import { serializeDocument } from '@app/core/document/serializeDocument';
import FileInput from 'lucide-react-native/icons/file-input';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DOCUMENT_TYPE_ICONS } from '../../documents/documentTypeIcons';
import { useCreateDocument } from '../../documents/useCreateDocument';
import { useStorageAction } from '../../documents/useStorageAction';
import { useDocumentLimit } from '../../membership/useDocumentLimit';
import { useAppNavigation } from '../../navigation/routes';
import { RADII } from '../../theme/theme';
import { createThemedStyles } from '../../theme/useTheme';
import { Button } from '../../ui/Button';
import { Menu } from '../../ui/Menu';

const TYPE_TEXTS: Readonly<Record<DocumentType, { title: string; description: string }>> = {
  graph: { title: 'Untitled graph', description: 'Functions, sliders and data tables' },
  geometry: { title: 'Untitled figure', description: 'Constructions, measurements and forces' },
  '3d': { title: 'Untitled 3D plot', description: 'Surfaces and solids' },
  whiteboard: { title: 'Untitled board', description: 'Ink, formulas and live figures' },
};

interface NewDocumentButtonProps {
  readonly documentCount: number;
  readonly onImport: () => void;
}

/** Floats over the bottom right corner of its parent. */
export function NewDocumentButton({
  documentCount,
  onImport,
}: NewDocumentButtonProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useAppNavigation();
  const createDocument = useCreateDocument();
  const checkDocumentLimit = useDocumentLimit();
  const runStorageAction = useStorageAction();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  async function createEmptyDocument(type: DocumentType): Promise<void> {
    const bodyText = serializeDocument(EMPTY_BODIES[type]);
    await createDocument({ type, title: TYPE_TEXTS[type].title, bodyText }, { shouldOpen: true });
  }

  const typeItems = DOCUMENT_TYPES.map((type) => ({
    label: DOCUMENT_TYPE_NAMES[type],
    description: TYPE_TEXTS[type].description,
    icon: DOCUMENT_TYPE_ICONS[type],
    onPress: () => runStorageAction(() => createEmptyDocument(type)),
  }));
  const examplesItem = {
    label: 'Start from an example',
    icon: Lightbulb,
    onPress: () => navigation.navigate('ExampleGallery'),
  };
  const importItem = { label: 'Import a file', icon: FileInput, onPress: onImport };

  return (
    <>
      <Button
        label="New"
        icon={Plus}
        onPress={() => setIsMenuOpen(checkDocumentLimit(documentCount))}
        style={[styles.button, { marginRight: insets.right }]}
      />
      {isMenuOpen && (
        <Menu
          title="New document"
          items={[...typeItems, examplesItem, importItem]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ shadow }) => ({
  button: {
    position: 'absolute',
    right: 16,
    bottom: 16,
    minHeight: 56,
    paddingHorizontal: 24,
    borderRadius: RADII.pill,
    boxShadow: shadow,
  },
}));
