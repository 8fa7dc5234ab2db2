import { MAX_AMOUNT } from "@/constants/limits";
import { buildBooking, buildOffer, buildTables, NOW } from "@test/records";

import { listOfferBookings, suggestNewTotal } from "./choice";

describe("listOfferBookings", () => {
  const { bookings } = buildTables({
    bookings: [
      buildBooking({ id: "wedding", date: "2027-07-03" }),
      buildBooking({ id: "henna", date: "2027-07-02" }),
      buildBooking({ id: "cancelled", status: "cancelled" }),
      buildBooking({ id: "unrelated", clientId: "another-client" }),
    ],
  });

  it.each([
    ["wedding", ["wedding"]],
    ["cancelled", ["henna", "wedding"]],
    [null, ["henna", "wedding"]],
  ])("for bookingId=%s lists %j", (bookingId, expectedIds) => {
    const result = listOfferBookings(buildOffer({ bookingId }), bookings, NOW);

    expect(result.map(({ id }) => id)).toEqual(expectedIds);
  });
});

describe("suggestNewTotal", () => {
  const input = { guestCount: 100, pricePerGuest: 950_00, totalAmount: null, paidAmount: 0 };

  it("multiplies the guest count by the price", () => {
    expect(suggestNewTotal(input)).toBe(95_000_00);
  });

  it.each([
    ["zero", { pricePerGuest: 0 }],
    ["already saved", { totalAmount: 95_000_00 }],
    ["below the paid amount", { paidAmount: 95_000_01 }],
    ["over the limit", { pricePerGuest: MAX_AMOUNT }],
  ])("suggests no total that is %s", (_name, overrides) => {
    expect(suggestNewTotal({ ...input, ...overrides })).toBeNull();
  });
});
