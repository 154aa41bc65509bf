import { DARK_SCENE_THEME } from '@app/core/scene/sceneTheme';
import { buildWhiteboardScene } from '@app/core/whiteboard/scene/whiteboardScene';
import { createTestBoard } from '@app/core/whiteboard/test/testBoard';
import { createTestFormula, flattenNodes, RESOURCES } from '@app/core/whiteboard/test/testItems';
import { convertLatex } from '@app/mobile/webview/formula/convertLatex';

describe.each(['whole', 'partial'])(
  'a dot, then a fast swipe of the %s eraser across it',
  (eraserMode) => {
    function eraseDot() {
      const board = createTestBoard({ eraserMode });
      board.dragPointer('0,0');
      const [dot] = board.getItems();
      board.controller.selectTool('eraser');
      board.dragPointer('-300,-100 300,100');
      return { board, dot };
    }

    test('erases the dot', () => {
      expect(eraseDot().board.getItems()).toEqual([]);
    });

    test('is undone in one step', () => {
      const { board, dot } = eraseDot();

      board.store.undoEdit();

      expect(board.getItems()).toEqual([dot]);
    });
  },
);

test.each(['\\frac{a}{b}', '\\color{black}\\frac{a}{b}'])(
  '%s on a dark page is light in an export',
  (latex) => {
    const content = {
      page: { color: 'green', paper: 'plain' },
      items: [createTestFormula({ latex })],
    };
    const formulaLayouts = new Map([[latex, convertLatex(latex)]]);

    const scene = buildWhiteboardScene(
      content,
      { width: 400, height: 300 },
      { ...RESOURCES, formulaLayouts },
    );

    const colors = flattenNodes(scene.layers[0].nodes).map(({ fill }) => fill.color);
    expect(new Set(colors)).toEqual(new Set([DARK_SCENE_THEME.text]));
  },
);
