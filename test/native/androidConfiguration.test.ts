import fs from 'node:fs';
import path from 'node:path';

import { PALETTES } from '@/constants/colors';

import {
  prebuildProject,
  readAndroidColors,
  readText,
  readXml,
  resolveLinkedModules,
} from './generatedProject';

const resolvePath = prebuildProject('android');

function resolveManifestPath(sourceSet: string): string {
  return resolvePath(`app/src/${sourceSet}/AndroidManifest.xml`);
}

async function readPermissionAttributes(manifestPath: string) {
  const { manifest } = await readXml(manifestPath);
  return (manifest['uses-permission'] ?? []).map((element) => element.$);
}

/** Applies the manifest merger's `tools:node="remove"` to the app and its linked Expo modules. */
async function listMergedPermissions(buildType: 'debug' | 'release'): Promise<string[]> {
  const moduleManifestPaths = resolveLinkedModules('android')
    .flatMap(({ projects }) => projects)
    .map(({ sourceDir }) => path.join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter((manifestPath) => fs.existsSync(manifestPath));
  const manifestPathsByPriority = [
    ...moduleManifestPaths,
    resolveManifestPath('main'),
    resolveManifestPath(buildType),
  ];
  const permissions = new Set<string>();
  for (const manifestPath of manifestPathsByPriority) {
    for (const attributes of await readPermissionAttributes(manifestPath)) {
      const name = attributes['android:name'].replace('android.permission.', '');
      if (attributes['tools:node'] === 'remove') permissions.delete(name);
      else permissions.add(name);
    }
  }
  return [...permissions].sort();
}

async function readApplicationAttributes() {
  const { manifest } = await readXml(resolveManifestPath('main'));
  return manifest.application[0].$;
}

describe('permissions', () => {
  it('leaves the release build no internet, microphone, overlay or media permission', async () => {
    const permissions = await listMergedPermissions('release');

    expect(permissions.filter((name) => name !== 'com.android.vending.BILLING')).toEqual([
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'DETECT_SCREEN_CAPTURE',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('keeps what Metro needs in the debug build', async () => {
    expect(await listMergedPermissions('debug')).toEqual(
      expect.arrayContaining(['INTERNET', 'SYSTEM_ALERT_WINDOW']),
    );
  });

  it('caps the storage permission at API 28, overriding the libraries', async () => {
    expect(await readPermissionAttributes(resolveManifestPath('main'))).toContainEqual({
      'android:name': 'android.permission.WRITE_EXTERNAL_STORAGE',
      'android:maxSdkVersion': '28',
      'tools:replace': 'android:maxSdkVersion',
    });
  });
});

describe('backup', () => {
  const readRules = async () =>
    (await readXml(resolvePath('app/src/main/res/xml/data_extraction_rules.xml')))[
      'data-extraction-rules'
    ];

  it('turns backup off and refers to the extraction rules', async () => {
    expect(await readApplicationAttributes()).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it('excludes every storage domain from cloud backup', async () => {
    const [cloudBackup] = (await readRules())['cloud-backup'];

    expect(cloudBackup.exclude.map(({ $ }) => `${$.domain}/${$.path}`)).toEqual([
      'root/.',
      'file/.',
      'database/.',
      'sharedpref/.',
      'external/.',
      'device_root/.',
      'device_file/.',
      'device_database/.',
      'device_sharedpref/.',
    ]);
  });

  it('does not restrict a direct transfer to a new phone', async () => {
    expect(Object.keys(await readRules())).toEqual(['cloud-backup']);
  });
});

it('does not link expo-widgets, which only the iOS widgets use', () => {
  const packageNames = resolveLinkedModules('android').map(({ packageName }) => packageName);

  expect(packageNames).not.toContain('expo-widgets');
});

it('raises the AsyncStorage database limit', () => {
  expect(readText(resolvePath('gradle.properties'))).toMatch(/^AsyncStorage_db_size_in_MB=20$/m);
});

describe('appearance', () => {
  it.each([
    ['values', PALETTES.light],
    ['values-night', PALETTES.dark],
  ])('takes the splash and accent colours in %s from the palette', async (directory, palette) => {
    const colors = await readAndroidColors(resolvePath(`app/src/main/res/${directory}/colors.xml`));

    expect(colors).toMatchObject({
      splashscreen_background: palette.background,
      colorAccent: palette.accent,
    });
  });

  it('gives the adaptive icon a monochrome layer', async () => {
    const icon = await readXml(resolvePath('app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml'));

    expect(Object.keys(icon['adaptive-icon'])).toEqual([
      '$',
      'background',
      'foreground',
      'monochrome',
    ]);
  });

  it('generates the notification icon', () => {
    const iconPath = resolvePath('app/src/main/res/drawable-xxxhdpi/notification_icon.png');

    expect(fs.existsSync(iconPath)).toBe(true);
  });
});
