const { getDefaultConfig } = require("expo/metro-config");

// The bundler inlines the address, so a bundle built without it could never reach the server.
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? "";
if (!/^https:\/\/\S+$/.test(apiUrl)) {
  throw new Error(
    `EXPO_PUBLIC_API_URL="${apiUrl}" must be the server's https:// address. ` +
      "For development, run `npm run dev`.",
  );
}

const config = getDefaultConfig(__dirname);
// Metro's cache key ignores inlined variables, so a build would reuse an earlier build's address.
config.cacheVersion = apiUrl;

module.exports = config;
