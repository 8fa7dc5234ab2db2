import type { Member, Schemas } from "@/lib/api/types";
import { buildSortKey, compareKeys } from "@/lib/search";
import type { Tables } from "@/lib/sync/tables";

export type PermissionFlags = Schemas["PermissionFlags"];
export type PermissionName = keyof PermissionFlags;

export const PERMISSION_NAMES: readonly PermissionName[] = [
  "canCreateBooking",
  "canEditBooking",
  "canCancelBooking",
  "canManagePackages",
];

export function listStaff(members: Tables["members"]): Member[] {
  return [...members.values()]
    .filter((member) => member.role === "staff")
    .sort((first, second) => compareKeys(buildSortKey(first.name), buildSortKey(second.name)));
}
