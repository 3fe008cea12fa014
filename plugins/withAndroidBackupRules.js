const { AndroidConfig, withAndroidManifest, withPlugins } = require('expo/config-plugins');

const withAndroidSourceFile = require('./withAndroidSourceFile');

// Without a <device-transfer> section, a direct transfer to a new phone includes all app data.
const DATA_EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
    <exclude domain="root" path="." />
    <exclude domain="file" path="." />
    <exclude domain="database" path="." />
    <exclude domain="sharedpref" path="." />
    <exclude domain="external" path="." />
    <exclude domain="device_root" path="." />
    <exclude domain="device_file" path="." />
    <exclude domain="device_database" path="." />
    <exclude domain="device_sharedpref" path="." />
  </cloud-backup>
</data-extraction-rules>
`;

function withRulesAttribute(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
}

/** Excludes all app data from cloud backup on Android 12 and later. */
module.exports = function withAndroidBackupRules(config) {
  return withPlugins(config, [
    withRulesAttribute,
    [
      withAndroidSourceFile,
      { relativePath: 'main/res/xml/data_extraction_rules.xml', contents: DATA_EXTRACTION_RULES },
    ],
  ]);
};
