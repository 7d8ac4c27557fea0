import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { createTemporaryDirectory, REPOSITORY_ROOT, runTool } from './runTool';

const PLATFORMS = ['ios', 'android'] as const;
const MAX_BYTECODE_MB = 7;
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|e2e|backend)\//;

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

/** Returns the bundle's source files as paths such as /src/App.tsx. */
function listSources(bundlePath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return sources.map((source) => source.replace(`${REPOSITORY_ROOT}/`, '/'));
}

function listViolations(sizeMb: number, sources: string[]): string[] {
  const violations = sources
    .filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))
    .map((source) => `the bundle contains ${source}`);
  if (!sources.includes('/index.ts')) {
    violations.push('the source map lacks /index.ts, so its paths cannot be checked');
  }
  if (sizeMb > MAX_BYTECODE_MB) {
    violations.push(`the bytecode exceeds ${MAX_BYTECODE_MB} MB`);
  }
  return violations;
}

const outputDirectory = createTemporaryDirectory();
runTool('expo', [
  'export',
  ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  '--source-maps',
  '--output-dir',
  outputDirectory,
]);
const { fileMetadata }: ExportMetadata = JSON.parse(
  readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'),
);

for (const platform of PLATFORMS) {
  const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
  const sizeMb = statSync(bundlePath).size / 1_000_000;
  const sources = listSources(bundlePath);
  console.log(`${platform}: ${sizeMb.toFixed(2)} MB of Hermes bytecode, ${sources.length} modules`);

  for (const violation of listViolations(sizeMb, sources)) {
    console.error(`${platform}: ${violation}`);
    process.exitCode = 1;
  }
}
