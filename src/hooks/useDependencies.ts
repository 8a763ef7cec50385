import { createContext, use } from "react";

import type { AppDependencies } from "@/src/createAppDependencies";

export const DependenciesContext = createContext<AppDependencies | null>(null);

export const useDependencies = (): AppDependencies => {
  const dependencies = use(DependenciesContext);
  if (dependencies === null) {
    throw new Error("useDependencies was called outside DependenciesContext.");
  }
  return dependencies;
};
