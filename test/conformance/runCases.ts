/** Returns the reason why `testCase` fails, or undefined when it passes. Throwing also fails it. */
type CheckCase = (testCase: never) => string | undefined;

/** Each suite declares the shape of its own cases, which the runner passes on unchecked. */
export type Suites = Readonly<Record<string, CheckCase>>;

export interface CaseResult {
  readonly id: string;
  /** Undefined when the case passed. */
  readonly failureReason: string | undefined;
}

function runCase(line: string, lineNumber: number, suites: Suites): CaseResult {
  let id = `line ${lineNumber}`;
  try {
    const testCase = JSON.parse(line);
    id = testCase.id ?? id;
    const checkCase = suites[testCase.suite];
    if (checkCase === undefined) return { id, failureReason: `unknown suite "${testCase.suite}"` };
    return { id, failureReason: checkCase(testCase as never) };
  } catch (error) {
    return { id, failureReason: String(error) };
  }
}

/** Runs each case of a JSON Lines file. A malformed line or an exception fails only its own case. */
export function runCases(jsonLines: string, suites: Suites): CaseResult[] {
  return jsonLines
    .split('\n')
    .flatMap((line, index) => (line.trim() === '' ? [] : runCase(line.trim(), index + 1, suites)));
}

export function formatReport(results: readonly CaseResult[]): string {
  const failureLines = results.flatMap(({ id, failureReason }) =>
    failureReason === undefined ? [] : `FAIL ${id}: ${failureReason.replace(/\s*\n\s*/g, ' ')}`,
  );
  const summary = `${results.length - failureLines.length} passed, ${failureLines.length} failed`;
  return [...failureLines, summary].join('\n');
}
