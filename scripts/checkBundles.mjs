// Exports the production Hermes bundles, and fails if one is too large or has dev or test code.
import assert from "node:assert/strict";
import { execSync } from "node:child_process";
import { readFileSync, statSync } from "node:fs";
import path from "node:path";

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, "..");
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, "dist/bundle-check");
const MAX_BUNDLE_MEGABYTES = 6;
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
  const bundlePath = fileMetadata[platform].bundle;
  const { sources: modulePaths } = readOutputJson(`${bundlePath}.map`);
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

  const megabytes = statSync(path.join(OUTPUT_DIRECTORY, bundlePath)).size / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(2)} MB`);
  assert.ok(
    megabytes < MAX_BUNDLE_MEGABYTES,
    `The ${platform} bundle exceeds ${MAX_BUNDLE_MEGABYTES} MB.`,
  );
}
