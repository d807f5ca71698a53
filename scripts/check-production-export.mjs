// Fails when the production export contains development code or exceeds its size budget.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist/production';
const MAX_BYTECODE_MB = 5.4;
const MAX_TOTAL_MB = 7.5;

function readJson(relativePath) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function getSizeMb(relativePath) {
  return statSync(path.join(OUTPUT_DIRECTORY, relativePath)).size / 1e6;
}

const { fileMetadata } = readJson('metadata.json');

for (const platform of ['ios', 'android']) {
  const { bundle, assets } = fileMetadata[platform];
  const projectSources = readJson(`${bundle}.map`).sources.filter(
    (source) => !source.includes('node_modules'),
  );
  assert(
    projectSources.includes('/app/app.tsx'),
    `The ${platform} source map does not list /app/app.tsx`,
  );
  const developmentSources = projectSources.filter((source) => /^\/(dev|test|e2e)\//.test(source));
  assert.deepEqual(developmentSources, [], `The ${platform} bundle contains development code`);

  const bytecodeMb = getSizeMb(bundle);
  const assetPaths = new Set(assets.map((asset) => asset.path));
  const totalMb = [...assetPaths].reduce(
    (sum, assetPath) => sum + getSizeMb(assetPath),
    bytecodeMb,
  );
  console.log(
    `${platform}: ${bytecodeMb.toFixed(2)} MB of bytecode, ${totalMb.toFixed(2)} MB in all`,
  );
  assert(bytecodeMb <= MAX_BYTECODE_MB, `The ${platform} bytecode exceeds ${MAX_BYTECODE_MB} MB`);
  assert(totalMb <= MAX_TOTAL_MB, `The ${platform} export exceeds ${MAX_TOTAL_MB} MB`);
}
