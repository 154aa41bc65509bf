import type { EditorStore } from '@app/core/editor/editorStore';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Presentation from 'lucide-react-native/icons/presentation';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { PresentationContext } from '../../presentation/presentationContext';
import { createThemedStyles } from '../../theme/useTheme';
import { IconButton } from '../../ui/IconButton';
import { Menu, type MenuItem } from '../../ui/Menu';
import { Notice } from '../../ui/Notice';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { useLayoutMode } from './useLayoutMode';

interface EditorFrameProps<Content, EditorView> {
  readonly store: EditorStore<Content, EditorView>;
  readonly title: string;
  readonly menuItems: readonly MenuItem[];
  readonly onBack: () => void;
  /** The editor. */
  readonly children: ReactNode;
}

/** What surrounds every editor: the title, undo and redo, the menu, Present and the save error. */
export function EditorFrame<Content, EditorView>({
  store,
  title,
  menuItems,
  onBack,
  children,
}: EditorFrameProps<Content, EditorView>): ReactElement {
  const styles = useStyles();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isPresenting, setIsPresenting] = useState(false);
  const stopPresenting = useCallback(() => setIsPresenting(false), []);
  const topInset = useSafeAreaInsets().top;
  const hasWideHeader = useLayoutMode() !== 'portraitPhone';
  const canUndo = useStore(store, ({ history }) => history.past.length > 0);
  const canRedo = useStore(store, ({ history }) => history.future.length > 0);
  const hasSaveFailed = useStore(store, ({ saveStatus }) => saveStatus === 'failed');

  const presentItem = {
    icon: Presentation,
    label: 'Present',
    onPress: () => {
      Keyboard.dismiss();
      setIsPresenting(true);
    },
  };

  return (
    <View style={styles.frame}>
      {isPresenting ? (
        <View style={{ height: topInset }} />
      ) : (
        <ScreenHeader title={title} onBack={onBack}>
          <IconButton icon={Undo2} label="Undo" isDisabled={!canUndo} onPress={store.undoEdit} />
          <IconButton icon={Redo2} label="Redo" isDisabled={!canRedo} onPress={store.redoEdit} />
          {hasWideHeader && <IconButton {...presentItem} />}
          <IconButton icon={Ellipsis} label="Document menu" onPress={() => setIsMenuOpen(true)} />
        </ScreenHeader>
      )}
      {hasSaveFailed && (
        <Notice
          tone="error"
          message="Your latest changes aren’t saved. Check that this device has free space."
          action={{ label: 'Retry', onPress: () => void store.flushSave() }}
          style={styles.saveError}
        />
      )}
      <PresentationContext value={isPresenting ? stopPresenting : undefined}>
        {children}
      </PresentationContext>
      {isMenuOpen && (
        <Menu
          title={title}
          items={[presentItem, ...menuItems]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ scene }) => ({
  frame: { flex: 1, backgroundColor: scene.background },
  saveError: { margin: 8 },
}));
