import { spawn } from "node:child_process";
import { setTimeout as waitMs } from "node:timers/promises";

const PORT = 8097;

/** `npm run dev` on its own port, without a terminal interface or network access. */
export const PREVIEW_SERVER = {
  command: `npm start --workspace dev -- --port ${PORT}`,
  url: `http://localhost:${PORT}`,
  env: {
    BROWSER: "none",
    CI: "1",
    EXPO_NO_TELEMETRY: "1",
    EXPO_OFFLINE: "1",
    EXPO_UNSTABLE_HEADLESS: "1",
  },
  timeout: 120_000,
};

/** Starts the preview server, which stops when this process exits, and returns its URL. */
export const startPreviewServer = async (): Promise<string> => {
  const { command, url, env, timeout } = PREVIEW_SERVER;
  const server = spawn(command, {
    shell: true,
    detached: true,
    stdio: "ignore",
    env: { ...process.env, ...env },
  });
  server.unref();
  process.once("SIGINT", () => process.exit(130));
  process.once("exit", () => server.pid && server.exitCode === null && process.kill(-server.pid));

  for (const deadline = Date.now() + timeout; Date.now() < deadline; await waitMs(500)) {
    if (await fetch(url).catch(() => null)) {
      return url;
    }
  }
  throw new Error(`"${command}" did not serve ${url} within ${timeout} ms.`);
};
