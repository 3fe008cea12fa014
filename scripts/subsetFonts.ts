import ioniconGlyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import { copyFileSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import subsetFont from 'subset-font';

const OUTPUT_DIRECTORY = 'assets/fonts';
const SOURCE_DIRECTORIES = ['app', 'src', 'dev'];

const TEXT_FONTS = [
  { packageName: 'cormorant-garamond', fileName: '600SemiBold/CormorantGaramond_600SemiBold.ttf' },
  { packageName: 'inter', fileName: '400Regular/Inter_400Regular.ttf' },
  { packageName: 'inter', fileName: '600SemiBold/Inter_600SemiBold.ttf' },
];
const ICON_FONT = '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';

/** The system font draws any character outside these ranges. */
const CODE_POINT_RANGES: [first: number, last: number][] = [
  [0x20, 0x17f], // Basic Latin to Latin Extended-A
  [0x1a0, 0x1b0], // Vietnamese letters with a horn
  [0x218, 0x21b], // Romanian letters with a comma below
  [0x300, 0x327], // Combining accents
  [0x384, 0x3ce], // Greek
  [0x400, 0x491], // Cyrillic
  [0x1ea0, 0x1ef9], // Vietnamese
  [0x2009, 0x203a], // Punctuation and narrow spaces
  [0x20a0, 0x20bf], // Currency signs
  [0x2122, 0x2122], // Trade mark sign
  [0x2212, 0x2212], // Minus sign
];

const SUBSET_OPTIONS = {
  targetFormat: 'truetype' as const,
  keepFeatures: ['ccmp', 'kern', 'liga', 'lnum', 'locl', 'mark'],
  noHinting: true,
};

async function writeSubset(modulePath: string, codePoints: number[]): Promise<void> {
  const font = readFileSync(require.resolve(modulePath));
  const subset = await subsetFont(font, String.fromCodePoint(...codePoints), SUBSET_OPTIONS);
  writeFileSync(path.join(OUTPUT_DIRECTORY, path.basename(modulePath)), subset);
}

/** The Ionicons whose names occur as string literals in the source, with their code points. */
function findUsedGlyphs(): [name: string, codePoint: number][] {
  const source = SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .filter((filePath) => /(?<!\.test)\.tsx?$/.test(filePath))
      .map((filePath) => readFileSync(path.join(directory, filePath), 'utf8')),
  ).join('\n');
  return Object.entries(ioniconGlyphs).filter(
    ([name]) => source.includes(`'${name}'`) || source.includes(`"${name}"`),
  );
}

async function subsetFonts(): Promise<void> {
  const textCodePoints = CODE_POINT_RANGES.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, offset) => first + offset),
  );
  for (const { packageName, fileName } of TEXT_FONTS) {
    const packagePath = `@expo-google-fonts/${packageName}`;
    await writeSubset(`${packagePath}/${fileName}`, textCodePoints);
    copyFileSync(
      require.resolve(`${packagePath}/LICENSE_FONT`),
      path.join(OUTPUT_DIRECTORY, `${packageName}-OFL.txt`),
    );
  }

  const glyphs = findUsedGlyphs();
  await writeSubset(
    ICON_FONT,
    glyphs.map(([, codePoint]) => codePoint),
  );
  writeFileSync(
    path.join(OUTPUT_DIRECTORY, 'iconGlyphs.json'),
    `${JSON.stringify(Object.fromEntries(glyphs), null, 2)}\n`,
  );
}

subsetFonts();
