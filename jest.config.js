const moduleNameMapper = {
  "^@/(.*)$": "<rootDir>/src/$1",
  "^@test/(.*)$": "<rootDir>/test/$1",
};
const UNTRANSPILED_PACKAGES = [
  "@?react-native",
  "@?expo",
  "@react-navigation",
  "standard-navigation",
  "lucide-react-native",
];
const roots = ["<rootDir>/src", "<rootDir>/test"];

/** Screens, components and device services run against each platform's native component tree. */
function createPlatformProject(platform) {
  const caller = { name: "metro", bundler: "jest", platform };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots,
    moduleNameMapper,
    testMatch: ["**/*.test.tsx", "<rootDir>/src/services/**/*.test.ts"],
    // lucide-react-native ships its icons as .mjs files.
    transform: { "\\.mjs$": ["babel-jest", { caller }] },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join("|")})`,
      "/node_modules/@react-native/babel-preset/",
      "/node_modules/react-native-(reanimated|worklets)/plugin/",
    ],
    setupFilesAfterEnv: ["<rootDir>/test/setupNativeModules.ts"],
  };
}

module.exports = {
  testTimeout: 60_000,
  // Jest retains memory for every test file, and a React Native file loads thousands of modules.
  workerIdleMemoryLimit: "1GB",
  projects: [
    {
      displayName: "logic",
      roots,
      moduleNameMapper,
      testMatch: ["**/*.test.ts"],
      testPathIgnorePatterns: ["<rootDir>/src/services/"],
    },
    createPlatformProject("ios"),
    createPlatformProject("android"),
  ],
};
