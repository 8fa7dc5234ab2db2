import type { ErrorCode, Schemas } from "@/lib/api/types";
import type { ServerConnection } from "@/services/types";

import type { FakeNetwork } from "./FakeNetwork";

/** By route, such as "GET /invites": a `Response`, or the JSON body of a 200. */
export type FakeResponses = Record<string, object>;

export function buildErrorResponse(
  status: number,
  code: ErrorCode,
  details: Partial<Schemas["ErrorResponse"]> = {},
) {
  return new Response(JSON.stringify({ code, message: code, ...details }), { status });
}

/** Answers with canned responses. A request for any other route stays unanswered. */
export class FakeServer implements ServerConnection {
  readonly baseUrl = "https://telli.example";
  readonly requests: { route: string; body: unknown }[] = [];
  readonly openSocket = jest.fn(() => ({ send: jest.fn(), close: jest.fn() }));

  constructor(
    private readonly network: FakeNetwork,
    readonly responses: FakeResponses,
  ) {}

  async fetch(request: Request) {
    if (!this.network.isOnline) throw new TypeError("Network request failed");
    const route = `${request.method} ${new URL(request.url).pathname}`;
    const hasJsonBody = request.headers.get("Content-Type") === "application/json";
    this.requests.push({ route, body: hasJsonBody ? await request.json() : null });

    const response = this.responses[route];
    if (response === undefined) return new Promise<Response>(() => undefined);
    return response instanceof Response ? response.clone() : new Response(JSON.stringify(response));
  }
}
