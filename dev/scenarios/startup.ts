import type { Scenarios } from "./scenario";

const logError = console.error;

export const startupScenarios: Scenarios = {
  "startup-database-failure": {
    async arrange({ services }) {
      services.database = { open: () => Promise.reject(new Error("file is not a database")) };
    },
    async act({ waitForElement }) {
      await waitForElement("failure-screen");
    },
  },
  "startup-render-failure": {
    async arrange({ services }) {
      // React logs the error that the boundary catches, which would fail the screenshot run.
      console.error = () => {};
      // Settings reads this property while it renders.
      Object.defineProperty(services.system, "appVersion", {
        get() {
          throw new Error("Injected failure.");
        },
      });
      return [{ name: "Settings" }];
    },
    async act({ waitForElement }) {
      await waitForElement("failure-screen");
      console.error = logError;
    },
  },
  "startup-preference-failure": {
    async act({ services, press, waitForElement }) {
      services.keyValueStore.setItem = () => Promise.reject(new Error("Injected failure."));
      await press("home-language-fr");
      await waitForElement("preference-failure");
    },
  },
};
