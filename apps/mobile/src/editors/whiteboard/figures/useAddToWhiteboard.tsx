import { EMPTY_BODIES } from '@app/core/document/documentBody';
import { parseDocument } from '@app/core/document/parseDocument';
import { serializeDocument } from '@app/core/document/serializeDocument';
import { appendFigure } from '@app/core/whiteboard/figures/figureItem';
import { useMutation } from '@tanstack/react-query';
import PenLine from 'lucide-react-native/icons/pen-line';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useCloud } from '../../../cloud/CloudProvider';
import { useCreateDocument } from '../../../documents/useCreateDocument';
import { useAppNavigation } from '../../../navigation/routes';
import { useStorage } from '../../../storage/StorageProvider';
import { ListRow } from '../../../ui/ListRow';
import type { MenuItem } from '../../../ui/Menu';
import { useToast } from '../../../ui/Toast';
import { DocumentPickerDialog } from './DocumentPickerDialog';
import { useFigureFactory } from './useFigureFactory';

interface AddToWhiteboardAction {
  readonly menuItem: MenuItem;
  readonly dialog: ReactNode;
}

/** The action of a Graph, Geometry or 3D editor that copies its document to a board and opens that. */
export function useAddToWhiteboard(
  title: string,
  readBodyText: () => string,
): AddToWhiteboardAction {
  const { documents } = useStorage();
  const { editors } = useCloud();
  const { createFigure } = useFigureFactory();
  const createDocument = useCreateDocument();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const [isPicking, setIsPicking] = useState(false);

  async function addFigureToBody(boardText: string): Promise<string> {
    const board = parseDocument(boardText);
    if (!board.ok || board.value.type !== 'whiteboard') throw new Error('boardText is unreadable');

    const changes = appendFigure(board.value.content, await createFigure(title, readBodyText()));
    if (changes === undefined) throw new Error('boardText already holds MAX_ITEM_COUNT items');
    return serializeDocument({ ...board.value, ...changes }, board.value);
  }

  /** Creates a board when `boardId` is undefined. */
  async function addToBoard(boardId: string | undefined): Promise<void> {
    if (boardId === undefined) {
      const bodyText = await addFigureToBody(serializeDocument(EMPTY_BODIES.whiteboard));
      await createDocument(
        { type: 'whiteboard', title, bodyText },
        { titleSuffix: ' board', shouldOpen: true },
      );
      return;
    }

    const releaseLock = editors.lockDocument(boardId);
    try {
      const bodyText = await addFigureToBody(await documents.readBodyText(boardId));
      await documents.saveBody(boardId, { bodyText, hasContentChanged: true });
    } finally {
      releaseLock();
    }
    navigation.push('Document', { documentId: boardId });
  }

  const { mutate } = useMutation({
    mutationFn: addToBoard,
    onMutate: () => setIsPicking(false),
    onError: () => showToast('This couldn’t be added to the board, so the board is unchanged.'),
  });

  return {
    menuItem: { label: 'Add to whiteboard', icon: PenLine, onPress: () => setIsPicking(true) },
    dialog: isPicking && (
      <DocumentPickerDialog
        title="Add to whiteboard"
        types={['whiteboard']}
        emptyMessage="You have no whiteboards yet."
        onPick={({ id }) => mutate(id)}
        onClose={() => setIsPicking(false)}
      >
        <ListRow label="New whiteboard" icon={Plus} onPress={() => mutate(undefined)} />
      </DocumentPickerDialog>
    ),
  };
}
