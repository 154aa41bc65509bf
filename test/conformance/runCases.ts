import type { CheckCase } from './conformanceSuite';

/** Each suite declares the shape of its own cases, which the runner passes on unchecked. */
export type Suites = Readonly<Record<string, CheckCase<never>>>;

export interface CaseResult {
  readonly id: string;
  /** Undefined when the case passed. */
  readonly failureReason: string | undefined;
}

async function runCase(line: string, lineNumber: number, suites: Suites): Promise<CaseResult> {
  let id = `line ${lineNumber}`;
  try {
    const testCase = JSON.parse(line);
    id = testCase.id ?? id;
    const checkCase = suites[testCase.suite];
    if (checkCase === undefined) return { id, failureReason: `unknown suite "${testCase.suite}"` };
    return { id, failureReason: await checkCase(testCase as never) };
  } catch (error) {
    return { id, failureReason: String(error) };
  }
}

/** Runs each case of a JSON Lines file. A malformed line or an exception fails only its own case. */
export async function runCases(jsonLines: string, suites: Suites): Promise<CaseResult[]> {
  const results: CaseResult[] = [];
  for (const [index, line] of jsonLines.split('\n').entries()) {
    if (line.trim() !== '') results.push(await runCase(line.trim(), index + 1, suites));
  }
  return results;
}

export function formatReport(results: readonly CaseResult[]): string {
  const failureLines = results.flatMap(({ id, failureReason }) =>
    failureReason === undefined ? [] : `FAIL ${id}: ${failureReason.replace(/\s*\n\s*/g, ' ')}`,
  );
  const summary = `${results.length - failureLines.length} passed, ${failureLines.length} failed`;
  return [...failureLines, summary].join('\n');
}
