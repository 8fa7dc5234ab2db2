import type { Business, Member } from "@/lib/api/types";
import { isTrialExpired } from "@/lib/trial";

import { useCredentials } from "./auth";
import { useClock } from "./clock";
import { useTable } from "./store";

/** Every `can` flag is false while the business is read-only. */
export interface Permissions {
  /** The owner sees money, also while the business is read-only. */
  isOwner: boolean;
  isReadOnly: boolean;
  canManageBusiness: boolean;
  canCreateBooking: boolean;
  canEditBooking: boolean;
  canCancelBooking: boolean;
  canEditClients: boolean;
  canManagePackages: boolean;
}

export function useBusiness(): Business {
  const [business] = useTable("businesses").values();
  if (!business) throw new Error("useBusiness was called before the first sync");
  return business;
}

export function useMember(): Member {
  const { memberId } = useCredentials();
  const member = useTable("members").get(memberId ?? "");
  if (!member) throw new Error("useMember was called before the first sync");
  return member;
}

export function usePermissions(): Permissions {
  const member = useMember();
  const business = useBusiness();
  const isReadOnly = useClock((now) => isTrialExpired(business, now));
  const isOwner = member.role === "owner";
  return {
    isOwner,
    isReadOnly,
    canManageBusiness: !isReadOnly && isOwner,
    canCreateBooking: !isReadOnly && member.canCreateBooking,
    canEditBooking: !isReadOnly && member.canEditBooking,
    canCancelBooking: !isReadOnly && member.canCancelBooking,
    canEditClients: !isReadOnly && (member.canCreateBooking || member.canEditBooking),
    canManagePackages: !isReadOnly && member.canManagePackages,
  };
}
