import { useTranslation } from "react-i18next";

import { useToday } from "@/contexts/clock";
import { useTable } from "@/contexts/store";
import type { Slot } from "@/lib/availability/slots";
import { getYear } from "@/lib/months";
import { joinDetails } from "@/lib/text";

/** Returns what a day and month leave out of `slot`: session, hall, and any year but this one. */
export function useSlotDetails({ date, session, hallId }: Slot): string {
  const { t } = useTranslation();
  const hall = useTable("halls").get(hallId);
  const year = getYear(date);
  const isCurrentYear = year === getYear(useToday());
  return joinDetails([!isCurrentYear && year, t(`common.session.${session}`), hall?.name]);
}
