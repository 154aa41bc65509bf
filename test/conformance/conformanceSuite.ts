/** Returns the reason why `testCase` fails, or undefined when it passes. Throwing also fails it. */
export type CheckCase<TestCase> = (
  testCase: TestCase,
) => string | undefined | Promise<string | undefined>;
