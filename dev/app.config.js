const path = require("node:path");

const { getConfig } = require("expo/config");

const { exp: rootConfig } = getConfig(path.resolve(__dirname, ".."));

// Native builds use the root config. This one has only what Expo Go and the browser preview read.
module.exports = {
  name: rootConfig.name,
  slug: rootConfig.slug,
  version: rootConfig.version,
  orientation: rootConfig.orientation,
  userInterfaceStyle: rootConfig.userInterfaceStyle,
  platforms: [...rootConfig.platforms, "web"],
  web: { favicon: path.join("..", rootConfig.icon) },
};
