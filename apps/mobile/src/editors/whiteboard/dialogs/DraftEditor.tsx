import type { Viewport } from '@app/core/math/viewport';
import { completeFormulaDraft, completeTextDraft } from '@app/core/whiteboard/tools/drafts';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { FormulaEditorModal } from '../../../formula/FormulaEditorModal';
import { useWhiteboard } from '../whiteboardContext';
import { TextDialog } from './TextDialog';

interface DraftEditorProps {
  /** The part of the canvas in which a new item may be put. */
  readonly viewport: Viewport;
}

/** Opens the dialog for the text or formula that is being written. */
export function DraftEditor({ viewport }: DraftEditorProps): ReactNode {
  const { store, controller } = useWhiteboard();
  const draft = useStore(controller, (session) => session.draft);
  const closeDraft = (): void => controller.setDraft(undefined);

  switch (draft?.kind) {
    case undefined:
      return null;
    case 'text':
      return (
        <TextDialog
          initialText={draft.text}
          onSubmit={(text) => controller.saveItem(completeTextDraft(draft, text, viewport))}
          onCancel={closeDraft}
        />
      );
    case 'formula':
      return (
        <FormulaEditorModal
          initialLatex={draft.latex}
          onSubmit={(latex, layout) => {
            const { items } = store.getState().content;
            controller.saveItem(completeFormulaDraft(draft, { latex, layout }, items, viewport));
          }}
          onClose={closeDraft}
        />
      );
  }
}
