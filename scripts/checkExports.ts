// Fails when a phone export in mobile/dist is too large or holds tooling.
import { readFileSync, statSync } from 'node:fs';

const MAX_BYTES = 12_000_000;
const SHIPPED =
  /^\/(mobile\/(src\/|assets\/|App\.tsx$|index\.ts$)|contract\/src\/)/;

interface Metadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

const inDist = (path: string): URL =>
  new URL(`../mobile/dist/${path}`, import.meta.url);
const readJson = <T>(path: string): T =>
  JSON.parse(readFileSync(inDist(path), 'utf8'));

const { fileMetadata } = readJson<Metadata>('metadata.json');
for (const platform of ['ios', 'android']) {
  const { bundle, assets } = fileMetadata[platform];
  const files = new Set([bundle, ...assets.map(({ path }) => path)]);
  const bytes = [...files].reduce(
    (sum, path) => sum + statSync(inDist(path)).size,
    0,
  );
  const own = readJson<{ sources: string[] }>(`${bundle}.map`).sources.filter(
    (source) => source.startsWith('/') && !source.includes('/node_modules/'),
  );
  const faults = [
    ...own
      .filter((source) => !SHIPPED.test(source))
      .map((source) => `holds ${source}`),
    ...(own.includes('/mobile/index.ts')
      ? []
      : ['has a source map that does not name the entry point']),
    ...(bytes < MAX_BYTES ? [] : [`is not under ${MAX_BYTES / 1e6} MB`]),
  ];

  console.log(
    `${platform}: ${(bytes / 1e6).toFixed(2)} MB of bytecode and assets, from ${own.length} files of ours`,
  );
  for (const fault of faults) console.error(`The ${platform} export ${fault}.`);
  if (faults.length > 0) process.exitCode = 1;
}
