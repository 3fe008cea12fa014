import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import fs from 'node:fs';
import path from 'node:path';

import { listFiles, PROJECT_ROOT, readText, resolveLinkedModules } from './generatedProject';

const MODULES_DIRECTORY = path.join(PROJECT_ROOT, 'modules');

const PLATFORMS = [
  {
    platform: 'apple',
    directoryName: 'ios',
    language: 'swift',
    suffix: '.swift',
    listLinkedClasses: (linked) => linked.modules.map((entry) => entry.class),
    getClassName: (_source: string, name: string) => name,
  },
  {
    platform: 'android',
    directoryName: 'android',
    language: 'kotlin',
    suffix: '.kt',
    listLinkedClasses: (linked) => linked.projects[0].modules.map((entry) => entry.classifier),
    getClassName: (source: string, name: string) => `${source.match(/^package (\S+)/m)[1]}.${name}`,
  },
] as const;

registerDynamicLanguage({ kotlin, swift });

/** The parser marks unexpected text with an ERROR node, and a missing token with an empty leaf. */
function listSyntaxErrorLines(node: SgNode): number[] {
  const isMissingToken = node.isLeaf() && node.text() === '' && !node.kind().startsWith('_');
  if (node.kind() === 'ERROR' || isMissingToken) return [node.range().start.line + 1];
  return node.children().flatMap(listSyntaxErrorLines);
}

describe.each(PLATFORMS)('$platform', (target) => {
  const { platform, directoryName, language, suffix } = target;
  const moduleNames = fs
    .readdirSync(MODULES_DIRECTORY)
    .filter((name) => fs.existsSync(path.join(MODULES_DIRECTORY, name, directoryName)));
  let linkedModules;

  beforeAll(() => {
    linkedModules = resolveLinkedModules(platform);
  });

  it('detects an unclosed brace', () => {
    expect(listSyntaxErrorLines(parse(language, 'class Example {').root())).toEqual([1]);
  });

  describe.each(moduleNames)('%s', (moduleName) => {
    const moduleDirectory = path.join(MODULES_DIRECTORY, moduleName);
    const sourcePaths = listFiles(path.join(moduleDirectory, directoryName), suffix);
    const moduleSource = sourcePaths.map(readText).find((source) => /\bName\("/.test(source));

    it.each(sourcePaths.map((sourcePath) => [path.basename(sourcePath), sourcePath]))(
      'has valid syntax in %s',
      (_fileName, sourcePath) => {
        expect(listSyntaxErrorLines(parse(language, readText(sourcePath)).root())).toEqual([]);
      },
    );

    it('is autolinked under the class that it declares', () => {
      const [, name] = moduleSource.match(/class (\w+)\s*: Module\b/);
      const linked = linkedModules.find(({ packageName }) => packageName === moduleName);

      expect(target.listLinkedClasses(linked)).toEqual([target.getClassName(moduleSource, name)]);
    });

    it('registers the name that index.ts requires', () => {
      const [, registeredName] = moduleSource.match(/\bName\("(\w+)"\)/);

      expect(readText(path.join(moduleDirectory, 'index.ts'))).toContain(`'${registeredName}'`);
    });
  });
});
