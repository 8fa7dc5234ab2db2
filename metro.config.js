const { getDefaultConfig } = require("expo/metro-config");

// The bundler inlines the address, so a bundle built without it could never reach the server.
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? "";
if (!/^https:\/\/\S+$/.test(apiUrl)) {
  throw new Error(
    `EXPO_PUBLIC_API_URL="${apiUrl}" must be the server's https:// address. ` +
      "For development, run `npm run dev`.",
  );
}

module.exports = getDefaultConfig(__dirname);
