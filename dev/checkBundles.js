// Exports the phone bundles to dist/, and fails if one is too large or contains development code.
const assert = require('node:assert/strict');
const { execSync } = require('node:child_process');
const { readFileSync, statSync } = require('node:fs');
const path = require('node:path');

const MAX_BUNDLE_BYTES = 6_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|tests)\//;

const outputDirectory = path.resolve(__dirname, '../dist');
const readJson = (fileName) => JSON.parse(readFileSync(path.join(outputDirectory, fileName), 'utf8'));

// React Native ships no Hermes compiler for Linux on Arm.
const bytecodeOption = process.platform === 'linux' && process.arch === 'arm64' ? '--no-bytecode' : '';
execSync(`expo export --platform ios --platform android --source-maps ${bytecodeOption}`, {
  stdio: 'inherit',
});

for (const platform of ['ios', 'android']) {
  const { bundle } = readJson('metadata.json').fileMetadata[platform];
  const { sources } = readJson(`${bundle}.map`);
  const sizeBytes = statSync(path.join(outputDirectory, bundle)).size;
  console.log(`${platform}: ${sizeBytes} bytes from ${sources.length} modules`);

  assert.ok(sources.includes('/index.ts'), `The ${platform} source map does not list /index.ts`);
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
  );
  assert.ok(sizeBytes < MAX_BUNDLE_BYTES, `The ${platform} bundle exceeds ${MAX_BUNDLE_BYTES} bytes`);
}
