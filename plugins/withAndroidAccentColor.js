const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} = require("expo/config-plugins");

const COLOR_NAME = "colorAccent";

function addColor(config, value) {
  config.modResults = AndroidConfig.Colors.assignColorValue(config.modResults, {
    name: COLOR_NAME,
    value,
  });
  return config;
}

function addThemeAttribute(config) {
  config.modResults = AndroidConfig.Styles.assignStylesValue(config.modResults, {
    add: true,
    parent: AndroidConfig.Styles.getAppThemeGroup(),
    name: COLOR_NAME,
    value: `@color/${COLOR_NAME}`,
  });
  return config;
}

/** Colours Android's date dialog, picker dialog and text cursor, which default to teal. */
module.exports = function withAndroidAccentColor(config, { light, dark }) {
  config = withAndroidColors(config, (colorsConfig) => addColor(colorsConfig, light));
  config = withAndroidColorsNight(config, (colorsConfig) => addColor(colorsConfig, dark));
  return withAndroidStyles(config, addThemeAttribute);
};
