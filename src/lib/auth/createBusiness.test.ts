import { createApiClient } from "@/lib/api/apiClient";
import { buildErrorResponse, type FakeResponses } from "@test/FakeServer";
import { createFakeServices } from "@test/createFakeServices";
import { listRequestBodies } from "@test/listRequestBodies";

import { createBusiness } from "./createBusiness";

const HALL_FIELDS = { name: "Safir", capacity: 450, sessions: ["evening" as const] };
const HALL = { id: "hall-id", ...HALL_FIELDS };
const EXISTING_BUSINESS = { "POST /businesses": buildErrorResponse(409, "already_member") };
const EXISTING_HALL = { "POST /halls": buildErrorResponse(409, "duplicate_id") };

async function runSetup(responses: FakeResponses, { isRetry }: { isRetry: boolean }) {
  const { server } = createFakeServices({
    responses: {
      "POST /businesses": { token: "owner-token" },
      "PATCH /business": {},
      "POST /halls": {},
      "PATCH /halls/hall-id": {},
      ...responses,
    },
  });
  const setup = { name: "Nilüfer Davet", hall: HALL, isRetry };
  return { server, token: await createBusiness(createApiClient(server), setup) };
}

it("creates the business and then its hall", async () => {
  const { server, token } = await runSetup({}, { isRetry: false });

  expect(token).toBe("owner-token");
  expect(server.requests).toEqual([
    { route: "POST /businesses", body: { name: "Nilüfer Davet" } },
    { route: "POST /halls", body: HALL },
  ]);
});

it("adds the hall to the business that an earlier attempt created", async () => {
  const { server } = await runSetup(EXISTING_BUSINESS, { isRetry: true });

  expect(listRequestBodies(server, "POST /halls")).toEqual([HALL]);
});

it("applies the current values to the records that an earlier attempt created", async () => {
  const { server } = await runSetup({ ...EXISTING_BUSINESS, ...EXISTING_HALL }, { isRetry: true });

  expect(listRequestBodies(server, "PATCH /business")).toEqual([{ name: "Nilüfer Davet" }]);
  expect(listRequestBodies(server, "PATCH /halls/hall-id")).toEqual([HALL_FIELDS]);
});

it("leaves a business from another device unchanged", async () => {
  const { server } = await runSetup(EXISTING_BUSINESS, { isRetry: false });

  expect(server.requests.map((request) => request.route)).toEqual(["POST /businesses"]);
});
