import type { AbstractMmlTokenNode, MmlNode } from '@mathjax/src/js/core/MmlTree/MmlNode.js';

const NON_ASCII_LETTER_PATTERN = /(?!\p{ASCII})\p{Letter}/u;

function moveTagToLastColumn(labeledRow: MmlNode, columnCount: number): void {
  const { factory, parent: table } = labeledRow;
  const tagCells = labeledRow.childNodes.slice(0, 1);
  const cells = labeledRow.childNodes.slice(1);
  const emptyCells = Array.from({ length: columnCount - cells.length }, () =>
    factory.create('mtd'),
  );
  table.replaceChild(factory.create('mtr', {}, [...cells, ...emptyCells, ...tagCells]), labeledRow);
}

/**
 * MathJax stretches `multline`, `flalign` and any table with a `\tag` to the width of the page.
 * A canvas has no page width, so these take the width of their content.
 */
export function fitTablesToContent(root: MmlNode): void {
  for (const table of root.findNodes('mtable')) {
    table.attributes.set('width', 'auto');
    // A labeled row's length includes its tag, so an empty column separates the tags from the rest.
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
