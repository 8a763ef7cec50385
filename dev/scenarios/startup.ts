import type { Scenarios } from "./scenario";

export const startupScenarios: Scenarios = {
  "startup-database-failure": {
    async arrange({ services }) {
      services.database = { open: () => Promise.reject(new Error("file is not a database")) };
    },
    async act({ waitForElement }) {
      await waitForElement("failure-screen");
    },
  },
};
