import { SAVE_RETRY_DELAY_MS } from '../../editor/autosave';
import { setParameterValue } from '../../expression/parameterEdits';
import { createTestBoard } from '../test/testBoard';
import { createGraphFigure } from '../test/testFigures';
import { createFigureEditorStore } from './figureStores';

function editFigureInEditor() {
  const figure = createGraphFigure('y=ax');
  const board = createTestBoard({ items: [figure] });
  const figureStore = createFigureEditorStore(board.store, figure, board.clock);
  figureStore.commitEdit((content) => setParameterValue(content, 'a', 3));
  return { board, figure, figureStore };
}

test('saves an edit through the board', async () => {
  const { board, figureStore } = editFigureInEditor();

  await figureStore.flushSave();

  const [savedFigure] = board.saveContent.mock.lastCall[0].content.items;
  expect(savedFigure.content.parameters).toMatchObject([{ name: 'a', value: 3 }]);
});

test('reports that the board could not be saved', async () => {
  const { board, figureStore } = editFigureInEditor();
  board.saveContent.mockRejectedValue(new Error('disk is full'));

  await figureStore.flushSave();

  expect(figureStore.getState().saveStatus).toBe('failed');
});

test('does not repeat an undone edit when it retries a save', async () => {
  const { board, figure, figureStore } = editFigureInEditor();
  board.saveContent.mockRejectedValueOnce(new Error('disk is full'));
  await figureStore.flushSave();

  board.store.undoEdit();
  await board.clock.advanceTime(SAVE_RETRY_DELAY_MS);

  expect(board.getItems()).toEqual([figure]);
});

test('does not bring back a figure that has left the board', async () => {
  const { board, figureStore } = editFigureInEditor();
  board.store.commitEdit((content) => ({ ...content, items: [] }));

  await figureStore.flushSave();

  expect(board.getItems()).toEqual([]);
});
