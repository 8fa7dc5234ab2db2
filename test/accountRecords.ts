import type { Schemas } from "@/lib/api/types";
import type { Invite } from "@/lib/team/invites";

import { buildBusiness, buildCredentials, buildMember } from "./records";

/** Builds the response of `GET /me`. */
export function buildAccount(overrides: Partial<Schemas["Account"]> = {}): Schemas["Account"] {
  const { user, isPushEnabled, publicBaseUrl, supportEmail } = buildCredentials();
  const membership = { member: buildMember(), business: buildBusiness() };
  return { user, isPushEnabled, publicBaseUrl, supportEmail, ...membership, ...overrides };
}

export const INVITE: Invite = {
  id: "invite-id",
  code: "ACDE2345",
  expiresAt: "2027-06-15T09:00:00Z",
  canCreateBooking: true,
  canEditBooking: true,
  canCancelBooking: false,
  canManagePackages: false,
};

/** A member other than the signed-in one. */
export const STAFF_MEMBER = buildMember({
  id: "staff-id",
  name: "Emre Demir",
  email: "emre@example.com",
  role: "staff",
});
