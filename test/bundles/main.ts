// Checks the output of `expo export` for the production entry point.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const EXPORT_DIRECTORY = 'apps/mobile/dist';
const MAX_BYTECODE_BYTES = 9_000_000;
const NON_PRODUCTION_SOURCE = /^\/(dev|test|bench)\//;

function readJson(filePath: string) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

const { fileMetadata } = readJson(path.join(EXPORT_DIRECTORY, 'metadata.json'));

for (const platform of ['ios', 'android']) {
  const bundlePath = path.join(EXPORT_DIRECTORY, fileMetadata[platform].bundle);
  const byteCount = statSync(bundlePath).size;
  const { sources } = readJson(`${bundlePath}.map`);
  console.log(
    `${platform}: ${(byteCount / 1e6).toFixed(2)} MB of bytecode, ${sources.length} modules`,
  );

  assert.equal(path.extname(bundlePath), '.hbc');
  assert.ok(byteCount < MAX_BYTECODE_BYTES, `${bundlePath} exceeds ${MAX_BYTECODE_BYTES} bytes`);
  assert.ok(
    sources.includes('/apps/mobile/index.ts'),
    'sources must be relative to the repository',
  );
  assert.deepEqual(
    sources.filter((source) => NON_PRODUCTION_SOURCE.test(source)),
    [],
  );
}
