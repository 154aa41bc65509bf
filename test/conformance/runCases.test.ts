import { checkExpressionCase } from './expressionSuite';
import { formatReport, runCases } from './runCases';

function runLines(...lines) {
  return formatReport(runCases(lines.join('\n'), { expression: checkExpressionCase }));
}

function createCaseLine(expression, expected) {
  return JSON.stringify({ suite: 'expression', id: 'case', expression, scope: { x: 3 }, expected });
}

test('counts passing cases and skips blank lines', () => {
  const report = runLines(
    createCaseLine('y=2x', 6),
    '',
    createCaseLine('1/0', null),
    createCaseLine('2+', 'error'),
  );

  expect(report).toBe('3 passed, 0 failed');
});

test.each([
  [createCaseLine('2x', 7), 'FAIL case: expected 7, got 6'],
  [createCaseLine('2x', 'error'), 'FAIL case: expected an error, but the input was accepted'],
  ['{"suite":"other","id":"case"}', 'FAIL case: unknown suite "other"'],
])('reports why %s fails', (line, expected) => {
  expect(runLines(line)).toBe(`${expected}\n0 passed, 1 failed`);
});

test('a malformed line does not stop the later cases', () => {
  expect(runLines('{', createCaseLine('x', 3))).toMatch(/^FAIL line 1: .*\n1 passed, 1 failed$/);
});
