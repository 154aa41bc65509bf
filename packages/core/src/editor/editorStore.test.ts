import { createFakeClock } from '../../../../dev/fakes/fakeClock';
import { createEditorStore } from './editorStore';

function createTestEditor() {
  const clock = createFakeClock();
  const saveContent = jest.fn().mockResolvedValue(undefined);
  const store = createEditorStore({ initialContent: '', initialView: 1, saveContent, clock });
  return { store, clock, saveContent };
}

function appendText(suffix) {
  return (content) => content + suffix;
}

describe('history', () => {
  test('undo restores the content before the last commit', () => {
    const { store } = createTestEditor();
    store.commitEdit(appendText('a'));
    store.commitEdit(appendText('b'));

    store.undoEdit();

    expect(store.getState().content).toBe('a');
  });

  test('redo reapplies an undone commit', () => {
    const { store } = createTestEditor();
    store.commitEdit(appendText('a'));
    store.undoEdit();

    store.redoEdit();

    expect(store.getState().content).toBe('a');
  });

  test('a commit clears the redo stack', () => {
    const { store } = createTestEditor();
    store.commitEdit(appendText('a'));
    store.undoEdit();

    store.commitEdit(appendText('b'));

    expect(store.getState().history.future).toEqual([]);
  });

  test('an edit that changes nothing adds no undo entry', () => {
    const { store } = createTestEditor();

    store.commitEdit((content) => content);

    expect(store.getState().history.past).toEqual([]);
  });

  test('keeps the latest 100 undo entries', () => {
    const { store } = createTestEditor();

    for (let index = 0; index < 150; index += 1) store.commitEdit(appendText('a'));

    expect(store.getState().history.past[0]).toHaveLength(50);
  });

  test.each([
    { secondKey: 'row1', delayMs: 500, expected: [''] },
    { secondKey: 'row2', delayMs: 500, expected: ['', 'a'] },
    { secondKey: 'row1', delayMs: 4000, expected: ['', 'a'] },
  ])(
    'a commit to $secondKey $delayMs ms after one to row1 leaves the undo stack $expected',
    async ({ secondKey, delayMs, expected }) => {
      const { store, clock } = createTestEditor();
      store.commitEdit(appendText('a'), { mergeKey: 'row1' });
      await clock.advanceTime(delayMs);

      store.commitEdit(appendText('b'), { mergeKey: secondKey });

      expect(store.getState().history.past).toEqual(expected);
    },
  );
});

describe('preview', () => {
  test('a run of previews commits as one undo entry', () => {
    const { store } = createTestEditor();
    store.previewEdit(appendText('a'));
    store.previewEdit(appendText('b'));

    store.commitPreview();

    expect(store.getState().history).toEqual({ past: [''], present: 'b', future: [] });
  });

  test('cancelling restores the committed content', () => {
    const { store } = createTestEditor();
    store.previewEdit(appendText('a'));

    store.cancelPreview();

    expect(store.getState().content).toBe('');
  });

  test('a save during a preview writes the committed content', async () => {
    const { store, saveContent } = createTestEditor();
    store.commitEdit(appendText('a'));
    store.previewEdit(appendText('b'));

    await store.flushSave();

    expect(saveContent).toHaveBeenCalledWith({ content: 'a', view: 1, hasContentChanged: true });
  });
});

describe('autosave', () => {
  test.each([
    { elapsedMs: 1999, expectedSaveCount: 0 },
    { elapsedMs: 2000, expectedSaveCount: 1 },
  ])(
    'has saved $expectedSaveCount times $elapsedMs ms after a change',
    async ({ elapsedMs, expectedSaveCount }) => {
      const { store, clock, saveContent } = createTestEditor();
      store.commitEdit(appendText('a'));

      await clock.advanceTime(elapsedMs);

      expect(saveContent).toHaveBeenCalledTimes(expectedSaveCount);
    },
  );

  test('saves within 5 s of continuous editing', async () => {
    const { store, clock, saveContent } = createTestEditor();

    for (let second = 0; second < 5; second += 1) {
      store.commitEdit(appendText('a'));
      await clock.advanceTime(1000);
    }

    expect(saveContent).toHaveBeenCalledTimes(1);
  });

  test('a view change is saved without a content change', async () => {
    const { store, saveContent } = createTestEditor();
    store.setView(2);

    await store.flushSave();

    expect(saveContent).toHaveBeenCalledWith({ content: '', view: 2, hasContentChanged: false });
  });

  test('reports a rejected write', async () => {
    const { store, saveContent } = createTestEditor();
    saveContent.mockRejectedValueOnce(new Error('SQLITE_FULL'));
    store.commitEdit(appendText('a'));

    await store.flushSave();

    expect(store.getState().saveStatus).toBe('failed');
  });

  test('retries a rejected write after 5 s', async () => {
    const { store, clock, saveContent } = createTestEditor();
    saveContent.mockRejectedValueOnce(new Error('SQLITE_FULL'));
    store.commitEdit(appendText('a'));
    await store.flushSave();

    await clock.advanceTime(5000);

    expect(saveContent).toHaveBeenNthCalledWith(2, {
      content: 'a',
      view: 1,
      hasContentChanged: true,
    });
  });

  test('an edit made during a write stays unsaved', async () => {
    const { store, saveContent } = createTestEditor();
    saveContent.mockImplementationOnce(async () => store.commitEdit(appendText('b')));
    store.commitEdit(appendText('a'));

    await store.flushSave();

    expect(store.getState().saveStatus).toBe('unsaved');
  });

  test('content adopted from storage is not written back', async () => {
    const { store, clock, saveContent } = createTestEditor();

    store.resetContent('downloaded');
    await clock.advanceTime(10_000);

    expect(saveContent).not.toHaveBeenCalled();
  });
});
