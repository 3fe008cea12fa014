import { execFileSync } from 'node:child_process';

export const RELEASE_PLATFORMS = ['ios', 'android'];

/** Exports the release entry for both phones into `outputDirectory`, replacing its contents. */
export function exportRelease(outputDirectory: string, extraArguments: string[] = []): void {
  const platformArguments = RELEASE_PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    'npx',
    ['expo', 'export', ...platformArguments, '--output-dir', outputDirectory, ...extraArguments],
    { stdio: ['ignore', 'ignore', 'inherit'], env: { ...process.env, EXPO_OFFLINE: '1' } },
  );
}
