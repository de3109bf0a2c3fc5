// Checks the output of `expo export --source-maps`: no development code, and a bounded size.
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const outputDirectory = 'dist';
const maxBytecodeSize = 6_000_000;
const developmentSource = /^\/mobile\/(dev|test|e2e)\//;
const entrySource = '/mobile/index.ts';

function readJson(file) {
  return JSON.parse(readFileSync(path.join(outputDirectory, file), 'utf8'));
}

function listFailures(platform) {
  const { bundle } = readJson('metadata.json').fileMetadata[platform];
  const { size } = statSync(path.join(outputDirectory, bundle));
  const { sources } = readJson(`${bundle}.map`);
  console.log(`${platform}: ${size} bytes of bytecode from ${sources.length} modules`);

  const failures = sources
    .filter((source) => developmentSource.test(source))
    .map((source) => `contains ${source}`);
  // Proves that the source map names files in the form that `developmentSource` expects.
  if (!sources.includes(entrySource)) failures.push(`source map does not list ${entrySource}`);
  if (size >= maxBytecodeSize) failures.push(`size ${size} must be below ${maxBytecodeSize} bytes`);
  return failures.map((failure) => `${platform} bundle: ${failure}`);
}

for (const failure of ['ios', 'android'].flatMap(listFailures)) {
  console.error(failure);
  process.exitCode = 1;
}
