import { buildErrorResponse } from "@test/FakeServer";

import { createApiClient, readBody } from "./apiClient";
import { getRequestFailure } from "./errors";

function createServer(response: Response) {
  const fetch = jest.fn<Promise<Response>, [Request, { signal: AbortSignal }]>();
  return { baseUrl: "https://telli.example", fetch: fetch.mockResolvedValue(response) };
}

it.each([
  ["token", "Bearer token"],
  [undefined, null],
])("sends token=%s as Authorization=%s", async (token, expectedHeader) => {
  const server = createServer(new Response("{}"));

  await createApiClient(server, { token }).GET("/me");

  expect(server.fetch.mock.lastCall?.[0].headers.get("Authorization")).toBe(expectedHeader);
});

it("rejects with the failure of an error response", async () => {
  const server = createServer(buildErrorResponse(409, "slot_conflict"));

  await expect(createApiClient(server).GET("/me")).rejects.toMatchObject({
    failure: { status: 409, code: "slot_conflict" },
  });
});

it.each([
  [401, 1],
  [403, 0],
])("for status=%d calls onUnauthenticated %d times", async (status, expectedCount) => {
  const server = createServer(new Response("", { status }));
  const onUnauthenticated = jest.fn();

  await Promise.allSettled([createApiClient(server, { onUnauthenticated }).GET("/me")]);

  expect(onUnauthenticated).toHaveBeenCalledTimes(expectedCount);
});

it("reports a request that exceeds timeoutMs as unreachable", async () => {
  const server = createServer(new Response());
  server.fetch.mockImplementation(async (_request, { signal }) => {
    await new Promise((resolve) => signal.addEventListener("abort", resolve));
    throw new Error("aborted");
  });

  const request = createApiClient(server, { timeoutMs: 1 }).GET("/me");

  expect(await request.catch(getRequestFailure)).toEqual({ status: null, code: "unreachable" });
});

it("rejects in readBody when the response has no body", async () => {
  const server = createServer(new Response(null, { status: 204 }));

  await expect(readBody(createApiClient(server).GET("/me"))).rejects.toThrow("empty");
});
