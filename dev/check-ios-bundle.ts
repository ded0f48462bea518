import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const MAX_BYTECODE_BYTES = 6_000_000;
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/?(dev|e2e|bench|src\/__tests__|node_modules\/dueline-dev)\//;

/** Like the Release build, this emits a source map, which takes the debug information out of the bytecode. */
function exportBundle(outputDirectory: string): string {
  execFileSync(
    'npx',
    [
      'expo',
      'export',
      '--platform=ios',
      '--source-maps',
      `--output-dir=${outputDirectory}`,
    ],
    {
      env: { ...process.env, EXPO_OFFLINE: '1' },
      stdio: 'inherit',
    },
  );
  const bytecodeName = readdirSync(outputDirectory, {
    recursive: true,
    encoding: 'utf8',
  }).find((name) => name.endsWith('.hbc'));
  assert(bytecodeName, `${outputDirectory} contains no .hbc file`);
  return path.join(outputDirectory, bytecodeName);
}

function checkBundle(bytecodePath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(`${bytecodePath}.map`, 'utf8'),
  );
  assert(
    sources.some((source) => /^\/?src\/register-app\.tsx$/.test(source)),
    'The source map does not list paths relative to the project root',
  );
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
    'The iOS bundle contains development code',
  );

  const { size } = statSync(bytecodePath);
  assert(
    size <= MAX_BYTECODE_BYTES,
    `The bytecode has ${size} bytes; the limit is ${MAX_BYTECODE_BYTES}`,
  );
  console.log(
    `iOS bundle: ${sources.length} modules, ${size} bytes of bytecode`,
  );
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'dueline-export-'));
try {
  checkBundle(exportBundle(outputDirectory));
} finally {
  rmSync(outputDirectory, { recursive: true });
}
