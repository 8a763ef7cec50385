import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";

import type { Route } from "@/src/components/navigation/routes";
import { AppContent } from "@/src/components/startup/AppContent";
import { DependenciesProvider } from "@/src/components/startup/DependenciesProvider";
import { createI18n } from "@/src/i18n/createI18n";
import type { Services } from "@/src/services/services";

type Props = {
  services: Services;
  /** The navigation stack to open on. By default it is Onboarding or Home. */
  initialRoutes?: Route[];
};

export const App = ({ services, initialRoutes }: Props) => {
  const [i18n] = useState(() => createI18n(services.system.getInterfaceLanguage()));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <StatusBar style="auto" />
          <DependenciesProvider services={services}>
            <AppContent initialRoutes={initialRoutes} />
          </DependenciesProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};
