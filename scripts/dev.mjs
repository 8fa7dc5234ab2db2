// Runs the development server and Expo until either exits. Arguments are passed to the server.
import { spawnSync } from "node:child_process";
import path from "node:path";

import concurrently from "concurrently";

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, "..");
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, "server");
const PYTHON_PATH = path.join(
  SERVER_DIRECTORY,
  process.platform === "win32" ? ".venv/Scripts/python.exe" : ".venv/bin/python",
);

if (spawnSync(PYTHON_PATH, ["-c", "import uvicorn"]).status !== 0) {
  console.error("The server's packages are not installed. Run `poetry -C server install` first.");
  process.exit(1);
}

// Phones connect over the local network, so the server listens on every interface.
const serverArguments = ["--host", "0.0.0.0", ...process.argv.slice(2)];

const { result } = concurrently(
  [
    { command: `"${PYTHON_PATH}" -m dev ${serverArguments.join(" ")}`, cwd: SERVER_DIRECTORY },
    {
      command: "expo start dev",
      cwd: ROOT_DIRECTORY,
      // Expo otherwise fails to start without internet access.
      env: { EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? "1" },
    },
  ],
  // `raw` gives Expo the terminal, which its QR code and keyboard shortcuts need.
  { raw: true, killOthersOn: ["success", "failure"], successCondition: "first" },
);

// The command that failed has already printed its error.
result.catch(() => {
  process.exitCode = 1;
});
