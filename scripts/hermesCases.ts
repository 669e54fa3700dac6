import { join } from 'node:path';
import { report } from './conformance/report';
import { hasHermes, runOnHermes } from './hermesVm';

if (hasHermes) {
  report(
    JSON.parse(
      await runOnHermes(
        join(import.meta.dirname, 'conformance/hermesSuites.ts'),
      ),
    ),
  );
} else {
  console.log(
    `Skipped: npm has no Hermes VM for ${process.platform} on ${process.arch}.`,
  );
}
