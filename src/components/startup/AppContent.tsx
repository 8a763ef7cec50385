import { useState } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { useTranslation } from "react-i18next";

import { RootNavigator } from "@/src/components/navigation/RootNavigator";
import type { Route } from "@/src/components/navigation/routes";
import { useEntitlementRefresh } from "@/src/hooks/useEntitlementRefresh";

import { FailureScreen } from "./FailureScreen";
import { PreferenceFailureProvider } from "./PreferenceFailureProvider";

type Props = { initialRoutes?: Route[] };

export const AppContent = ({ initialRoutes }: Props) => {
  const { t } = useTranslation();
  const [routes, setRoutes] = useState(initialRoutes);
  useEntitlementRefresh();
  return (
    <ErrorBoundary
      onReset={() => setRoutes(undefined)}
      fallbackRender={({ resetErrorBoundary }) => (
        <FailureScreen
          title={t("renderFailure.title")}
          message={t("renderFailure.message")}
          actionLabel={t("renderFailure.action")}
          onAction={resetErrorBoundary}
        />
      )}
    >
      <PreferenceFailureProvider>
        <RootNavigator initialRoutes={routes} />
      </PreferenceFailureProvider>
    </ErrorBoundary>
  );
};
