import { lazy, Suspense, type ComponentType } from "react";
import { Platform } from "react-native";

// Each root is imported on demand, because native modules throw when a browser imports them.
const importRoot = (): Promise<{ default: ComponentType }> => {
  if (Platform.OS !== "web") {
    return import("./phone/PhoneRoot");
  }
  return new URLSearchParams(location.search).has("scenarios")
    ? import("./scenario-runner/ScenarioRoot")
    : import("./browser/BrowserRoot");
};

const Root = lazy(importRoot);

export const DevRoot = () => (
  <Suspense>
    <Root />
  </Suspense>
);
