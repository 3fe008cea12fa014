import path from 'node:path';

import { PALETTES } from '@/constants/colors';
import { MARK } from '@/constants/mark';

import { listFiles, PROJECT_ROOT, readAndroidColors, readText, readXml } from './generatedProject';

const SOURCE_DIRECTORY = path.join(PROJECT_ROOT, 'modules/android-widget/android/src/main');

function resolvePath(relativePath: string): string {
  return path.join(SOURCE_DIRECTORY, relativePath);
}

/** Each match of `pattern` in files ending with `suffix`, as "type/name". */
function findResources(suffix: string, pattern: RegExp): string[] {
  return listFiles(SOURCE_DIRECTORY, suffix)
    .flatMap((filePath) => [...readText(filePath).matchAll(pattern)])
    .map(([, type, name]) => `${type}/${name}`);
}

it('has only well-formed XML files', async () => {
  const documents = await Promise.all(listFiles(SOURCE_DIRECTORY, '.xml').map(readXml));

  expect(documents).not.toContain(null);
});

it('defines every resource that it refers to', () => {
  const definedResources = [
    ...findResources('.xml', /@\+(id)\/(\w+)/g),
    ...findResources('.xml', /<(color|string) name="(\w+)"/g),
    ...listFiles(resolvePath('res'), '.xml').map((filePath) =>
      path.relative(resolvePath('res'), filePath).replace('.xml', ''),
    ),
  ];
  const usedResources = [
    ...findResources('.xml', /"@(\w+)\/(\w+)"/g),
    ...findResources('.kt', /(?<!android\.)\bR\.(\w+)\.(\w+)/g),
  ];

  expect(definedResources).toEqual(expect.arrayContaining(usedResources));
});

it('uses only view classes that RemoteViews can inflate', () => {
  const tags = readText(resolvePath('res/layout/widget_next_to_fade.xml')).match(/(?<=<)\w+/g);

  expect(new Set(tags)).toEqual(
    new Set(['FrameLayout', 'ImageView', 'LinearLayout', 'ProgressBar', 'TextView']),
  );
});

it('declares one component, a receiver that other apps cannot reach', async () => {
  const { manifest } = await readXml(resolvePath('AndroidManifest.xml'));

  expect(manifest.application).toEqual([
    {
      receiver: [
        expect.objectContaining({ $: expect.objectContaining({ 'android:exported': 'false' }) }),
      ],
    },
  ]);
});

it.each([
  ['values', PALETTES.light],
  ['values-night', PALETTES.dark],
])('takes the colours in %s from the palette', async (directory, palette) => {
  expect(await readAndroidColors(resolvePath(`res/${directory}/colors.xml`))).toEqual({
    widget_surface: palette.surface,
    widget_track: palette.surfaceMuted,
    widget_text: palette.text,
    widget_text_subtle: palette.textSubtle,
    widget_accent: palette.accent,
    widget_sun: palette.chartFill,
    widget_fresh: palette.fresh.graphic,
    widget_fading: palette.fading.graphic,
  });
});

it('draws the app’s mark', async () => {
  const { vector } = await readXml(resolvePath('res/drawable/widget_mark.xml'));

  expect(vector.path.map(({ $ }) => $['android:pathData'])).toEqual([MARK.sunPath, MARK.linesPath]);
});
