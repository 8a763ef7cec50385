import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { DebriefScreen } from "@/src/components/debrief/DebriefScreen";
import { HomeScreen } from "@/src/components/home/HomeScreen";
import { LiveSessionScreen } from "@/src/components/live-session/LiveSessionScreen";
import { OnboardingScreen } from "@/src/components/onboarding/OnboardingScreen";
import { PaywallScreen } from "@/src/components/paywall/PaywallScreen";
import { SessionDetailScreen } from "@/src/components/session-detail/SessionDetailScreen";
import { SessionsScreen } from "@/src/components/sessions/SessionsScreen";
import { LicensesScreen } from "@/src/components/settings/LicensesScreen";
import { PrivacyScreen } from "@/src/components/settings/PrivacyScreen";
import { SettingsScreen } from "@/src/components/settings/SettingsScreen";
import { TestIntroScreen } from "@/src/components/test-intro/TestIntroScreen";
import { TestResultScreen } from "@/src/components/test-result/TestResultScreen";
import { usePreference } from "@/src/hooks/usePreference";
import { useColors } from "@/src/theme/theme";

import type { Route, RouteParameters } from "./routes";

const Stack = createNativeStackNavigator<RouteParameters>();

type Props = { initialRoutes?: Route[] };

export const RootNavigator = ({ initialRoutes }: Props) => {
  const colors = useColors();
  const [hasCompletedOnboarding] = usePreference("hasCompletedOnboarding");
  return (
    <NavigationContainer
      initialState={initialRoutes && { routes: initialRoutes }}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.background } }}
    >
      <Stack.Navigator
        initialRouteName={hasCompletedOnboarding ? "Home" : "Onboarding"}
        // On iOS 26 a swipe anywhere goes back by default, which competes with scrubbing and sliders.
        screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
      >
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="TestIntro" component={TestIntroScreen} />
        <Stack.Screen
          name="LiveSession"
          component={LiveSessionScreen}
          options={{ animation: "fade", gestureEnabled: false }}
        />
        <Stack.Screen name="TestResult" component={TestResultScreen} />
        <Stack.Screen name="Debrief" component={DebriefScreen} />
        <Stack.Screen name="Sessions" component={SessionsScreen} />
        <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
        <Stack.Screen
          name="Paywall"
          component={PaywallScreen}
          options={{ animation: "slide_from_bottom" }}
        />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
};
