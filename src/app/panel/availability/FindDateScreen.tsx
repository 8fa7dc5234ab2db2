import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import Users from "lucide-react-native/icons/users";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { usePanelNavigation } from "@/app/navigation/routes";
import { DrawerScreen } from "@/app/panel/DrawerScreen";
import { NoHallState } from "@/app/panel/calendar/components/NoHallState";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { TextField } from "@/components/forms/TextField";
import { MAX_CAPACITY } from "@/constants/limits";
import { useToday } from "@/contexts/clock";
import { usePermissions } from "@/contexts/membership";
import { useTable } from "@/contexts/store";
import { EMPTY_SLOT_FILTER, type SlotResult } from "@/lib/availability/search";
import { listActiveHalls } from "@/lib/halls";
import { getMonth } from "@/lib/months";
import { buildCountSchema } from "@/lib/validation";

import { AvailabilityGrid } from "./components/AvailabilityGrid";
import { buildMonthPeriod, PeriodFields } from "./components/PeriodFields";
import { ShareButton } from "./components/ShareButton";
import { SlotFilterFields } from "./components/SlotFilterFields";
import { useAvailability } from "./useAvailability";

const guestCountSchema = buildCountSchema(MAX_CAPACITY);

export function FindDateScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = usePanelNavigation();
  const { canCreateBooking } = usePermissions();
  const defaultPeriod = buildMonthPeriod(getMonth(useToday()));
  const activeHalls = listActiveHalls(useTable("halls"));
  const [period, setPeriod] = useState(defaultPeriod);
  const [filter, setFilter] = useState(EMPTY_SLOT_FILTER);
  const [guestCountText, setGuestCountText] = useState("");

  const { data: guestCount, error } = guestCountSchema.safeParse(guestCountText);
  const halls = activeHalls.filter((hall) => hall.capacity >= (guestCount ?? 0));
  const availability = useAvailability({ ...period, ...filter, halls });

  function resetSearch(): void {
    setPeriod(defaultPeriod);
    setFilter(EMPTY_SLOT_FILTER);
    setGuestCountText("");
  }

  function openSlot({ slot, status }: SlotResult): void {
    if (status === "free" && canCreateBooking) {
      navigation.navigate("BookingForm", { defaults: { ...slot, guestCount, status: "option" } });
    } else {
      navigation.navigate("Day", { date: slot.date, hallId: slot.hallId });
    }
  }

  const searchFields = (
    <Card>
      <PeriodFields value={period} onChange={setPeriod}>
        <TextField
          label={t("availability.guests")}
          placeholder={t("availability.anyGuestCount")}
          value={guestCountText}
          error={guestCountText === "" ? undefined : error?.issues[0]?.message}
          inputMode="numeric"
          enterKeyHint="done"
          trailing={<Icon icon={Users} size={18} color="secondaryText" />}
          isFlexible
          onChangeText={setGuestCountText}
        />
      </PeriodFields>
      <SlotFilterFields value={filter} onChange={setFilter} />
    </Card>
  );

  return (
    <DrawerScreen
      title={t("navigation.FindDate")}
      headerAction={
        <IconButton
          icon={RotateCcw}
          size={20}
          label={t("availability.newSearch")}
          onPress={resetSearch}
        />
      }
      footer={
        activeHalls.length > 0 && (
          <ShareButton label={t("availability.shareResults")} availability={availability} />
        )
      }
    >
      {activeHalls.length > 0 ? (
        <AvailabilityGrid
          header={searchFields}
          availability={availability}
          onSlotPress={openSlot}
        />
      ) : (
        <NoHallState />
      )}
    </DrawerScreen>
  );
}
