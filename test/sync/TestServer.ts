import { type ChildProcess, execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:net";
import { join } from "node:path";
import { promisify } from "node:util";

import { createApiClient } from "@/lib/api/apiClient";

const SERVER_DIRECTORY = join(__dirname, "../../server");
const CONFIGURED_DATABASE_URL = process.env.DATABASE_URL ?? "postgresql:///telli_dev";

const runProgram = promisify(execFile);

export interface Login {
  token: string;
  memberId: string;
}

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

  createApiClient({ token }: Login) {
    return createApiClient({ baseUrl: this.baseUrl, fetch }, { token });
  }

  async createBusiness() {
    const response = await this.sendDevRequest("POST", "/businesses", { dataset: "empty" });
    const business: { businessId: string; owner: Login; staff: Login } = await response.json();
    return business;
  }

  /** Returns the same member's login with the token of a new auth session. */
  async createLogin({ memberId }: Login): Promise<Login> {
    const response = await this.sendDevRequest("POST", `/members/${memberId}/tokens`);
    const { token }: Login = await response.json();
    return { token, memberId };
  }

  async sendDevRequest(method: string, path: string, body?: object) {
    const response = await fetch(`${this.baseUrl}/dev${path}`, {
      method,
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`${method} /dev${path} returned status=${response.status}`);
    return response;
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
