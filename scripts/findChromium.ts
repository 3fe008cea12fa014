import { existsSync } from 'node:fs';
import path from 'node:path';

/** Returns `CHROMIUM_PATH` when it is set, else the `chromium` executable on `PATH`. */
export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    (process.env.PATH ?? '')
      .split(path.delimiter)
      .map((directory) => path.join(directory, 'chromium'))
      .find((candidatePath) => existsSync(candidatePath));
  if (!executablePath) {
    throw new Error('chromium is not on PATH; set CHROMIUM_PATH to a Chromium executable');
  }
  return executablePath;
}
