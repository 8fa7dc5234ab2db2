import type { ReactNode } from "react";

export function MemberDetailScreen(): ReactNode {
  return null;
}
