const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const tseslint = require("typescript-eslint");

const TEST_FILES = ["**/*.test.{ts,tsx}", "test/**", "e2e/**"];

/** Forbids the production code in `files` to import modules that match `forbiddenPatterns`. */
function restrictImports(files, forbiddenPatterns) {
  const paths = ["lucide-react-native", "date-fns", "date-fns/locale"].map((name) => ({
    name,
    allowTypeImports: true,
    message: "Import the single module: Metro bundles everything that the package root exports.",
  }));
  const patterns = ["(^|/)dev/", "^@test/", ...forbiddenPatterns].map((regex) => ({
    regex,
    message: "Imports point one way: app → components, contexts → lib, services → constants.",
  }));
  return {
    files,
    ignores: TEST_FILES,
    rules: { "@typescript-eslint/no-restricted-imports": ["error", { paths, patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", "server", "src/lib/api/schema.d.ts"]),
  expoConfig,
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["**/*.{ts,tsx}"],
    extends: [tseslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { project: "./tsconfig.json" } },
    settings: { "import/internal-regex": "^@(test)?/" },
    rules: {
      "no-nested-ternary": "error",
      "import/order": [
        "error",
        {
          alphabetize: { order: "asc" },
          "newlines-between": "always",
          groups: ["builtin", "external", "internal", "parent", ["sibling", "index"]],
        },
      ],
      // TypeScript checks these, and they parse every imported package.
      "import/default": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
      "@typescript-eslint/consistent-type-assertions": ["error", { assertionStyle: "never" }],
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-confusing-void-expression": ["error", { ignoreArrowShorthand: true }],
      "@typescript-eslint/restrict-template-expressions": ["error", { allowNumber: true }],
    },
  },
  {
    files: TEST_FILES.map((pattern) => [pattern, "**/*.{ts,tsx}"]),
    rules: {
      // Playwright requires a fixture to destructure its first parameter.
      "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }],
      "@typescript-eslint/explicit-function-return-type": "off",
      "@typescript-eslint/no-unsafe-assignment": "off",
    },
  },
  restrictImports(["index.ts", "src/**/*.{ts,tsx}"], []),
  restrictImports(["src/{components,contexts}/**/*.{ts,tsx}"], ["^@/app/"]),
  restrictImports(["src/services/**/*.{ts,tsx}"], ["^@/(app|components|contexts)/"]),
  restrictImports(["src/lib/**/*.ts"], ["^@/(app|components|contexts)/", "^react(-native)?$"]),
  restrictImports(["src/constants/**/*.ts"], ["^@/(?!constants/)"]),
]);
