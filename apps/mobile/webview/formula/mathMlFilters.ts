import type { AbstractMmlTokenNode, MmlNode } from '@mathjax/src/js/core/MmlTree/MmlNode.js';

const NON_ASCII_LETTER_PATTERN = /(?!\p{ASCII})\p{Letter}/u;

/** Replaces the space that would stretch: before a tag, and between the columns of `flalign`. */
const FIXED_GAP = '2em';

function moveTagToLastColumn(labeledRow: MmlNode, columnCount: number): void {
  const { factory, parent: table } = labeledRow;
  const [tagCell, ...cells] = labeledRow.childNodes;
  const emptyCells = Array.from({ length: columnCount - cells.length }, () =>
    factory.create('mtd'),
  );
  const gap = factory.create('mspace');
  gap.attributes.set('width', FIXED_GAP);
  const lastCell = factory.create('mtd', {}, [gap, ...(tagCell?.childNodes ?? [])]);
  table.replaceChild(factory.create('mtr', {}, [...cells, ...emptyCells, lastCell]), labeledRow);
}

/**
 * MathJax stretches `multline`, `flalign` and any table with a `\tag` to the width of the page.
 * A canvas has no page width, so these take the width of their content.
 */
export function fitTablesToContent(root: MmlNode): void {
  for (const table of root.findNodes('mtable')) {
    table.attributes.set('width', 'auto');
    const columnWidths = table.attributes.get('columnwidth') as string;
    table.attributes.set('columnwidth', columnWidths.replaceAll('fit', FIXED_GAP));
    const columnCount = Math.max(0, ...table.childNodes.map((row) => row.childNodes.length));
    for (const row of table.childNodes.filter((child) => child.isKind('mlabeledtr'))) {
      moveTagToLastColumn(row, columnCount);
    }
  }
}

/**
 * Makes each `\text` with letters outside the TeX font one run in a system font. MathJax would
 * split it at every space, which puts the words of a right-to-left script in the wrong order.
 */
export function setSystemFontForText(root: MmlNode): void {
  for (const node of root.findNodes('mtext') as AbstractMmlTokenNode[]) {
    if (!NON_ASCII_LETTER_PATTERN.test(node.getText())) continue;

    const variant = node.attributes.get('mathvariant') as string;
    node.attributes.unset('mathvariant');
    node.attributes.setList({
      fontfamily: 'serif',
      fontweight: variant.includes('bold') ? 'bold' : 'normal',
      fontstyle: variant.includes('italic') ? 'italic' : 'normal',
    });
  }
}
