const path = require("node:path");

const { getConfig } = require("expo/config");

const { exp: rootConfig } = getConfig(path.resolve(__dirname, ".."), { isPublicConfig: true });

module.exports = { ...rootConfig, platforms: [...rootConfig.platforms, "web"] };
