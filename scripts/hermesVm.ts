import { transformAsync } from '@babel/core';
import { build } from 'esbuild';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

const BINARIES: Record<string, string | undefined> = {
  'linux-x64': 'linux64-bin/hermes',
  'darwin-x64': 'osx-bin/hermes',
  'darwin-arm64': 'osx-bin/hermes',
  'win32-x64': 'win64-bin/hermes.exe',
};

const { resolve } = createRequire(import.meta.url);
const binary = BINARIES[`${process.platform}-${process.arch}`];

/** Whether npm has a Hermes VM for this machine. */
export const hasHermes = binary !== undefined;

export async function bundle(entry: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [entry],
    bundle: true,
    format: 'iife',
    target: 'es2019',
    write: false,
  });
  return outputFiles[0].text;
}

/** The VM on npm knows no classes, and gets `let` in loops silently wrong. */
async function lower(code: string): Promise<string> {
  const lowered = await transformAsync(code, {
    babelrc: false,
    configFile: false,
    compact: false,
    plugins: [
      resolve('@babel/plugin-transform-classes'),
      resolve('@babel/plugin-transform-block-scoping'),
    ],
  });
  return lowered?.code ?? '';
}

/** Runs a TypeScript file on Hermes, the phones' engine, and returns what it passed to `print`. */
export async function runOnHermes(entry: string): Promise<string> {
  if (!binary)
    throw new Error(`No Hermes VM for ${process.platform} on ${process.arch}.`);
  const hermes = join(
    dirname(resolve('hermes-engine-cli/package.json')),
    binary,
  );
  const folder = mkdtempSync(join(tmpdir(), 'inktally-hermes-'));
  try {
    const script = join(folder, 'bundle.js');
    writeFileSync(script, await lower(await bundle(entry)));
    return execFileSync(hermes, ['-w', '-O', script], { encoding: 'utf8' });
  } finally {
    rmSync(folder, { recursive: true });
  }
}
