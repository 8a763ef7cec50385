import FontAwesome6 from "@expo/vector-icons/FontAwesome6";
import { QueryClientProvider } from "@tanstack/react-query";
import { loadAsync as loadFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import type { TFunction } from "i18next";
import { useCallback, useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { createAppDependencies, type AppDependencies } from "@/src/createAppDependencies";
import { DependenciesContext } from "@/src/hooks/useDependencies";
import type { Services } from "@/src/services/services";
import { FONT_ASSETS } from "@/src/theme/typography";

import { FailureScreen } from "./FailureScreen";

void SplashScreen.preventAutoHideAsync();

const loadAppFonts = () =>
  loadFonts({ ...FONT_ASSETS, ...FontAwesome6.font }).catch((error: unknown) => {
    console.warn("Fonts failed to load; text uses the system font.", error);
  });

const dependenciesByServices = new WeakMap<Services, Promise<AppDependencies>>();

/**
 * Android mounts the app again in a running JavaScript runtime when it recreates the activity. A
 * second recorder, transcription queue and launch recovery would race the first.
 */
const getOrCreateDependencies = (services: Services, t: TFunction<"common">) => {
  const creation =
    dependenciesByServices.get(services) ??
    createAppDependencies(services, t).catch((error: unknown) => {
      dependenciesByServices.delete(services);
      throw error;
    });
  dependenciesByServices.set(services, creation);
  return creation;
};

type Props = { services: Services; children: ReactNode };

/** Keeps the splash screen up until fonts and storage are ready. */
export const DependenciesProvider = ({ services, children }: Props) => {
  const { t } = useTranslation();
  const [dependencies, setDependencies] = useState<AppDependencies | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  const initializeApp = useCallback(() => {
    const fontLoading = loadAppFonts();
    getOrCreateDependencies(services, t)
      // The failure screen needs the fonts too.
      .finally(() => fontLoading)
      .then(setDependencies)
      .catch((error: unknown) => {
        console.warn("App initialization failed.", error);
        setHasFailed(true);
      })
      .finally(SplashScreen.hide);
  }, [services, t]);

  useEffect(initializeApp, [initializeApp]);

  const retryInitialization = () => {
    setHasFailed(false);
    initializeApp();
  };

  if (hasFailed) {
    return (
      <FailureScreen
        title={t("startupFailure.title")}
        message={t("startupFailure.message")}
        actionLabel={t("retry")}
        onAction={retryInitialization}
      />
    );
  }
  if (dependencies === null) {
    return null;
  }
  return (
    <DependenciesContext value={dependencies}>
      <QueryClientProvider client={dependencies.queryClient}>{children}</QueryClientProvider>
    </DependenciesContext>
  );
};
