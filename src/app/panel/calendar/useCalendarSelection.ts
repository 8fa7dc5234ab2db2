import { type RouteProp, useRoute } from "@react-navigation/native";
import { useState } from "react";

import type { DrawerParamList } from "@/app/navigation/routes";
import { useToday } from "@/contexts/clock";
import type { Hall } from "@/lib/api/types";
import { type HallSelection, selectHalls } from "@/lib/availability/hallSelection";
import { getMonth } from "@/lib/months";

interface CalendarSelection extends HallSelection {
  month: string;
  setMonth: (month: string) => void;
  setHallId: (hallId: string | null) => void;
}

/** Holds the visible month and halls. Each navigation with route parameters resets both. */
export function useCalendarSelection(activeHalls: readonly Hall[]): CalendarSelection {
  const { params } = useRoute<RouteProp<DrawerParamList, "Calendar">>();
  const today = useToday();
  const [month, setMonth] = useState(getMonth(params?.date ?? today));
  const [hallId, setHallId] = useState<string | null | undefined>(params?.hallId);
  const [appliedParams, setAppliedParams] = useState(params);

  if (params && params !== appliedParams) {
    setAppliedParams(params);
    setMonth(getMonth(params.date));
    setHallId(params.hallId);
  }
  return { ...selectHalls(activeHalls, hallId), month, setMonth, setHallId };
}
