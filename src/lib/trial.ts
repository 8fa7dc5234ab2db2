import { DAY_MS } from "@/constants/time";

import type { Business } from "./api/types";

export const TRIAL_DAY_COUNT = 15;
export const TRIAL_WARNING_DAY_COUNT = 3;

/** Returns the days left, rounded up, or null for an activated business. */
export function countTrialDaysLeft(business: Business, now: number): number | null {
  if (business.status === "active") return null;
  if (business.status === "expired") return 0;
  // A device clock behind the server's must not show a sixteenth day.
  const startTime = Math.max(now, Date.parse(business.createdAt));
  return Math.max(0, Math.ceil((Date.parse(business.trialEndsAt) - startTime) / DAY_MS));
}

export function isTrialExpired(business: Business, now: number): boolean {
  return countTrialDaysLeft(business, now) === 0;
}
