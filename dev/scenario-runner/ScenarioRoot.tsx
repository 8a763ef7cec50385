import { openDatabaseAsync } from "expo-sqlite";
import { useEffect, useState, type ReactNode } from "react";
import { flushSync } from "react-dom";
import { ScrollView } from "react-native";

import { createFakeServices, storePreferences } from "@/dev/fakes/fakeServices";
import { SCENARIOS } from "@/dev/scenarios";
import { App } from "@/src/App";
import { LANGUAGES, type Language } from "@/src/domain/language";

import { setFontScale } from "./fontScale";
import { createActContext, waitForFirstScreen } from "./scenarioActions";

export type ScenarioRunner = {
  names: string[];
  setFontScale(fontScale: number): void;
  runScenario(name: string, language: Language): Promise<void>;
};

declare global {
  /** The screenshot script's handle on the page. */
  var scenarioRunner: ScenarioRunner;
}

const KEEP_ALIVE_INTERVAL_MS = 200;

const createScenarioRunner = (showContent: (content: ReactNode) => void): ScenarioRunner => {
  let keepAliveTimer: ReturnType<typeof setInterval> | undefined;
  return {
    names: Object.keys(SCENARIOS),
    setFontScale,
    async runScenario(name, language) {
      clearInterval(keepAliveTimer);
      showContent(null);

      const connection = await openDatabaseAsync(":memory:", { useNewConnection: true });
      const services = createFakeServices({ open: async () => connection });
      services.system.interfaceLanguage = language;
      await storePreferences(services, { hasCompletedOnboarding: true, language });
      const routes = await SCENARIOS[name].arrange?.({ services, language });

      // One sample at a time stops the recorder from reporting an interruption, and adds no visible time.
      keepAliveTimer = setInterval(
        () => services.microphone.emitSamples(Float32Array.of(0.0005)),
        KEEP_ALIVE_INTERVAL_MS,
      );
      showContent(
        <App
          services={services}
          initialRoutes={routes ? [{ name: "Home" }, ...routes] : undefined}
        />,
      );
      await waitForFirstScreen();
      await SCENARIOS[name].act?.(createActContext({ services, language }));
    },
  };
};

const SCENARIO_MENU = (
  <ScrollView>
    {Object.keys(SCENARIOS).map((name) => (
      <div key={name}>
        {LANGUAGES.map((language) => (
          <button key={language} onClick={() => scenarioRunner.runScenario(name, language)}>
            {language}
          </button>
        ))}{" "}
        {name}
      </div>
    ))}
  </ScrollView>
);

/** Lists every screen state at `/?scenarios`, and shows the chosen one on fake services. */
const ScenarioRoot = () => {
  const [content, setContent] = useState<ReactNode>(SCENARIO_MENU);
  useEffect(() => {
    globalThis.scenarioRunner = createScenarioRunner((nextContent) =>
      flushSync(() => setContent(nextContent)),
    );
  }, []);
  return content;
};

export default ScenarioRoot;
