import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type PaywallReason = "quota" | "analysis" | "live-coach" | "upgrade";

export type RouteParameters = {
  Onboarding: undefined;
  Home: undefined;
  TestIntro: undefined;
  LiveSession: { isTest: boolean; topic?: string };
  TestResult: { sessionId: string };
  Debrief: { sessionId: string };
  Sessions: undefined;
  SessionDetail: { sessionId: string };
  Paywall: { reason: PaywallReason };
  Settings: undefined;
  Privacy: undefined;
  Licenses: undefined;
};

export type RouteName = keyof RouteParameters;

export type Route = {
  [Name in RouteName]: { name: Name; params?: RouteParameters[Name] };
}[RouteName];

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RouteParameters, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges into React Navigation's type
    interface RootParamList extends RouteParameters {}
  }
}
