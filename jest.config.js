const moduleNameMapper = {
  "^@/(.*)$": "<rootDir>/src/$1",
  "^@test/(.*)$": "<rootDir>/test/$1",
};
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
    setupFilesAfterEnv: ["<rootDir>/test/setupNativeModules.ts"],
  };
}

module.exports = {
  testTimeout: 60_000,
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
