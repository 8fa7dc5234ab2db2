import { fireEvent, screen } from "@testing-library/react-native";

import { fillField, pressButton } from "@test/interactions";
import {
  buildBusiness,
  buildMember,
  buildPackage,
  buildPackagePrice,
  buildPendingChange,
  PACKAGE_ID,
} from "@test/records";
import { renderScreen } from "@test/renderScreen";

import { PackageEditorScreen } from "./PackageEditorScreen";

const records = { packages: [buildPackage()], packagePrices: [buildPackagePrice()] };
const params = { packageId: PACKAGE_ID };

it("queues a new package and its price while offline", async () => {
  const { getQueue } = await renderScreen(PackageEditorScreen, { params: {}, isOnline: false });
  await fillField("Package name", "Kına Menüsü");
  await fillField("Price per guest", "450");
  await fillField("New item", "Kısır\n");

  await pressButton("Save package");

  expect(getQueue()).toMatchObject([
    { entity: "packages", op: "create", payload: { name: "Kına Menüsü", items: ["Kısır"] } },
    { entity: "packagePrices", payload: { pricePerGuest: 450_00 } },
  ]);
});

it("queues only the changed field", async () => {
  const { getQueue } = await renderScreen(PackageEditorScreen, { params, records });
  await fillField("Notes", "KDV dahildir.");

  await pressButton("Save package");

  expect(getQueue().map(({ payload }) => payload)).toEqual([{ notes: "KDV dahildir." }]);
});

it("shows an edit on the card at once", async () => {
  await renderScreen(PackageEditorScreen, { params, records });

  await fillField("Package name", "Saray Menüsü");

  expect(screen.getByRole("heading", { name: "Saray Menüsü" })).toBeOnTheScreen();
});

it("saves a duplicate as a new package with the same price", async () => {
  const { getQueue } = await renderScreen(PackageEditorScreen, {
    params: { sourcePackageId: PACKAGE_ID },
    records,
  });

  await pressButton("Save package");

  expect(getQueue()).toMatchObject([
    { op: "create", payload: { name: "Altın Menü (copy)", items: buildPackage().items } },
    { payload: { pricePerGuest: 950_00 } },
  ]);
});

it.each([
  [/^Archive/, true],
  [/^Restore/, false],
])("%s queues archived=%s", async (name, archived) => {
  const packages = [buildPackage({ archived: !archived })];
  const { getQueue } = await renderScreen(PackageEditorScreen, { params, records: { packages } });

  await pressButton(name);

  expect(getQueue()).toMatchObject([{ recordId: PACKAGE_ID, payload: { archived } }]);
});

it("has no price field for staff", async () => {
  const members = [buildMember({ role: "staff" })];
  await renderScreen(PackageEditorScreen, { params: {}, records: { members } });

  expect(screen.getByLabelText("Package name")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Price per guest")).toBeNull();
});

it.each([
  [
    "staff without the permission",
    { members: [buildMember({ role: "staff", canManagePackages: false })] },
  ],
  ["a read-only business", { businesses: [buildBusiness({ status: "expired" })] }],
])("shows only the card to %s", async (_name, overrides) => {
  await renderScreen(PackageEditorScreen, { params, records: { ...records, ...overrides } });

  expect(screen.getByText("Kuzu tandır")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Save package" })).toBeNull();
});

describe("sharing the card", () => {
  async function openShareSheet() {
    const { services } = await renderScreen(PackageEditorScreen, { params, records });
    await pressButton("Share as image");
    return services.sharing;
  }

  it("leaves the price off by default", async () => {
    await openShareSheet();

    expect(screen.queryByText("₺950")).toBeNull();
  });

  it("shows the price on request", async () => {
    await openShareSheet();

    fireEvent(screen.getByLabelText("Show the price"), "valueChange", true);

    expect(screen.getByText("₺950")).toBeOnTheScreen();
  });

  it("names the image after the package", async () => {
    const { shareViewImage } = await openShareSheet();

    await pressButton("Share image");

    expect(shareViewImage).toHaveBeenCalledWith(
      expect.objectContaining({ fileName: "Altın Menü" }),
    );
  });
});

describe("a rejected package", () => {
  const recordId = PACKAGE_ID;
  const rejectedChange = buildPendingChange(
    { entity: "packages", op: "create", recordId, payload: { name: "Kına", items: ["Kısır"] } },
    {
      status: "rejected",
      lastError: {
        status: 422,
        code: "validation_failed",
        fieldErrors: { name: { code: "invalid" } },
      },
    },
  );
  const priceChange = buildPendingChange({
    entity: "packagePrices",
    op: "update",
    recordId,
    payload: { pricePerGuest: 450_00 },
  });
  const options = {
    params: { rejectedChangeId: rejectedChange.id },
    queue: [rejectedChange, priceChange],
  };

  it("shows the server's error at the field", async () => {
    await renderScreen(PackageEditorScreen, options);

    expect(screen.getByText(/doesn’t look right/)).toBeOnTheScreen();
  });

  it("starts from the price that waits in the queue", async () => {
    await renderScreen(PackageEditorScreen, options);

    expect(screen.getByLabelText("Price per guest")).toHaveDisplayValue("450");
  });

  it("is replaced by its correction, ahead of its price", async () => {
    const { getQueue } = await renderScreen(PackageEditorScreen, options);
    await fillField("Package name", "Kına Menüsü");

    await pressButton("Save package");

    expect(getQueue()).toMatchObject([
      { op: "create", recordId, status: "pending", payload: { name: "Kına Menüsü" } },
      priceChange,
    ]);
  });
});
