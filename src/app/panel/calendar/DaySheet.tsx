import Flag from "lucide-react-native/icons/flag";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { PanelScreenProps } from "@/app/navigation/routes";
import { Banner } from "@/components/Banner";
import { TextButton } from "@/components/TextButton";
import { Sheet } from "@/components/sheets/Sheet";
import { useNow, useToday } from "@/contexts/clock";
import { usePermissions } from "@/contexts/membership";
import { useTables } from "@/contexts/store";
import { useFormatters } from "@/contexts/useFormatters";
import { useHolidays } from "@/contexts/useHolidays";
import { summarizeSessions } from "@/lib/availability/sessionSummary";
import { listActiveHalls } from "@/lib/halls";
import { getYear } from "@/lib/months";

import { AllHallsSessionCard } from "./components/AllHallsSessionCard";
import { OtherHalls } from "./components/OtherHalls";
import { SlotCard } from "./components/SlotCard";

export function DaySheet({ navigation, route }: PanelScreenProps<"Day">): ReactNode {
  const { date, hallId } = route.params;
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { canManageBusiness } = usePermissions();
  const tables = useTables();
  const now = useNow();
  const today = useToday();
  const holidayName = useHolidays()[date];

  const hall = hallId === null ? undefined : tables.halls.get(hallId);
  const halls = hall ? [hall] : listActiveHalls(tables.halls);
  const summaries = summarizeSessions(tables, halls, date, now).filter(
    ({ status }) => status !== "notOffered",
  );
  const canCloseDay =
    canManageBusiness &&
    date >= today &&
    summaries.some(({ status, bookings }) => status === "free" && bookings.length === 0);

  function showHall(selectedHallId: string): void {
    navigation.setParams({ hallId: selectedHallId });
  }

  return (
    <Sheet
      title={formatDate(date, getYear(date) === getYear(today) ? "weekdayDayMonth" : "weekdayDate")}
      titleVariant="display"
      subtitle={
        hall
          ? t("calendar.day.subtitle", { hallName: hall.name, capacity: hall.capacity })
          : t("common.allHalls")
      }
      onClose={() => navigation.goBack()}
    >
      {holidayName !== undefined && <Banner tone="action" icon={Flag} title={holidayName} />}
      {summaries.map((summary) =>
        hall ? (
          <SlotCard
            key={summary.session}
            slot={{ hallId: hall.id, date, session: summary.session }}
          />
        ) : (
          <AllHallsSessionCard
            key={summary.session}
            date={date}
            summary={summary}
            onHallPress={showHall}
          />
        ),
      )}
      {hall && <OtherHalls date={date} hallId={hall.id} onHallPress={showHall} />}
      {canCloseDay && (
        <TextButton
          label={t("calendar.day.closeDay")}
          color="secondaryText"
          onPress={() => navigation.replace("ClosureForm", { hallId, date })}
        />
      )}
    </Sheet>
  );
}
