import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { report, type SuiteResult } from './conformance/report';

const FILE_PREFIXES = [
  'GraphemeBreakTest',
  'emoji-test',
  'twitter-text-validate',
];
const WITHOUT_SEGMENTER = '--import=data:text/javascript,delete Intl.Segmenter';

const folder = process.argv[2] ?? '';
const names = existsSync(folder) ? readdirSync(folder) : [];
const files = FILE_PREFIXES.map((prefix) => {
  const name = names.find((file) => file.startsWith(prefix));
  if (name) return join(folder, name);
  console.error(
    `Usage: npm run conformance -- <folder>\nThe folder needs a file named ${prefix}*.`,
  );
  return process.exit(2);
});

function runSuites(...nodeFlags: string[]): SuiteResult[] {
  const suites = join(import.meta.dirname, 'conformance/suites.ts');
  const output = execFileSync(
    process.execPath,
    ['--import=tsx', ...nodeFlags, suites, ...files],
    {
      encoding: 'utf8',
    },
  );
  return JSON.parse(output);
}

report([...runSuites(), ...runSuites(WITHOUT_SEGMENTER)]);
