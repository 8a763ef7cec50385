const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

const DEV_IMPORTS = {
  group: ["**/dev/**"],
  message: "Release code must not import dev/. Pass the stand-in through Services.",
};

const FRAMEWORK_IMPORTS = {
  regex: "^(@?react|@?expo|zustand|i18next)",
  message: "src/domain is pure TypeScript and must not import React or Expo.",
};

/** Forbids `files` from importing dev/ and the `upperLayers` directories of src/. */
const restrictImports = (files, upperLayers, extraPatterns = []) => ({
  files,
  ignores: ["**/__tests__/**"],
  rules: {
    "no-restricted-imports": [
      "error",
      {
        patterns: [
          DEV_IMPORTS,
          { group: ["../*"], message: "Import other directories through the @/ prefix." },
          ...upperLayers.map((layer) => ({
            group: [`@/src/${layer}/**`],
            message: `src/${layer} is above this layer; see docs/architecture.md.`,
          })),
          ...extraPatterns,
        ],
      },
    ],
    "no-restricted-globals": ["error", "__DEV__"],
  },
});

const UI_LAYERS = ["components", "hooks"];
const FEATURE_LAYERS = [...UI_LAYERS, "recording", "coaching"];

module.exports = defineConfig([
  { ignores: ["android", "ios", "artifacts", "**/.expo", "dev/public/onnxruntime"] },
  expoConfig,
  {
    rules: {
      eqeqeq: "error",
      // TypeScript checks these, and the rules parse every imported package.
      "import/namespace": "off",
      "import/default": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  restrictImports(["index.ts", "src/**"], []),
  restrictImports(["src/hooks/**"], ["components"]),
  restrictImports(["src/recording/**", "src/coaching/**"], UI_LAYERS),
  restrictImports(["src/storage/**", "src/services/**"], FEATURE_LAYERS),
  restrictImports(
    ["src/domain/**"],
    [...FEATURE_LAYERS, "storage", "services", "i18n", "theme"],
    [FRAMEWORK_IMPORTS],
  ),
]);
