import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { EXPO_CLI_PATH, EXPO_ENV, ROOT_DIRECTORY } from './project-paths';

const PLATFORMS = ['android', 'ios'];
const DEVELOPMENT_SOURCE_PATTERN = /^(dev|test|e2e|scripts|bench)\/|^(src|app)\/.*\.test\.tsx?$/;

function exportBundles(outputDirectory: string): void {
  const exportArguments = [
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    // The Hermes compiler has no build for Linux on Arm.
    ...(process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : []),
    ...['--source-maps', '--output-dir', outputDirectory],
  ];
  execFileSync(EXPO_CLI_PATH, ['export', ...exportArguments], {
    cwd: ROOT_DIRECTORY,
    env: EXPO_ENV,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Returns the bundled files, relative to the repository root. */
function readBundleSources(outputDirectory: string, platform: string): string[] {
  const bundleDirectory = path.join(outputDirectory, '_expo', 'static', 'js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => readFileSync(path.join(bundleDirectory, fileName), 'utf8'))
    .flatMap((text) => (JSON.parse(text) as { sources: string[] }).sources)
    .map((source) => source.replace(ROOT_DIRECTORY, '').replace(/^\//, ''));
}

function checkBundle(outputDirectory: string, platform: string): void {
  const sources = readBundleSources(outputDirectory, platform);
  if (!sources.includes('index.ts')) {
    throw new Error(`The ${platform} source map does not list index.ts, so it cannot be checked.`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle holds development code: ${developmentSources.join()}`);
  }
  console.log(`The ${platform} bundle has ${sources.length} modules and no development code.`);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'salpat-export-'));
try {
  exportBundles(outputDirectory);
  PLATFORMS.forEach((platform) => checkBundle(outputDirectory, platform));
} finally {
  rmSync(outputDirectory, { recursive: true });
}
