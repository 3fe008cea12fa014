const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} = require('expo/config-plugins');

const { Colors, Styles } = AndroidConfig;

function createColorMod(value) {
  return (modConfig) => {
    modConfig.modResults = Colors.assignColorValue(modConfig.modResults, {
      name: 'colorAccent',
      value,
    });
    return modConfig;
  };
}

/**
 * Colours native dialogs and text handles through the app's day/night theme. The date picker's own
 * colour options are not used, because they switch its dialog to a theme that is always light.
 */
module.exports = function withAndroidAccentColor(config, { light, dark }) {
  const lightConfig = withAndroidColors(config, createColorMod(light));
  const darkConfig = withAndroidColorsNight(lightConfig, createColorMod(dark));
  return withAndroidStyles(darkConfig, (modConfig) => {
    modConfig.modResults = Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/colorAccent',
    });
    return modConfig;
  });
};
