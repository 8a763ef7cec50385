import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { LanguageStep } from "./LanguageStep";
import { MicrophoneStep } from "./MicrophoneStep";
import { PrivacyStep } from "./PrivacyStep";
import type { StepParameters } from "./steps";

const Stack = createNativeStackNavigator<StepParameters>();

/** The steps are a nested stack, so that Android's back button and iOS's edge swipe go back one step. */
export const OnboardingScreen = () => (
  <Stack.Navigator screenOptions={{ headerShown: false }}>
    <Stack.Screen name="PrivacyStep" component={PrivacyStep} />
    <Stack.Screen name="LanguageStep" component={LanguageStep} />
    <Stack.Screen name="MicrophoneStep" component={MicrophoneStep} />
  </Stack.Navigator>
);
