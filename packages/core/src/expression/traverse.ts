import type { Condition, ExpressionNode, Statement } from './syntaxTree';

type MapNode = (node: ExpressionNode) => ExpressionNode;

function getConditionNodes(condition: Condition): ExpressionNode[] {
  return condition.flatMap(({ left, right }) => [left, right]);
}

export function getChildren(node: ExpressionNode): readonly ExpressionNode[] {
  switch (node.kind) {
    case 'number':
    case 'constant':
    case 'variable':
      return [];
    case 'negation':
    case 'call':
      return [node.operand];
    case 'binary':
    case 'binaryCall':
      return [node.left, node.right];
    case 'userCall':
      return node.operands;
    case 'piecewise':
      return node.branches
        .flatMap(({ condition, value }) => [...getConditionNodes(condition), value])
        .concat(node.fallback ?? []);
  }
}

/** Returns the root of each tree in `statement`, including those of its restriction. */
export function getStatementNodes(statement: Statement): ExpressionNode[] {
  const restrictionNodes = getConditionNodes(statement.restriction);
  switch (statement.kind) {
    case 'expression':
      return [statement.expression, ...restrictionNodes];
    case 'relation':
      return [...getConditionNodes(statement.comparisons), ...restrictionNodes];
    case 'tuple':
      return [...statement.items, ...restrictionNodes];
  }
}

export function mapCondition(condition: Condition, mapNode: MapNode): Condition {
  return condition.map(({ operator, left, right }) => ({
    operator,
    left: mapNode(left),
    right: mapNode(right),
  }));
}

/** Returns a copy of `node` with `mapNode` applied to each direct child. */
export function mapChildren(node: ExpressionNode, mapNode: MapNode): ExpressionNode {
  switch (node.kind) {
    case 'number':
    case 'constant':
    case 'variable':
      return node;
    case 'negation':
    case 'call':
      return { ...node, operand: mapNode(node.operand) };
    case 'binary':
    case 'binaryCall':
      return { ...node, left: mapNode(node.left), right: mapNode(node.right) };
    case 'userCall':
      return { ...node, operands: node.operands.map((operand) => mapNode(operand)) };
    case 'piecewise':
      return {
        kind: 'piecewise',
        branches: node.branches.map(({ condition, value }) => ({
          condition: mapCondition(condition, mapNode),
          value: mapNode(value),
        })),
        fallback: node.fallback && mapNode(node.fallback),
      };
  }
}

/** Returns a copy of `statement` with `mapNode` applied to the root of each of its trees. */
export function mapStatement(statement: Statement, mapNode: MapNode): Statement {
  const restriction = mapCondition(statement.restriction, mapNode);
  switch (statement.kind) {
    case 'expression':
      return { kind: 'expression', expression: mapNode(statement.expression), restriction };
    case 'relation':
      return {
        kind: 'relation',
        comparisons: mapCondition(statement.comparisons, mapNode),
        restriction,
      };
    case 'tuple':
      return { ...statement, items: statement.items.map((item) => mapNode(item)), restriction };
  }
}

/** Visits `node` and its descendants, parents first and from left to right. */
export function visitNodes(node: ExpressionNode, visitNode: (node: ExpressionNode) => void): void {
  visitNode(node);
  for (const child of getChildren(node)) visitNodes(child, visitNode);
}

/** Lists each variable name once, in order of first appearance. */
export function listVariableNames(roots: readonly ExpressionNode[]): string[] {
  const names = new Set<string>();
  for (const root of roots) {
    visitNodes(root, (node) => {
      if (node.kind === 'variable') names.add(node.name);
    });
  }
  return Array.from(names);
}

/** Whether `node` or one of its descendants matches. */
export function containsNode(
  node: ExpressionNode,
  isMatch: (node: ExpressionNode) => boolean,
): boolean {
  if (isMatch(node)) return true;
  for (const child of getChildren(node)) {
    if (containsNode(child, isMatch)) return true;
  }
  return false;
}

export function hasVariable(root: ExpressionNode, name: string): boolean {
  return containsNode(root, (node) => node.kind === 'variable' && node.name === name);
}

/** Replaces all the variables at once, so `{x: y, y: x}` swaps them. */
export function substituteVariables(
  node: ExpressionNode,
  replacements: Readonly<Record<string, ExpressionNode>>,
): ExpressionNode {
  if (node.kind === 'variable') return replacements[node.name] ?? node;
  return mapChildren(node, (child) => substituteVariables(child, replacements));
}

export function substituteInCondition(
  condition: Condition,
  replacements: Readonly<Record<string, ExpressionNode>>,
): Condition {
  return mapCondition(condition, (node) => substituteVariables(node, replacements));
}
