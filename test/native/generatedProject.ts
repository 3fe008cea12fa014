import { XML } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

export const PROJECT_ROOT = path.join(__dirname, '../..');

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'modules', 'plugins'];

export function runNodeScript(modulePath: string, args: string[], cwd = PROJECT_ROOT): string {
  const scriptPath = path.join(PROJECT_ROOT, 'node_modules', modulePath);
  return execFileSync(process.execPath, [scriptPath, ...args], {
    cwd,
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', CI: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** Creates a directory that is deleted after the calling file's tests. */
export function createTemporaryDirectory(): string {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'evenfall-'));
  afterAll(() => fs.rmSync(directory, { recursive: true }));
  return directory;
}

/** Runs `expo prebuild` on a copy of the project, and returns a resolver of generated paths. */
export function prebuildProject(platform: 'ios' | 'android'): (relativePath: string) => string {
  const directory = createTemporaryDirectory();
  beforeAll(() => {
    for (const name of PREBUILD_INPUTS) {
      fs.cpSync(path.join(PROJECT_ROOT, name), path.join(directory, name), { recursive: true });
    }
    fs.symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(directory, 'node_modules'));
    runNodeScript('expo/bin/cli', ['prebuild', '--no-install', '--platform', platform], directory);
  });
  return (relativePath) => path.join(directory, platform, relativePath);
}

export function readText(filePath: string): string {
  return fs.readFileSync(filePath, 'utf8');
}

export function readXml(filePath: string) {
  return XML.parseXMLAsync(readText(filePath));
}

/** The paths of all files under `directory` whose names end with `suffix`. */
export function listFiles(directory: string, suffix: string): string[] {
  return fs
    .readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => relativePath.endsWith(suffix))
    .map((relativePath) => path.join(directory, relativePath));
}

export async function readAndroidColors(filePath: string): Promise<Record<string, string>> {
  const { resources } = await readXml(filePath);
  return Object.fromEntries(resources.color.map((color) => [color.$.name, color._]));
}

/** What Expo autolinking resolves for each native module on `platform`. */
export function resolveLinkedModules(platform: 'apple' | 'android') {
  const args = ['resolve', '--platform', platform, '--json'];
  return JSON.parse(runNodeScript('expo/bin/autolinking', args)).modules;
}
