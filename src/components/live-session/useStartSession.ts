import { useNavigation } from "@react-navigation/native";

import { useDependencies } from "@/src/hooks/useDependencies";

/** Returns the action that opens a new session directly above Home, or the Paywall without quota. */
export const useStartSession = () => {
  const navigation = useNavigation();
  const { quotaTracker } = useDependencies();

  return () => {
    if (quotaTracker.getRemainingMs() <= 0) {
      navigation.navigate("Paywall", { reason: "quota" });
      return;
    }
    const routes = navigation.getState()?.routes ?? [];
    if (routes.some((route) => route.name === "LiveSession")) {
      return;
    }
    // Keeping the key keeps Home mounted.
    const homeKey = routes.find((route) => route.name === "Home")?.key;
    navigation.reset({
      index: 1,
      routes: [
        { name: "Home", key: homeKey },
        { name: "LiveSession", params: { isTest: false } },
      ],
    });
  };
};
