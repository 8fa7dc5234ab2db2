import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { usePanelNavigation } from "@/app/navigation/routes";
import { useClientName } from "@/app/panel/clients/useClientName";
import { AppText } from "@/components/AppText";
import { ListCard } from "@/components/ListCard";
import { ListRow } from "@/components/ListRow";
import { SlotStatusBadge } from "@/components/SlotStatusBadge";
import { spacing } from "@/constants/theme";
import { useNow } from "@/contexts/clock";
import { useTables } from "@/contexts/store";
import type { Booking, Hall } from "@/lib/api/types";
import type { SessionSummary } from "@/lib/availability/sessionSummary";
import { getSlotState, type SlotStatus } from "@/lib/availability/slots";
import { listActiveHalls } from "@/lib/halls";

import { SessionHeader } from "./SessionHeader";

interface AllHallsSessionCardProps {
  date: string;
  summary: SessionSummary;
  onHallPress: (hallId: string) => void;
}

/** One session in every hall that offers it. */
export function AllHallsSessionCard({
  date,
  summary: { session, freeHallCount },
  onHallPress,
}: AllHallsSessionCardProps): ReactNode {
  const { t } = useTranslation();
  const tables = useTables();
  const now = useNow();

  function renderHallRow(hall: Hall): ReactNode {
    const state = getSlotState(tables, { hallId: hall.id, date, session }, now);
    if (state.status === "notOffered") return null;
    if ("booking" in state) return <TakenHallRow key={hall.id} hall={hall} {...state} />;
    const closureReason = state.status === "closed" ? state.closure.reason : "";
    return (
      <ListRow
        key={hall.id}
        title={hall.name}
        subtitle={closureReason || t("calendar.day.capacity", { capacity: hall.capacity })}
        trailing={<SlotStatusBadge status={state.status} />}
        onPress={() => onHallPress(hall.id)}
      />
    );
  }

  return (
    <ListCard isMuted>
      <View style={styles.header}>
        <SessionHeader session={session}>
          <AppText variant="label" color={freeHallCount > 0 ? "action" : "secondaryText"}>
            {t("calendar.freeHallCount", { count: freeHallCount })}
          </AppText>
        </SessionHeader>
      </View>
      {listActiveHalls(tables.halls).map(renderHallRow)}
    </ListCard>
  );
}

interface TakenHallRowProps {
  hall: Hall;
  status: SlotStatus;
  booking: Booking;
}

function TakenHallRow({ hall, status, booking }: TakenHallRowProps): ReactNode {
  const navigation = usePanelNavigation();
  return (
    <ListRow
      title={hall.name}
      subtitle={useClientName(booking.clientId)}
      trailing={<SlotStatusBadge status={status} />}
      onPress={() => navigation.replace("BookingDetail", { bookingId: booking.id })}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.gutter },
});
