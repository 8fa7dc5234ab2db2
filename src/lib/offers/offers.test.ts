import { buildOffer, buildPackage, buildTables, NOW, PACKAGE_ID } from "@test/records";

import { getOfferStatus, listPackagesChosenFirst, sortOffersByActivity } from "./offers";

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

it("lists the chosen package first and the others in their order", () => {
  const packages = ["a", "b", "c"].map((id) => ({ ...buildPackage({ id }), pricePerGuest: null }));

  const result = listPackagesChosenFirst(buildOffer({ packages, chosenPackageId: "c" }));

  expect(result.map(({ id }) => id)).toEqual(["c", "a", "b"]);
});

it("sorts an old offer with a new answer first", () => {
  const recentOffer = buildOffer({ createdAt: "2027-06-05T09:00:00Z" });
  const answeredOffer = buildOffer({ createdAt: "2027-06-01T09:00:00Z", chosenAt: INSTANT });
  const { offers } = buildTables({ offers: [recentOffer, answeredOffer] });

  expect(sortOffersByActivity(offers)).toEqual([answeredOffer, recentOffer]);
});
