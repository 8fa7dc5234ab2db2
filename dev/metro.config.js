const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// src/ is outside this workspace, and Metro serves stale code from a directory it does not watch.
config.watchFolders = [path.resolve(__dirname, "..")];

module.exports = config;
