import type { ReactNode } from "react";

export function InviteStaffSheet(): ReactNode {
  return null;
}
