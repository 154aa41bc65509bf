import type { EditorStore } from '../editor/editorStore';
import type { OpenEditor } from './editorRegistry';

/** `parseContent` returns undefined for a body that the editor of `store` cannot show. */
export function createStoreEditor<Content, View>(
  store: EditorStore<Content, View>,
  parseContent: (bodyText: string) => Content | undefined,
): OpenEditor {
  return {
    flushSave: store.flushSave,
    tryReload: (bodyText) => {
      const { saveStatus, content, history } = store.getState();
      const hasPreview = content !== history.present;
      if (saveStatus !== 'saved' || hasPreview) return false;

      const newContent = parseContent(bodyText);
      if (newContent === undefined) return false;

      store.resetContent(newContent);
      return true;
    },
  };
}
