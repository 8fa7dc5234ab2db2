import { buildOffer, buildTables, NOW, PACKAGE_ID } from "@test/records";

import { getOfferStatus, sortOffersByActivity } from "./offers";

const INSTANT = new Date(NOW).toISOString();

it.each([
  ["sent", {}],
  ["expired", { expiresAt: INSTANT }],
  ["chosen", { chosenPackageId: PACKAGE_ID }],
  ["chosen", { chosenPackageId: PACKAGE_ID, expiresAt: INSTANT }],
  ["revoked", { chosenPackageId: PACKAGE_ID, revokedAt: INSTANT }],
])("gives the status %s to an offer with %j", (expected, fields) => {
  expect(getOfferStatus(buildOffer(fields), NOW)).toBe(expected);
});

it("sorts an old offer with a new answer first", () => {
  const recentOffer = buildOffer({ createdAt: "2027-06-05T09:00:00Z" });
  const answeredOffer = buildOffer({ createdAt: "2027-06-01T09:00:00Z", chosenAt: INSTANT });
  const { offers } = buildTables({ offers: [recentOffer, answeredOffer] });

  expect(sortOffersByActivity(offers)).toEqual([answeredOffer, recentOffer]);
});
