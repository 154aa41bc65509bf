import { parseExpression } from '@app/core/expression/parse';
import { getKeyRows } from './keyLayouts';
import { applyKeyAction } from './textEditing';

const KEYS = ['numbers', 'functions', 'conditions'].flatMap((page) =>
  getKeyRows(page, '2d', false).flat(),
);
const ACTIONS = {
  ...Object.fromEntries(KEYS.map(({ label, action }) => [label, action])),
  '←': { type: 'move', offset: -1 },
  '→': { type: 'move', offset: 1 },
  '⌫': { type: 'backspace' },
};

function pressKeys(labels, initialState = { text: '', selection: { start: 0, end: 0 } }) {
  return labels
    .split(' ')
    .reduce((state, label) => applyKeyAction(state, ACTIONS[label]), initialState).text;
}

test.each([
  ['y = x □² − 3', 'y=x^2-3'],
  ['a sin x', 'a*sin(x)'],
  ['sin x ← ← ← ← ← a', 'a*sin(x)'],
  ['|□| x |□| + 1', '|x|+1'],
  ['|□| |□| x → − 1', '||x|-1|'],
  ['2 sin x', '2sin(x)'],
  ['sin x ) + 1', 'sin(x)+1'],
  ['sin ( x + 1 ) ÷ 2', 'sin((x+1)/2)'],
  ['|□| x → + 1', '|x|+1'],
  ['x { x > 0 }', 'x{x>0}'],
  ['1 3 ← 2', '123'],
  ['1 2 ⌫', '1'],
  ['|□| ⌫', ''],
  ['⌫ ← 1 → → 2', '12'],
])('the keys %s type "%s"', (labels, expected) => {
  expect(pressKeys(labels)).toBe(expected);
});

test.each([
  ['7', 'y=7'],
  ['√', 'y=√(x+1)'],
  ['⌫', 'y='],
  ['← 2', 'y=2x+1'],
])('with x+1 selected in y=x+1, the keys %s give %s', (labels, expected) => {
  expect(pressKeys(labels, { text: 'y=x+1', selection: { start: 2, end: 5 } })).toBe(expected);
});

test('the caret steps over both code units of a pasted italic letter', () => {
  expect(pressKeys('← 2', { text: '𝑥', selection: { start: 2, end: 2 } })).toBe('2𝑥');
});

test.each(KEYS.filter(({ appearance }) => appearance === 'function'))(
  'the $label key types a built-in function',
  ({ label }) => {
    const parsed = [`${label} 2`, `${label} 2 , 3`]
      .map((labels) => parseExpression(pressKeys(labels)))
      .find(({ ok }) => ok);

    expect(parsed.value.references).toEqual([]);
  },
);
