import { type ChildProcess, execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:net";
import { join } from "node:path";
import { promisify } from "node:util";

import { createDevServerClient } from "@test/createDevServerClient";

const SERVER_DIRECTORY = join(__dirname, "../../server");
const CONFIGURED_DATABASE_URL = process.env.DATABASE_URL ?? "postgresql:///telli_dev";

const runProgram = promisify(execFile);

/** The development server in its own process, on a temporary PostgreSQL database. */
export class TestServer {
  baseUrl = "";

  private databaseUrl = "";
  private childProcess?: ChildProcess;

  async start() {
    const port = await findFreePort();
    const serverArguments = ["-m", "dev", "--temporary-database", "--port", String(port)];
    this.childProcess = spawn(".venv/bin/python", serverArguments, { cwd: SERVER_DIRECTORY });
    const output = await readOutputUntil(this.childProcess, "Uvicorn running");

    // The printed URL masks its password, so only the database's name is taken from it.
    const databaseUrl = new URL(CONFIGURED_DATABASE_URL.replace("+psycopg", ""));
    databaseUrl.pathname = /telli_test_\w+/.exec(output)?.[0] ?? "";
    if (databaseUrl.pathname.length <= 1) throw new Error(`no database name in output=${output}`);
    this.databaseUrl = databaseUrl.href;
    this.baseUrl = `http://127.0.0.1:${port}`;
  }

  async stop() {
    if (this.childProcess?.kill("SIGTERM")) await once(this.childProcess, "exit");
  }

  get devClient() {
    return createDevServerClient(this.baseUrl);
  }

  async dumpDatabase(dumpPath: string) {
    await runProgram("pg_dump", ["--format=custom", `--file=${dumpPath}`, this.databaseUrl]);
  }

  async restoreDatabase(dumpPath: string) {
    const options = ["--clean", "--single-transaction", `--dbname=${this.databaseUrl}`];
    await runProgram("pg_restore", [...options, dumpPath]);
  }

  async runOperatorCommand(...commandArguments: string[]) {
    const env = { ...process.env, DATABASE_URL: this.databaseUrl };
    await runProgram(".venv/bin/telli", commandArguments, { cwd: SERVER_DIRECTORY, env });
  }
}

async function findFreePort() {
  const listener = createServer().listen(0, "127.0.0.1");
  await once(listener, "listening");
  const address = listener.address();
  await once(listener.close(), "close");
  if (typeof address !== "object" || address === null) throw new Error("expected a TCP address");
  return address.port;
}

/** Keeps reading afterwards, because a full pipe would block the process. */
function readOutputUntil(childProcess: ChildProcess, expectedText: string) {
  return new Promise<string>((resolve, reject) => {
    let output = "";
    function appendOutput(chunk: Buffer) {
      output += chunk.toString();
      if (output.includes(expectedText)) resolve(output);
    }
    childProcess.stdout?.on("data", appendOutput);
    childProcess.stderr?.on("data", appendOutput);
    childProcess.on("error", reject);
    childProcess.on("close", () => reject(new Error(`the server exited with output=${output}`)));
  });
}
