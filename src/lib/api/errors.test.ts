import { buildErrorResponse } from "@test/FakeServer";

import { readApiError } from "./errors";

it("keeps the field errors of a JSON body", async () => {
  const fieldErrors = { name: { code: "too_long", limit: 120 } } as const;

  const error = await readApiError(buildErrorResponse(422, "validation_failed", { fieldErrors }));

  expect(error.failure).toEqual({ status: 422, code: "validation_failed", fieldErrors });
});

it.each([
  [413, "Content Too Large", "payload_too_large"],
  [429, "", "rate_limited"],
  [502, "<h1>Bad Gateway</h1>", "service_unavailable"],
  [404, '{"detail":"Not Found"}', "bad_request"],
])("reads status=%d with the body %j as %s", async (status, body, code) => {
  const error = await readApiError(new Response(body, { status }));

  expect(error.failure).toEqual({ status, code });
});
