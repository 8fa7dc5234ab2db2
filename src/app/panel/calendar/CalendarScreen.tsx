import type { ReactNode } from "react";

import { DrawerScreen } from "@/app/panel/DrawerScreen";
import { useBusiness } from "@/contexts/membership";

export function CalendarScreen(): ReactNode {
  return <DrawerScreen title={useBusiness().name} />;
}
