import Archive from "lucide-react-native/icons/archive";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Eraser from "lucide-react-native/icons/eraser";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { ListCard } from "@/components/ListCard";
import { ListRow } from "@/components/ListRow";

import { useClientBookings } from "../useClientBookings";

export function ErasureSummary({ clientId }: { clientId: string }): ReactNode {
  const { t } = useTranslation();
  const { upcoming } = useClientBookings(clientId);
  return (
    <>
      {upcoming.length > 0 && (
        <Banner
          tone="option"
          icon={CalendarClock}
          title={t("clients.erasure.upcomingWarning", { count: upcoming.length })}
        />
      )}
      <ListCard isMuted>
        <ListRow
          icon={Eraser}
          title={t("clients.erasure.erasedTitle")}
          subtitle={t("clients.erasure.erasedItems")}
          isDestructive
        />
        <ListRow
          icon={Archive}
          title={t("clients.erasure.keptTitle")}
          subtitle={t("clients.erasure.keptItems")}
        />
      </ListCard>
    </>
  );
}
