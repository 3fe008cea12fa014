import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';

import { prebuildProject, readText } from './generatedProject';

const resolvePath = prebuildProject('ios');

function readPlist(relativePath: string) {
  return plist.parse(readText(resolvePath(relativePath)));
}

/** The paths of the files that the Xcode target copies into its bundle. */
function listResourcePaths(targetName: string): string[] {
  const project = IOSConfig.XcodeUtils.getPbxproj(resolvePath('..'));
  const { objects } = project.hash.project;
  const [, target] = IOSConfig.Target.findNativeTargetByName(project, targetName);
  return target.buildPhases
    .flatMap((phase) => objects.PBXResourcesBuildPhase[phase.value]?.files ?? [])
    .map((file) => objects.PBXFileReference[objects.PBXBuildFile[file.value].fileRef].path)
    .map(IOSConfig.XcodeUtils.unquote);
}

it.each(['Evenfall/Evenfall.entitlements', 'ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements'])(
  'grants only the app group, and no push or iCloud entitlement, in %s',
  (relativePath) => {
    expect(readPlist(relativePath)).toEqual({
      'com.apple.security.application-groups': ['group.app.evenfall'],
    });
  },
);

describe('Info.plist', () => {
  it.each([
    'NSCameraUsageDescription',
    'NSPhotoLibraryUsageDescription',
    'NSFaceIDUsageDescription',
  ])('replaces the library’s default %s', (key) => {
    expect(readPlist('Evenfall/Info.plist')[key]).toMatch(/^Evenfall /);
  });

  it.each([
    'NSMicrophoneUsageDescription',
    'UIBackgroundModes',
    'UIFileSharingEnabled',
    'UIAppFonts',
  ])('has no %s', (key) => {
    expect(Object.keys(readPlist('Evenfall/Info.plist'))).not.toContain(key);
  });
});

describe('privacy manifest', () => {
  it.each(['Evenfall', 'ExpoWidgetsTarget'])('is a resource of the target %s', (targetName) => {
    expect(listResourcePaths(targetName)).toContain('Evenfall/PrivacyInfo.xcprivacy');
  });

  it('declares no tracking and no collected data', () => {
    expect(readPlist('Evenfall/PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });

  it('gives reasons for each required-reason API', () => {
    const reasonsByCategory = readPlist(
      'Evenfall/PrivacyInfo.xcprivacy',
    ).NSPrivacyAccessedAPITypes.map((api) => [
      api.NSPrivacyAccessedAPIType,
      api.NSPrivacyAccessedAPITypeReasons,
    ]);

    expect(Object.fromEntries(reasonsByCategory)).toEqual({
      NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1', '1C8F.1'],
      NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '3B52.1'],
      NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
      NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
    });
  });
});

it('generates the widget for two home-screen and three Lock Screen families', () => {
  expect(readText(resolvePath('ExpoWidgetsTarget/NextToFade.swift'))).toContain(
    '.supportedFamilies([.systemSmall, .systemMedium, .accessoryCircular, .accessoryRectangular, .accessoryInline])',
  );
});

it('generates light, dark and tinted app icons', () => {
  const { images } = JSON.parse(
    readText(resolvePath('Evenfall/Images.xcassets/AppIcon.appiconset/Contents.json')),
  );

  expect(images.map((image) => image.appearances?.[0].value)).toEqual([
    undefined,
    'dark',
    'tinted',
  ]);
});
