import "tsx/cjs"; // Lets this file import the TypeScript config of the release.

import type { ExpoConfig } from "expo/config";

import releaseConfig from "../app.config";

const { name, slug, scheme, version, orientation, userInterfaceStyle } = releaseConfig;

const config: ExpoConfig = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ["ios", "android", "web"],
  web: { favicon: "../assets/icons/icon.png" },
};

export default config;
