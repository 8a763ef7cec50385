import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export const STEP_NAMES = ["PrivacyStep", "LanguageStep", "MicrophoneStep"] as const;

type StepName = (typeof STEP_NAMES)[number];

export type StepParameters = Record<StepName, undefined>;

export type StepProps = NativeStackScreenProps<StepParameters>;
