export interface SuiteResult {
  name: string;
  passed: number;
  failures: string[];
}

/** A case is its label, what the app gave and what is right. */
export function runSuite(
  name: string,
  cases: [string, unknown, unknown][],
): SuiteResult {
  const failures = cases
    .map((values) => values.map((value) => JSON.stringify(value)))
    .filter(([, actual, expected]) => actual !== expected)
    .map(
      ([label, actual, expected]) =>
        `${label}: got ${actual}, expected ${expected}`,
    );
  const passed = cases.length - failures.length;
  return {
    name,
    passed,
    failures: cases.length > 0 ? failures : ['no cases found'],
  };
}

/** Prints the results, and fails the process if any case failed. */
export function report(results: SuiteResult[]): void {
  let passed = 0;
  let failed = 0;
  for (const suite of results) {
    console.log(
      `${suite.name}: ${suite.passed} of ${suite.passed + suite.failures.length}`,
    );
    for (const failure of suite.failures.slice(0, 20))
      console.log(`  ${failure}`);
    passed += suite.passed;
    failed += suite.failures.length;
  }
  console.log(`${passed} passed, ${failed} failed`);
  if (failed > 0) process.exitCode = 1;
}
