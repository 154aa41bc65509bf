import type { KeyAction } from './textEditing';

export type KeyboardPage = 'numbers' | 'functions' | 'conditions';

/** Selects the letters on the keys: θ for polar curves, or z, u and v for surfaces. */
export type KeyboardVariant = '2d' | '3d';

export interface KeyDefinition {
  readonly label: string;
  /** Read by screen readers. */
  readonly name: string;
  readonly appearance: 'letter' | 'digit' | 'symbol' | 'function';
  readonly action: KeyAction;
}

/** Keys that do more than insert their label, or whose label a screen reader cannot say. */
const SYMBOL_KEYS: Readonly<Record<string, { name: string; text?: string; closingText?: string }>> =
  {
    '□²': { name: 'Squared', text: '^2' },
    '□ⁿ': { name: 'Power', text: '^' },
    '□₀': { name: 'Subscript', text: '_' },
    '√': { name: 'Square root', text: '√(', closingText: ')' },
    '³√': { name: 'Cube root', text: 'cbrt(', closingText: ')' },
    '|□|': { name: 'Absolute value', text: '|', closingText: '|' },
    '(': { name: 'Open bracket' },
    ')': { name: 'Close bracket' },
    '{': { name: 'Open brace', closingText: '}' },
    '}': { name: 'Close brace' },
    '÷': { name: 'Divide', text: '/' },
    '×': { name: 'Times', text: '*' },
    '−': { name: 'Minus', text: '-' },
    '+': { name: 'Plus' },
    '=': { name: 'Equals' },
    '<': { name: 'Less than' },
    '>': { name: 'Greater than' },
    '≤': { name: 'Less than or equal to' },
    '≥': { name: 'Greater than or equal to' },
    ',': { name: 'Comma' },
    '.': { name: 'Decimal point' },
    ':': { name: 'Colon' },
    '!': { name: 'Factorial' },
    '°': { name: 'Degree sign' },
    '′': { name: 'Prime', text: "'" },
  };

const FUNCTION_KEY_NAMES: Readonly<Record<string, string>> = {
  'sin⁻¹': 'arcsin',
  'cos⁻¹': 'arccos',
  'tan⁻¹': 'arctan',
  'log₂': 'log_2',
};

const NUMBER_PAD = '7 8 9 ÷ 4 5 6 × 1 2 3 − 0 . = +';
const WIDE_NUMBER_PAD = '1 2 3 4 5 = × ÷ 6 7 8 9 0 . + −';
const FUNCTION_BLOCKS = [
  'sin cos tan ln sin⁻¹ cos⁻¹ tan⁻¹ log csc sec cot log₂ sinh cosh tanh exp',
  'floor ceil round sign min max mod ³√ ! ° □₀ ′ f g k n',
];

const LETTERS: Readonly<Record<KeyboardVariant, { numbers: string; conditions: string }>> = {
  '2d': { numbers: 'a b', conditions: 'x y t r θ c d k' },
  '3d': { numbers: 'z a', conditions: 'x y z b t u v k' },
};

function createKey(label: string): KeyDefinition {
  const symbol = SYMBOL_KEYS[label];
  if (symbol !== undefined) {
    const { name, text = label, closingText } = symbol;
    const appearance = label === '.' ? 'digit' : 'symbol';
    return { label, name, appearance, action: { type: 'insert', text, closingText } };
  }
  if (label.length === 1) {
    const appearance = /\d/.test(label) ? 'digit' : 'letter';
    return { label, name: label, appearance, action: { type: 'insert', text: label } };
  }
  const name = FUNCTION_KEY_NAMES[label] ?? label;
  return {
    label,
    name,
    appearance: 'function',
    action: { type: 'insert', text: `${name}(`, closingText: ')' },
  };
}

function getBlocks(page: KeyboardPage, variant: KeyboardVariant, isWide: boolean): string[] {
  const numberPad = isWide ? WIDE_NUMBER_PAD : NUMBER_PAD;
  switch (page) {
    case 'numbers':
      return [`x y □² □ⁿ ( ) √ |□| ${LETTERS[variant].numbers} π e sin cos ln ,`, numberPad];
    case 'functions':
      return FUNCTION_BLOCKS;
    case 'conditions':
      return [`< > ≤ ≥ { } : , ${LETTERS[variant].conditions}`, numberPad];
  }
}

/** A page is two blocks of 16 keys, side by side: each is 4 × 4, or 8 × 2 when `isWide`. */
export function getKeyRows(
  page: KeyboardPage,
  variant: KeyboardVariant,
  isWide: boolean,
): KeyDefinition[][] {
  const [columnCount, rowCount] = isWide ? [8, 2] : [4, 4];
  const blocks = getBlocks(page, variant, isWide).map((block) => block.split(' ').map(createKey));
  return Array.from({ length: rowCount }, (_row, rowIndex) =>
    blocks.flatMap((keys) => keys.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount)),
  );
}
