const { IOSConfig, withXcodeProject } = require('expo/config-plugins');

const WIDGET_TARGET_NAME = 'ExpoWidgetsTarget';
const MANIFEST_FILE_NAME = 'PrivacyInfo.xcprivacy';
const PHASE_NAME = 'Resources';

function findManifestReferenceId(project) {
  const [referenceId] = Object.entries(project.pbxFileReferenceSection()).find(([, reference]) =>
    reference.path?.includes(MANIFEST_FILE_NAME),
  );
  return referenceId;
}

function addManifestToWidgetTarget(project) {
  const [targetId, target] = IOSConfig.Target.findNativeTargetByName(project, WIDGET_TARGET_NAME);
  // expo-widgets creates no such phase, so it exists only after an earlier prebuild added it.
  if (target.buildPhases.some(({ comment }) => comment === PHASE_NAME)) return;

  const buildFile = {
    uuid: project.generateUuid(),
    fileRef: findManifestReferenceId(project),
    basename: MANIFEST_FILE_NAME,
    group: PHASE_NAME,
    target: targetId,
  };
  project.addBuildPhase([], 'PBXResourcesBuildPhase', PHASE_NAME, targetId);
  project.addToPbxBuildFileSection(buildFile);
  project.addToPbxResourcesBuildPhase(buildFile);
}

/**
 * Copies the app's privacy manifest into the widget extension, which reads UserDefaults. App Store
 * Connect checks each executable for required-reason APIs, and expo-widgets adds no manifest.
 * Mods run in reverse order, so this plugin must precede expo-widgets in app.json.
 */
module.exports = function withWidgetPrivacyManifest(config) {
  return withXcodeProject(config, (modConfig) => {
    addManifestToWidgetTarget(modConfig.modResults);
    return modConfig;
  });
};
