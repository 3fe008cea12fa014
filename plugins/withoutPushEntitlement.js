const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * expo-notifications and expo-widgets add `aps-environment`, which local notifications do not need.
 * Mods run in reverse order, so this plugin must precede both in app.json.
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
};
