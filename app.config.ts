import type { ExpoConfig } from "expo/config";

const config: ExpoConfig = {
  name: "Telli",
  slug: "telli",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
};

export default config;
