import * as z from 'zod';
import type { Result } from '../common/result';
import type { AngleUnit } from '../expression/angleUnit';
import { evaluateExpression } from '../expression/compile';
import { isCoordinateName } from '../expression/coordinates';
import { createFailure } from '../expression/expressionError';
import { parseFieldExpression } from '../expression/numberInput';
import type { ParseResult } from '../expression/parse';
import { sourceSchema } from '../expression/rows/sourceRow';
import type { Scope } from '../expression/scope';
import { createNumber, type ExpressionNode } from '../expression/syntaxTree';
import { listVariableNames } from '../expression/traverse';
import type { Interval } from '../math/interval';
import { createMemoizer } from '../common/memoize';

export const rangeSourcesSchema = z.strictObject({ min: sourceSchema, max: sourceSchema });

export type RangeSources = z.infer<typeof rangeSourcesSchema>;

interface RangedRow {
  readonly range?: RangeSources;
}

interface ParsedRange {
  readonly min: ExpressionNode;
  readonly max: ExpressionNode;
  readonly parameterNames: readonly string[];
}

const FULL_TURN_RANGES: Readonly<Record<AngleUnit, RangeSources>> = {
  radians: { min: '0', max: '2π' },
  degrees: { min: '0', max: '360' },
};

const memoizeRange = createMemoizer<RangeSources, ParsedRange>();

export function getRangeSources(row: RangedRow, angleUnit: AngleUnit): RangeSources {
  return row.range ?? FULL_TURN_RANGES[angleUnit];
}

/** One end of a range is a formula over sliders. */
export function parseRangeEnd(source: string): ParseResult<ExpressionNode> {
  const parsed = parseFieldExpression(source);
  const coordinate =
    parsed.ok && parsed.value.references.find(({ name }) => isCoordinateName(name));
  if (!coordinate) return parsed;
  const message = `A range can’t use ${coordinate.name}. Type a number or a slider’s letter.`;
  return createFailure('unknownName', coordinate.span, message);
}

export function parseRange(sources: RangeSources): ParsedRange {
  const parseEnd = (source: string): ExpressionNode => {
    const parsed = parseRangeEnd(source);
    return parsed.ok ? parsed.value.tree : createNumber(NaN);
  };
  return memoizeRange(sources, [], () => {
    const [min, max] = [parseEnd(sources.min), parseEnd(sources.max)];
    return { min, max, parameterNames: listVariableNames([min, max]) };
  });
}

export function listRangeParameterNames({ range }: RangedRow): readonly string[] {
  return range === undefined ? [] : parseRange(range).parameterNames;
}

/** The error is for the user. */
export function evaluateRowRange(row: RangedRow, scope: Scope): Result<Interval> {
  const range = parseRange(getRangeSources(row, scope.angleUnit));
  const min = evaluateExpression(range.min, scope);
  const max = evaluateExpression(range.max, scope);
  if (!Number.isFinite(max - min)) {
    return { ok: false, error: 'Both ends of the range must be numbers.' };
  }
  if (min > max) return { ok: false, error: 'The range must start before it ends.' };
  return { ok: true, value: { min, max } };
}
