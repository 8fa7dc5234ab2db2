// Exports the production Hermes bundles, and fails if one contains development or test code.
import assert from "node:assert/strict";
import { execSync } from "node:child_process";
import { readFileSync } from "node:fs";
import path from "node:path";

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, "..");
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, "dist/bundle-check");
// Source maps list paths from the repository root, such as "/src/app/App.tsx".
const FORBIDDEN_MODULE_PATH = /^\/(dev|test|e2e)\/|^\/src\/.*\.test\.tsx?$/;

function readOutputJson(relativePath) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), "utf8"));
}

execSync(`expo export --source-maps --output-dir "${OUTPUT_DIRECTORY}"`, {
  cwd: ROOT_DIRECTORY,
  env: { ...process.env, EXPO_OFFLINE: "1", EXPO_PUBLIC_API_URL: "https://telli.example" },
  stdio: "inherit",
});

const { fileMetadata } = readOutputJson("metadata.json");

for (const platform of ["ios", "android"]) {
  const { sources: modulePaths } = readOutputJson(`${fileMetadata[platform].bundle}.map`);
  assert.ok(
    modulePaths.includes("/index.ts"),
    `The ${platform} source map lacks /index.ts, so FORBIDDEN_MODULE_PATH cannot match its paths.`,
  );
  const forbiddenPaths = modulePaths.filter((modulePath) => FORBIDDEN_MODULE_PATH.test(modulePath));
  assert.ok(
    forbiddenPaths.length === 0,
    `The ${platform} bundle contains ${forbiddenPaths.join(", ")}`,
  );
  console.log(`${platform}: ${modulePaths.length} modules, none from dev/, test/ or e2e/`);
}
