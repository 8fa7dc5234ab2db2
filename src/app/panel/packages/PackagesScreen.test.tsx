import { screen } from "@testing-library/react-native";

import { pressButton } from "@test/interactions";
import {
  buildBusiness,
  buildMember,
  buildPackage,
  buildPackagePrice,
  PACKAGE_ID,
} from "@test/records";
import { renderScreen } from "@test/renderScreen";

import { PackagesScreen } from "./PackagesScreen";

const packages = [buildPackage()];

it("previews a package with its items and price", async () => {
  await renderScreen(PackagesScreen, {
    records: { packages, packagePrices: [buildPackagePrice()] },
  });

  expect(screen.getByRole("button", { name: /Altın Menü/ })).toHaveTextContent(/Kuzu tandır.*₺950/);
});

it.each([
  [/Altın Menü/, { name: "PackageEditor", params: { packageId: PACKAGE_ID } }],
  ["New package", { name: "PackageEditor" }],
  ["Send offer", { name: "SendOffer" }],
])("opens the route of %s", async (name, expectedRoute) => {
  const { getOpenedRoute } = await renderScreen(PackagesScreen, { records: { packages } });

  await pressButton(name);

  expect(getOpenedRoute()).toMatchObject(expectedRoute);
});

it("lists archived packages under their own heading", async () => {
  await renderScreen(PackagesScreen, { records: { packages: [buildPackage({ archived: true })] } });

  expect(screen.getByRole("heading", { name: "Archived" })).toBeOnTheScreen();
});

it.each([
  ["Send offer", "staff", { members: [buildMember({ role: "staff" })] }],
  ["New package", "a read-only business", { businesses: [buildBusiness({ status: "expired" })] }],
])("hides %s from %s", async (name, _case, records) => {
  await renderScreen(PackagesScreen, { records: { packages, ...records } });

  expect(screen.queryByRole("button", { name })).toBeNull();
});
