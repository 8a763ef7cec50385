const expoPreset = require("jest-expo/jest-preset");

const sharedConfig = {
  roots: ["src", "dev", "scripts"],
  testEnvironment: "<rootDir>/dev/testing/environment.js",
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/$1",
    // Metro resolves the source. In the compiled file, Babel recognizes only some of the worklets.
    "^react-native-gesture-handler/(ReanimatedSwipeable)$":
      "react-native-gesture-handler/src/components/$1",
  },
  transform: {
    ...expoPreset.transform,
    "\\.onnx$": "jest-expo/src/preset/assetFileTransformer.js",
  },
  // uuid ships only ES modules, so it joins the packages that the preset transforms.
  transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
    pattern.replace("|expo|", "|expo|uuid|"),
  ),
};

module.exports = {
  testTimeout: 120_000,
  watchman: false,
  projects: [
    {
      ...sharedConfig,
      displayName: "logic",
      testMatch: ["**/__tests__/**/*.test.ts"],
      testPathIgnorePatterns: ["<rootDir>/src/services/"],
    },
    {
      ...sharedConfig,
      displayName: "react-native",
      preset: "jest-expo",
      setupFilesAfterEnv: ["<rootDir>/dev/testing/setupReactNative.js"],
      testMatch: ["**/__tests__/**/*.test.tsx", "<rootDir>/src/services/**/*.test.ts"],
    },
  ],
};
