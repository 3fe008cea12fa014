import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { exportRelease, RELEASE_PLATFORMS } from './releaseExport';

const OUTPUT_DIRECTORY = 'dist';
const REQUIRED_SOURCE = '/src/AppRoot.tsx';
const FORBIDDEN_SOURCE = /^\/(dev|test|e2e|bench)\/|\.test\.tsx?$/;

function listBundledSources(platform: string): string[] {
  const bundleDirectory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(path.join(bundleDirectory, name), 'utf8')).sources);
}

// The source list needs neither minification nor Hermes, which has no compiler for Linux on Arm.
exportRelease(OUTPUT_DIRECTORY, ['--source-maps', '--no-bytecode', '--no-minify']);

for (const platform of RELEASE_PLATFORMS) {
  const sources = listBundledSources(platform);
  // Guards against a change in the path format, which would make the next check vacuous.
  if (!sources.includes(REQUIRED_SOURCE)) {
    throw new Error(`the ${platform} source map does not list ${REQUIRED_SOURCE}`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`the ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}
