import { formatSource } from '../../expression/formatSource';
import { parseExpression } from '../../expression/parse';
import {
  createNumber,
  createVariable,
  type ExpressionNode,
  type Statement,
} from '../../expression/syntaxTree';
import {
  containsNode,
  getStatementNodes,
  mapChildren,
  mapStatement,
} from '../../expression/traverse';
import { formatExactNumber } from '../../math/formatExact';
import { formatSuperscript, MINUS_SIGN, UNDEFINED_TEXT } from '../../math/formatNumber';
import type { TransformableForm } from './transformForm';

function toStatement(form: TransformableForm): Statement {
  switch (form.kind) {
    case 'equation': {
      const { equation, restriction } = form;
      return { kind: 'relation', comparisons: [{ ...equation, operator: '=' }], restriction };
    }
    case 'inequality':
      return { ...form, kind: 'relation' };
    case 'parametric':
      return { kind: 'tuple', items: [form.x, form.y], restriction: [] };
    case 'polar': {
      const equation = { left: createVariable('r'), right: form.radius };
      return toStatement({ kind: 'equation', equation, restriction: [] });
    }
  }
}

function isUndefinedNumber(node: ExpressionNode): boolean {
  return node.kind === 'number' && !Number.isFinite(node.value);
}

/** Replaces 0.785… by the tree of π/4, so that `formatSource` brackets it where necessary. */
function replaceWithExactNumbers(node: ExpressionNode): ExpressionNode {
  if (node.kind !== 'number') return mapChildren(node, replaceWithExactNumbers);

  const text = formatExactNumber(node.value).replace(MINUS_SIGN, '-');
  if (!Number.isNaN(Number(text))) return createNumber(Number(text));

  const parsed = parseExpression(text);
  return parsed.ok ? parsed.value.tree : node;
}

function applyTypography(source: string): string {
  return source
    .replace(/\^(\d+)(?![\d.])/g, (_match, digits: string) => formatSuperscript(Number(digits)))
    .replace(/\^x/g, 'ˣ')
    .replace(/\^y/g, 'ʸ')
    .replace(/([^ ({=≠<≤>≥])([+-])/g, '$1 $2 ')
    .replace(/[=≠<≤>≥]/g, ' $& ')
    .replace(/([^ (])\{/g, '$1 {')
    .replace(/abs\(([^()]*)\)/g, '|$1|')
    .replace(/sqrt/g, '√')
    .replace(/cbrt/g, '∛')
    .replace(/log\(2, /g, 'log₂(')
    .replace(/\*/g, '·')
    .replace(/-/g, MINUS_SIGN);
}

/** Returns plain text, such as "y = 3(x − 2)²", because typesetting is too slow for each frame. */
export function formatEquation(form: TransformableForm): string {
  const statement = toStatement(form);
  if (getStatementNodes(statement).some((node) => containsNode(node, isUndefinedNumber))) {
    return UNDEFINED_TEXT;
  }
  return applyTypography(formatSource(mapStatement(statement, replaceWithExactNumbers)));
}
