import { screen } from "@testing-library/react-native";
import { Text } from "react-native";

import type { RecordLists } from "@/lib/sync/tables";
import { buildBusiness, buildMember } from "@test/records";
import { renderScreen } from "@test/renderScreen";

import { usePermissions } from "./membership";

const VIEW_ONLY_STAFF = buildMember({
  role: "staff",
  canCreateBooking: false,
  canEditBooking: false,
  canCancelBooking: false,
  canManagePackages: false,
});

function TrueFlags() {
  return Object.entries(usePermissions()).map(
    ([name, isTrue]) => isTrue === true && <Text key={name}>{name}</Text>,
  );
}

async function listTrueFlags(records: RecordLists) {
  await renderScreen(TrueFlags, { records });
  return screen.queryAllByRole("text").flatMap(({ children }) => children);
}

it("leaves the owner of a read-only business no action", async () => {
  const businesses = [buildBusiness({ status: "expired" })];

  expect(await listTrueFlags({ businesses })).toEqual(["isOwner", "isReadOnly"]);
});

it.each([
  ["canCreateBooking", ["canCreateBooking", "canEditClients"]],
  ["canEditBooking", ["canEditBooking", "canEditClients"]],
  ["canCancelBooking", ["canCancelBooking"]],
  ["canManagePackages", ["canManagePackages"]],
])("gives staff with only %s the flags %j", async (permissionName, expectedFlags) => {
  const members = [{ ...VIEW_ONLY_STAFF, [permissionName]: true }];

  expect(await listTrueFlags({ members })).toEqual(expectedFlags);
});
