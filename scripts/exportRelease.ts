import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'] as const;
const FORBIDDEN_SOURCE = /^\/?(dev|test|e2e|bench)\/|\.test\.tsx?$/;

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

function exportBundles(outputDirectory: string, extraArguments: string[]): void {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    'npx',
    ['expo', 'export', ...platformArguments, '--output-dir', outputDirectory, ...extraArguments],
    { stdio: ['ignore', 'ignore', 'inherit'], env: { ...process.env, EXPO_OFFLINE: '1' } },
  );
}

function readJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

/** Lists a bundle's source files through its source map, and throws if any is dev tooling. */
function checkSources(): void {
  const mappedDirectory = path.join(OUTPUT_DIRECTORY, 'mapped');
  exportBundles(mappedDirectory, ['--source-maps', '--no-bytecode']);
  for (const platform of PLATFORMS) {
    const bundleDirectory = path.join(mappedDirectory, '_expo/static/js', platform);
    const sources = readdirSync(bundleDirectory)
      .filter((fileName) => fileName.endsWith('.map'))
      .flatMap((name) => readJson<{ sources: string[] }>(path.join(bundleDirectory, name)).sources);
    if (!sources.includes('/src/AppRoot.tsx')) {
      throw new Error(`the ${platform} source map does not list /src/AppRoot.tsx`);
    }
    const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
    if (forbiddenSources.length > 0) {
      throw new Error(`the ${platform} bundle contains ${forbiddenSources.join(', ')}`);
    }
  }
}

function printSizes(): void {
  const releaseDirectory = path.join(OUTPUT_DIRECTORY, 'release');
  exportBundles(releaseDirectory, []);
  const { fileMetadata } = readJson<ExportMetadata>(path.join(releaseDirectory, 'metadata.json'));
  const sumMegabytes = (filePaths: string[]): string => {
    const sizes = [...new Set(filePaths)].map(
      (name) => statSync(path.join(releaseDirectory, name)).size,
    );
    return (sizes.reduce((total, size) => total + size, 0) / 1e6).toFixed(2);
  };
  for (const [platform, { bundle, assets }] of Object.entries(fileMetadata)) {
    const assetPaths = assets.map((asset) => asset.path);
    console.log(
      `${platform}: ${sumMegabytes([bundle, ...assetPaths])} MB` +
        ` (bytecode ${sumMegabytes([bundle])}, assets ${sumMegabytes(assetPaths)})`,
    );
  }
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
checkSources();
printSizes();
