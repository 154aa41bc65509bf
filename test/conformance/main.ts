import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { checkExpressionCase } from './expressionSuite';
import { checkGeometryCase } from './geometrySuite';
import { checkLatexCase } from './latexSuite';
import { checkPlotCase } from './plotSuite';
import { checkRegressionCase } from './regressionSuite';
import { formatReport, runCases, type CaseResult, type Suites } from './runCases';

const SUITES: Suites = {
  expression: checkExpressionCase,
  geometry: checkGeometryCase,
  latex: checkLatexCase,
  plot: checkPlotCase,
  regression: checkRegressionCase,
};

async function runFiles(filePaths: readonly string[]): Promise<void> {
  if (filePaths.length === 0) throw new Error('Usage: npm run conformance -- FILE...');

  // npm runs scripts in the repository root, and records the caller's directory in INIT_CWD.
  const workingDirectory = process.env.INIT_CWD ?? process.cwd();
  let results: CaseResult[] = [];
  for (const filePath of filePaths) {
    const jsonLines = await readFile(resolve(workingDirectory, filePath), 'utf8');
    results = results.concat(runCases(jsonLines, SUITES));
  }
  console.log(formatReport(results));
  if (results.some(({ failureReason }) => failureReason !== undefined)) process.exitCode = 1;
}

runFiles(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 2;
});
