import { randomUUID } from "node:crypto";

import { readBody } from "@/lib/api/apiClient";
import type { Schemas } from "@/lib/api/types";
import { addDays, getBusinessDate } from "@/lib/dates";
import { pullChanges } from "@/lib/sync/pullChanges";
import { EMPTY_TABLES, mergeTables } from "@/lib/sync/tables";

import { TestDevice } from "./TestDevice";
import type { TestServer } from "./TestServer";
import { buildBookingCreate } from "./changes";

export const EVENT_DATE = addDays(getBusinessDate(Date.now()), 30);

export type TestBusiness = Awaited<ReturnType<typeof createTestBusiness>>;

/** Creates a business with an owner, a staff member, one hall and one client. */
export async function createTestBusiness(server: TestServer) {
  const { createBusiness, createMemberApiClient, createSecondLogin } = server.devClient;
  const { businessId, owner, staff } = await createBusiness("empty");
  const apiClient = createMemberApiClient(owner);
  const [hall] = (await readBody(apiClient.GET("/halls"))).items;
  if (!hall) throw new Error(`businessId=${businessId} has no hall`);
  const clientBody = { name: "İlknur Işık", phone: "+905420001122" };
  const client = await readBody(apiClient.POST("/clients", { body: clientBody }));
  const devices: TestDevice[] = [];

  return {
    businessId,
    owner,
    staff,
    hallId: hall.id,

    /** Signs the member in on a new phone, and waits for its first sync. */
    async startDevice(login = owner) {
      const device = new TestDevice(server.baseUrl, await createSecondLogin(login));
      devices.push(device);
      await device.startApp();
      return device;
    },

    async stopDevices() {
      await Promise.all(devices.map((device) => device.killApp()));
    },

    buildBooking(fields: Partial<Schemas["BookingCreate"]> = {}) {
      const defaults = { hallId: hall.id, clientId: client.id, date: EVENT_DATE };
      return buildBookingCreate({ ...defaults, ...fields }, randomUUID());
    },

    /** Returns every record that the server shows to `login`. */
    async fetchTables(login = owner) {
      const { updates } = await pullChanges(createMemberApiClient(login), null, () => undefined);
      return mergeTables(EMPTY_TABLES, updates);
    },

    /** Returns one entry for each time that the server changed the booking, oldest first. */
    async fetchHistory(id: string) {
      const request = apiClient.GET("/bookings/{id}/history", { params: { path: { id } } });
      return (await readBody(request)).items.reverse();
    },
  };
}
