import { buildOffer, CLIENT_ID, PACKAGE_ID } from "@test/records";
import { buildRejectedChange } from "@test/sync/changes";
import { startEngineWithFakes } from "@test/sync/startEngineWithFakes";

import { createOffer, UnsyncedChangeError } from "./createOffer";

describe("with a package price that the server has not accepted", () => {
  const offer = buildOffer();
  const priceChange = buildRejectedChange({
    entity: "packagePrices",
    op: "update",
    recordId: PACKAGE_ID,
    payload: { pricePerGuest: 1_200_00 },
  });

  async function sendOffer({ showPrices }: { showPrices: boolean }) {
    const { engine } = await startEngineWithFakes({
      queue: [priceChange],
      responses: { "POST /offers": offer },
    });
    return createOffer(engine, {
      id: offer.id,
      clientId: CLIENT_ID,
      bookingId: null,
      packageIds: [PACKAGE_ID],
      language: "en",
      showPrices,
    });
  }

  it("refuses an offer that would show the old price", async () => {
    await expect(sendOffer({ showPrices: true })).rejects.toThrow(UnsyncedChangeError);
  });

  it("creates an offer without prices", async () => {
    expect(await sendOffer({ showPrices: false })).toEqual(offer);
  });
});
