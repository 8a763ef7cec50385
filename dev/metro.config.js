const { getDefaultConfig } = require("expo/metro-config");
const path = require("node:path");

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push("onnx", "wasm");

// Expo watches only the workspaces, and Fast Refresh needs the app's own directories too.
config.watchFolders.push(
  ...["assets", "modules", "src"].map((directory) => path.join(__dirname, "..", directory)),
);

module.exports = config;
