import { useNavigation } from "@react-navigation/native";

import { usePreference } from "@/src/hooks/usePreference";

/** Returns the actions that complete onboarding and remove it from the navigation stack. */
export const useFinishOnboarding = () => {
  const navigation = useNavigation();
  const [, setHasCompletedOnboarding] = usePreference("hasCompletedOnboarding");

  const resetStack = (routeNames: ("Home" | "TestIntro")[]) => {
    setHasCompletedOnboarding(true);
    navigation.reset({
      index: routeNames.length - 1,
      routes: routeNames.map((name) => ({ name })),
    });
  };

  return {
    openHome: () => resetStack(["Home"]),
    openTest: () => resetStack(["Home", "TestIntro"]),
  };
};
